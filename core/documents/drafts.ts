import { messageOf } from '../failure';
import type { BlobStore, Platform } from '../platform';
import { quotedName } from '../sources/fileFailure';
import { BrokenSeal } from '../storage/sealed';
import { SET_ASIDE, setBlobAside, type Storage } from '../storage/storedRecord';
import { textBlobs } from '../storage/textBlobs';
import { Draft, DRAFT_SUFFIX } from './draft';
import type { OpenDocument } from './openDocument';
import type { StoredTab } from './storedShapes';

/** Follows the document's id in the name of a draft that is encrypted. */
const SEALED = '.sealed';
const PART_ENDING = /\.[^.]+\.part$/;

/** Two views of one store, and the hash that checks a copy of a file in it. */
export interface DraftBlobs {
    plain: BlobStore;
    sealed: BlobStore;
    sha256: Platform['sha256'];
}

const documentIdOf = (name: string): string => name.replace(SEALED, '');

/** The drafts of all windows. Wait for one call to end before making the next. */
export class Drafts {
    private readonly drafts = new Map<string, Draft>();

    constructor(
        private readonly blobs: DraftBlobs,
        private readonly storage: Storage,
    ) {}

    /** Takes over every draft, whichever window wrote it, and clears away what a crash left unfinished. */
    async adoptAll(tabs: StoredTab[]): Promise<OpenDocument[]> {
        const { plain } = this.blobs;
        const documents: OpenDocument[] = [];
        for (const key of await plain.keys()) {
            if (!key.endsWith(DRAFT_SUFFIX)) continue;
            const name = key.slice(0, -DRAFT_SUFFIX.length);
            try {
                const document = await this.draftOf(name).restore(this.blobs);
                if (document) documents.push(document);
            } catch (error) {
                if (!name.endsWith(SEALED)) throw error;
                await this.giveUp(
                    name,
                    error,
                    tabs.find(({ id }) => id === documentIdOf(name)),
                );
            }
        }

        const keys = await plain.keys();
        for (const key of keys.filter((candidate) => PART_ENDING.test(candidate))) {
            const name = key.replace(PART_ENDING, '');
            const setAside = keys.some((other) => other.startsWith(name + DRAFT_SUFFIX + SET_ASIDE));
            const inUse = this.drafts.get(name)?.owns(key) ?? keys.includes(name + DRAFT_SUFFIX);
            if (!setAside && !inUse) await plain.remove(key);
        }
        return documents;
    }

    async write(windowId: string, document: OpenDocument): Promise<void> {
        const { id, fileRef } = document;
        const name = fileRef.sudo === 'reading' ? id + SEALED : id;
        await this.draftOf(name).write(windowId, document);
        await this.removeWhere((other) => other !== name && documentIdOf(other) === id);
    }

    removeAllBut(ids: string[]): Promise<void> {
        return this.removeWhere((name) => !ids.includes(documentIdOf(name)));
    }

    private async removeWhere(matches: (name: string) => boolean): Promise<void> {
        for (const [name, draft] of [...this.drafts]) {
            if (!matches(name)) continue;
            try {
                await draft.remove();
            } finally {
                this.drafts.delete(name);
            }
        }
    }

    /** A sealed draft whose key is gone is set aside. One that a locked keychain withholds waits for the next start. */
    private async giveUp(name: string, error: unknown, tab: StoredTab | undefined): Promise<void> {
        const gone = error instanceof BrokenSeal;
        const file = tab ? quotedName(tab.fileRef.path) : 'a file';
        const cause = gone ? 'It was opened with sudo, so they were encrypted, and the key is gone.' : messageOf(error);
        this.drafts.delete(name);
        this.storage.report(`Could not restore the unsaved changes to ${file}. ${cause}`);
        if (gone) await setBlobAside(this.blobs.plain, name + DRAFT_SUFFIX, this.storage.randomId());
    }

    private draftOf(name: string): Draft {
        const blobs = name.endsWith(SEALED) ? this.blobs.sealed : this.blobs.plain;
        const draft = this.drafts.get(name) ?? new Draft(name, blobs, { ...this.storage, store: textBlobs(blobs) });
        this.drafts.set(name, draft);
        return draft;
    }
}
