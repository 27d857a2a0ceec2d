import type { DocumentService, Edit, TextHead, ViewPosition } from '@text-editor/core/documents/documentService';
import { messageOf } from '@text-editor/core/failure';
import type { Reading, ToEditor } from '@text-editor/pages/editor/messages';

/** Enough for a first screen, and for most files whole. */
const FIRST_SLICE_LENGTH = 128 * 1024;
const SLICE_LENGTH = 1024 * 1024;

interface Pass {
    number: number;
    generation: number;
    head: TextHead | null;
    sent: number;
}

/** Carries text from the document service to the editor page, and edits back. */
export class TextFeed {
    private readonly passes = new Map<string, Pass>();
    private passCount = 0;
    private readonly writes = new Set<Promise<void>>();

    constructor(
        private readonly documents: DocumentService,
        private readonly post: (message: ToEditor) => void,
    ) {}

    /** The generation that the page holds or is being sent. */
    generationOf(id: string): number | undefined {
        return this.passes.get(id)?.generation;
    }

    /** Forgets all tabs but these. */
    keep(ids: string[]): void {
        for (const id of this.passes.keys()) if (!ids.includes(id)) this.passes.delete(id);
    }

    read(id: string, generation: number): void {
        const reading = { id, pass: ++this.passCount };
        this.passes.set(id, { number: reading.pass, generation, head: null, sent: 0 });
        this.post({ type: 'reading', reading });
        void this.sendSlice(reading);
    }

    readAgain(id: string): void {
        const generation = this.generationOf(id);
        if (generation !== undefined) this.read(id, generation);
    }

    /** The page asks for each slice, so a large file neither floods it nor holds up the app's thread. */
    async sendSlice(reading: Reading): Promise<void> {
        const { id } = reading;
        const pass = this.current(reading);
        if (!pass) return;
        try {
            const head = (pass.head ??= await this.documents.head(id));
            const to = Math.min(head.length, pass.sent + (pass.sent === 0 ? FIRST_SLICE_LENGTH : SLICE_LENGTH));
            const text = await this.documents.slice(id, pass.sent, to);
            pass.sent += text.length;
            if (this.current(reading)) this.post({ type: 'slice', id, head, text });
        } catch (error) {
            if (this.current(reading)) this.post({ type: 'unreadable', id, cause: messageOf(error) });
        }
    }

    edit(reading: Reading, edit: Edit): void {
        if (!this.current(reading)) return;
        this.track(
            this.documents.edit(reading.id, edit).catch(() => {
                if (this.current(reading)) this.readAgain(reading.id);
            }),
        );
    }

    rememberPosition(reading: Reading, position: ViewPosition): void {
        // It fails only for a tab that has just closed, whose position no longer matters.
        if (this.current(reading)) this.track(this.documents.rememberPosition(reading.id, position).catch(() => {}));
    }

    /** Resolves once the service has answered all that was passed on so far. */
    async delivered(): Promise<void> {
        await Promise.all(this.writes);
    }

    private track(write: Promise<void>): void {
        this.writes.add(write);
        void write.then(() => this.writes.delete(write));
    }

    private current({ id, pass }: Reading): Pass | undefined {
        const current = this.passes.get(id);
        return current?.number === pass ? current : undefined;
    }
}
