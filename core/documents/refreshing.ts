import type { DocumentParts } from './documentParts';
import type { OpenDocument } from './openDocument';

/** Opening a file brings the editor to the front, which must not ask the server about it again. */
const JUST_OPENED_MS = 1000;

/**
 * Catches a document up with its file, unasked. The file is read out of turn, so that no save waits for it. One that
 * cannot be read just now is left as it is: the next save will name the cause.
 */
export async function refresh({ reader, saver, inTurn }: DocumentParts, document: OpenDocument): Promise<void> {
    await document.fileTasks.drained();
    if (!document.loaded || !reader.readsQuietly(document)) return;
    const { fileRef } = document;
    const { unconfirmed } = document.buffer;
    const inDoubt = unconfirmed.length > 0;
    const justOpened = document.remote && Date.now() - document.openedAt < JUST_OPENED_MS;
    try {
        if (!inDoubt && (document.dirty || justOpened || !(await reader.looksChanged(fileRef)))) return;
        const content = await reader.load(fileRef);
        await inTurn(document, async () => {
            if (document.fileRef !== fileRef || document.buffer.unconfirmed !== unconfirmed) return;
            await (inDoubt ? saver.confirm(document, content) : reader.update(document, content));
        });
    } catch {
        return;
    }
}

/** Settles the saves that a lost link left in doubt, and has those that did not arrive offered again. */
export async function resume(parts: DocumentParts, connectionId: string): Promise<void> {
    const documents = parts.tabs.all().filter(({ fileRef }) => fileRef.connectionId === connectionId);
    // The login may be for a save, which goes first.
    await Promise.all(documents.map(({ fileTasks }) => fileTasks.drained()));
    await Promise.all(
        documents.map(async (document) => {
            await refresh(parts, document);
            document.linkReturned = parts.reader.isReachable(document);
            if (!document.loaded) document.offerAgain();
            parts.changed();
        }),
    );
}
