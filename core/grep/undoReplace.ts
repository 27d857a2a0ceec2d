import { ChangeSet } from '@codemirror/state';
import { createPacer } from '../async/pacer';
import type { WindowContext } from '../createWindowServices';
import { MAX_FILE_BYTES } from '../documents/documentReader';
import { messageOf } from '../failure';
import { BrokenSeal } from '../storage/sealed';
import { editedBytes } from './editedBytes';
import type { GrepService, Skipped } from './grepService';
import { editTab, followOpenFiles, loadedOf, type OpenFile } from './openFiles';
import { endsTheRun, hashOfText } from './replace';
import type { UndoCopies, UndoCopy } from './undoCopies';

/** A copy is kept for another try unless its file is restored, or has changed for good. */
export async function undoReplace(copies: UndoCopies, context: WindowContext): ReturnType<GrepService['undoReplace']> {
    let restoredFiles = 0;
    const left: Skipped[] = [];
    let findOpen: ReturnType<typeof followOpenFiles> | undefined;
    let halt: Error | undefined;
    const pace = createPacer();
    await copies.prune();
    for (const key of await copies.last()) {
        await pace();
        let path = '';
        try {
            const copy = await copies.read(key);
            const { file, realPath, inverse } = copy.note;
            path = file.path;
            if (halt) throw halt;
            // One replace is all in one place.
            const tabs = loadedOf(await (findOpen ??= followOpenFiles(context, file))(realPath));
            const changes = inverse && ChangeSet.fromJSON(JSON.parse(inverse));
            if (await (changes ? restoreText(copy, changes, tabs, context) : restoreFile(copy, tabs, context)))
                restoredFiles++;
            else left.push({ path, reason: 'Changed since the replace' });
            await copies.remove(key);
        } catch (error) {
            if (endsTheRun(error)) halt = error as Error;
            left.push({ path, reason: path ? messageOf(error) : `An undo copy cannot be read: ${messageOf(error)}` });
            if (error instanceof BrokenSeal) await copies.remove(key);
        }
    }
    return { restoredFiles, left: left.reverse() };
}

/** This and those below resolve to false if the file or its text is no longer what the replace left. */
async function restoreFile({ note, bytes }: UndoCopy, tabs: OpenFile[], context: WindowContext): Promise<boolean> {
    if (!bytes) return false;
    if (tabs.some(({ document }) => document.dirty)) throw new Error('It has unsaved changes in a tab');
    if ((await context.files.store(note.file, bytes, { version: note.after })).outcome !== 'stored') return false;
    for (const tab of tabs) await catchUp(tab);
    return true;
}

function catchUp({ document, parts }: OpenFile): Promise<void> {
    return parts.inTurn(document, async () => parts.reader.update(document, await parts.reader.load(document.fileRef)));
}

async function restoreText(
    copy: UndoCopy,
    inverse: ChangeSet,
    tabs: OpenFile[],
    context: WindowContext,
): Promise<boolean> {
    if (tabs.length === 0) return restoreSaved(copy, inverse, context);
    const outcomes: boolean[] = [];
    for (const tab of tabs) outcomes.push(await restoreTab(copy, inverse, tab, context));
    // The first is the one that was searched. The others may never have had its text.
    return outcomes[0]!;
}

async function restoreTab(
    copy: UndoCopy,
    inverse: ChangeSet,
    open: OpenFile,
    context: WindowContext,
): Promise<boolean> {
    const { document } = open;
    const { text, dirty } = document.buffer;
    const hash = await hashOfText(context.platform, text);
    if (hash !== copy.note.after || document.buffer.text !== text) return hash === copy.note.before;
    // The replace has been saved since, so the file must go back too.
    if (!dirty && copy.bytes) {
        const isRestored = await restoreSaved(copy, inverse, context);
        if (isRestored) await catchUp(open);
        return isRestored;
    }
    await editTab(open, inverse);
    return true;
}

/** For a replace that was made in a tab. If that closed without saving, there is nothing to take back. */
async function restoreSaved({ note, bytes }: UndoCopy, inverse: ChangeSet, context: WindowContext): Promise<boolean> {
    const { files, platform, documents } = context;
    const content = await files.load(note.file, MAX_FILE_BYTES);
    const { base } = await documents.parts.reader.decode(content);
    const hash = await hashOfText(platform, base.text);
    if (hash !== note.after) return hash === note.before;
    const copied = bytes && (await documents.parts.reader.decode({ ...content, bytes })).base.text;
    const isIntact = copied && (await hashOfText(platform, copied)) === note.before;
    const former = isIntact ? bytes : editedBytes(base, inverse);
    return (await files.store(note.file, former, { version: content.version })).outcome === 'stored';
}
