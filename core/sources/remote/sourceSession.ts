import type { FileSource } from '../fileSource';

export type ClosableSource = FileSource & { close(): void };

/** The cause of a refusal may pass, as when the server was at its limit of sessions. */
const ASK_AGAIN_MS = 60_000;

/** A source on one of a login's sessions. It opens when needed, and again after it has died or made room. */
export class SourceSession {
    /** Why it last failed to open or to answer, until it opens again. */
    refusal: { error: unknown; at: number } | null = null;
    private opening: Promise<ClosableSource> | null = null;
    private users = 0;

    constructor(private readonly start: () => Promise<ClosableSource>) {}

    get isIdle(): boolean {
        return this.opening !== null && this.users === 0;
    }

    open(): Promise<ClosableSource> {
        if (this.opening) return this.opening;
        const opening = (this.opening = this.start());
        opening.then(
            () => (this.refusal = null),
            (error: unknown) => {
                if (this.opening !== opening) return;
                this.opening = null;
                this.refusal = { error, at: Date.now() };
            },
        );
        return opening;
    }

    /** Opens it in the background, unless it was refused lately. */
    warm(): void {
        if (!this.refusal || Date.now() - this.refusal.at > ASK_AGAIN_MS) void this.open();
    }

    async run<T>(work: (source: FileSource) => Promise<T>): Promise<T> {
        const release = this.hold();
        try {
            return await work(await this.open());
        } finally {
            release();
        }
    }

    /** Tells a failure of the source from one of a file. A source that does not answer is given up. */
    async answers(): Promise<boolean> {
        try {
            await this.run((source) => source.home());
            return true;
        } catch (error) {
            // With other calls under way it may only be busy, and they will find out.
            if (this.users > 0) return false;
            this.close();
            this.refusal = { error, at: Date.now() };
            return false;
        }
    }

    /** Keeps it from being closed as idle, until the function returned is called. */
    hold(): () => void {
        let isHeld = true;
        this.users++;
        return () => {
            if (isHeld) this.users--;
            isHeld = false;
        };
    }

    close(): void {
        this.opening?.then(
            (source) => source.close(),
            () => {},
        );
        this.opening = null;
    }
}
