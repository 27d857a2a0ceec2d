import { isFailure } from '../../failure';
import type { FileSource } from '../fileSource';

export type ClosableSource = FileSource & { close(): void };

/** A source on one of a login's sessions. It opens when needed, and again after it has died or made room. */
export class SourceSession {
    private opening: Promise<ClosableSource> | null = null;
    private users = 0;
    /** Why it last failed to open. */
    refusal: unknown = null;

    constructor(private readonly start: () => Promise<ClosableSource>) {}

    open(): Promise<ClosableSource> {
        if (this.opening) return this.opening;
        this.refusal = null;
        const opening = (this.opening = this.start());
        opening.catch((error: unknown) => {
            if (this.opening !== opening) return;
            this.opening = null;
            this.refusal = error;
        });
        return opening;
    }

    async run<T>(work: (source: FileSource) => Promise<T>): Promise<T> {
        const opening = this.open();
        const release = this.hold();
        try {
            return await work(await opening);
        } catch (error) {
            if (isFailure(error, 'unreachable') && this.opening === opening) this.close();
            throw error;
        } finally {
            release();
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

    get isIdle(): boolean {
        return this.opening !== null && this.users === 0;
    }

    close(): void {
        this.opening?.then(
            (source) => source.close(),
            () => {},
        );
        this.opening = null;
    }
}
