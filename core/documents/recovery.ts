import { Failure, messageOf } from '../failure';
import { type Storage, StoredRecord } from '../storage/storedRecord';
import { createQueue } from '../queue';
import { type DraftBlobs, Drafts } from './drafts';
import type { FileHistory } from './fileHistory';
import { type StoredWorkspace, workspaceSchema } from './storedShapes';
import { Tabs } from './tabs';

/** From the first unwritten change, not the last, so that steady typing cannot put the write off. */
const WRITE_DELAY_MS = 300;

/** Keeps a window's tabs and unsaved edits in storage, and brings them back. */
export class Recovery {
    private readonly writes = createQueue();
    private timer: ReturnType<typeof setTimeout> | null = null;
    private failing = false;

    private constructor(
        readonly tabs: Tabs,
        private readonly record: StoredRecord<StoredWorkspace>,
        private readonly drafts: Drafts,
        private readonly history: FileHistory,
        private readonly storage: Storage,
    ) {}

    static async restore(
        windowId: string,
        storage: Storage,
        blobs: DraftBlobs,
        history: FileHistory,
    ): Promise<Recovery> {
        const record = new StoredRecord(storage, `workspace.${windowId}`, workspaceSchema, 'your open tabs');
        const drafts = new Drafts(windowId, blobs, storage);
        const stored = await record.load();
        const tabs = new Tabs(stored, await drafts.adoptAll(stored?.tabs ?? []));
        return new Recovery(tabs, record, drafts, history, storage);
    }

    writeSoon(): void {
        this.timer ??= setTimeout(() => void this.writeOrReport(), WRITE_DELAY_MS);
    }

    /** Tells the user of a failure once, not at every keystroke while it lasts. */
    async writeOrReport(): Promise<void> {
        try {
            await this.write();
        } catch (error) {
            if (!this.failing) this.storage.report(messageOf(error));
            this.failing = true;
        }
    }

    write(): Promise<void> {
        if (this.timer !== null) clearTimeout(this.timer);
        this.timer = null;
        return this.writes.run(async () => {
            // One failure, such as a draft too large for the disk, must not keep the rest from being written.
            const failures: unknown[] = [];
            const attempt = (step: Promise<void>): Promise<unknown> => step.catch((error) => failures.push(error));

            // Drafts are written first and removed last, so at no moment does an edit depend on the other records.
            const dirty = this.tabs.all().filter((document) => document.dirty);
            for (const document of dirty) await attempt(this.drafts.write(document));
            await attempt(this.history.save());
            await attempt(this.record.save(this.tabs.stored()));
            await attempt(this.drafts.removeAllBut(dirty.map(({ id }) => id)));

            if (failures.length > 0) {
                throw new Failure('other', `Unsaved changes may not survive a restart. ${messageOf(failures[0])}`);
            }
            this.failing = false;
        });
    }
}
