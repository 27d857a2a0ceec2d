import type { BlobStore } from '../platform';
import { SET_ASIDE, type Storage } from '../storage/storedRecord';
import { textBlobs } from '../storage/textBlobs';
import { Draft, DRAFT_SUFFIX } from './draft';
import type { OpenDocument } from './openDocument';

/** The drafts of one window. Wait for one call to end before making the next. */
export class Drafts {
    private readonly drafts = new Map<string, Draft>();
    private readonly storage: Storage;

    constructor(
        private readonly windowId: string,
        private readonly blobs: BlobStore,
        storage: Storage,
    ) {
        this.storage = { ...storage, store: textBlobs(blobs) };
    }

    /** Takes over every draft, whichever window wrote it, and clears away what a crash left unfinished. */
    async adoptAll(): Promise<OpenDocument[]> {
        const documents: OpenDocument[] = [];
        for (const key of await this.blobs.keys()) {
            if (!key.endsWith(DRAFT_SUFFIX)) continue;
            const document = await this.draftOf(key.slice(0, -DRAFT_SUFFIX.length)).restore();
            if (document) documents.push(document);
        }

        const keys = await this.blobs.keys();
        for (const key of keys.filter((candidate) => candidate.endsWith('.part'))) {
            const id = key.slice(0, key.indexOf('.'));
            const setAside = keys.some((other) => other.startsWith(id + DRAFT_SUFFIX + SET_ASIDE));
            if (!setAside && !this.drafts.get(id)?.owns(key)) await this.blobs.remove(key);
        }
        return documents;
    }

    write(document: OpenDocument): Promise<void> {
        return this.draftOf(document.id).write(this.windowId, document);
    }

    async removeAllBut(ids: string[]): Promise<void> {
        for (const [id, draft] of [...this.drafts]) {
            if (ids.includes(id)) continue;
            try {
                await draft.remove();
            } finally {
                this.drafts.delete(id);
            }
        }
    }

    private draftOf(id: string): Draft {
        const draft = this.drafts.get(id) ?? new Draft(id, this.blobs, this.storage);
        this.drafts.set(id, draft);
        return draft;
    }
}
