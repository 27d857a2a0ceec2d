import { isFailure, messageOf } from '@text-editor/core/failure';
import type { GrepService } from '@text-editor/core/grep/grepService';
import type { FileLocation } from '@text-editor/core/sources/fileRef';
import { Keyboard, Platform } from 'react-native';
import { samePlace } from '@/components/files/folderTrail';
import { counted } from '@/components/ui/counted';
import { ask, attempt } from '@/components/ui/overlays';
import { canReplace, changeResults, type GrepState, selectedFiles, useGrep } from './grepState';
import { describeReplaced, describeReplacing, matchesInFiles } from './grepWords';

let searches = 0;

/** Results stay for as long as their folder does. */
export function moveRoot(grep: GrepService, root: FileLocation): void {
    const { root: before, results, writing } = useGrep.getState();
    if (before && samePlace(before, root)) return;
    if (results?.state === 'searching') void attempt(() => grep.cancel());
    useGrep.setState(writing ? { root } : { root, results: null, report: null });
}

export async function search(grep: GrepService): Promise<void> {
    const { root, query, glob, writing } = useGrep.getState();
    if (!root || writing) return;
    if (query.pattern === '') return useGrep.setState({ patternError: 'Enter the text to look for.' });

    // The time keeps a reloaded window from taking an earlier search's reports for its own.
    const searchId = `${Date.now()}-${++searches}`;
    const request = { root, query, glob };
    const nothingYet = { files: [], skipped: [], searchedFiles: 0, deselected: new Set<string>() };
    useGrep.setState({
        results: { searchId, request, state: 'searching', ...nothingYet },
        report: null,
        patternError: null,
    });
    if (Platform.OS !== 'web') Keyboard.dismiss();
    try {
        const state = await grep.search(searchId, request);
        changeResults(searchId, () => ({ state }));
    } catch (error) {
        if (useGrep.getState().results?.searchId !== searchId) return;
        if (isFailure(error, 'invalid-input')) useGrep.setState({ results: null, patternError: error.message });
        else if (isFailure(error, 'cancelled')) changeResults(searchId, () => ({ state: 'cancelled' }));
        else changeResults(searchId, () => ({ state: 'failed', failure: messageOf(error) }));
    }
}

export async function checkUndo(grep: GrepService): Promise<void> {
    useGrep.setState({ undoableFiles: (await attempt(() => grep.undoableFiles())) ?? 0 });
}

async function write(
    grep: GrepService,
    writing: GrepState['writing'],
    work: () => Promise<GrepState['report']>,
): Promise<void> {
    useGrep.setState({ writing });
    const report = await attempt(work, { quiet: true });
    await checkUndo(grep);
    useGrep.setState({ writing: null, ...(report && { report, results: null }) });
}

export async function replaceSelected(grep: GrepService): Promise<void> {
    const shown = useGrep.getState();
    const { results } = shown;
    if (!results || !canReplace(shown)) return;
    const files = selectedFiles(results);
    const { replacement = '' } = shown.query;
    const confirmed = await ask({
        title: `Replace ${matchesInFiles(files)}?`,
        message: describeReplacing(results, replacement),
        actions: ['Replace'],
    });
    if (!confirmed) return;
    await write(grep, 'replace', async () => {
        const fileIds = files.map(({ fileRef }) => fileRef.id);
        const report = await grep.replace(results.searchId, fileIds, replacement);
        return { summary: describeReplaced(report), left: report.left };
    });
}

export function undoReplace(grep: GrepService): Promise<void> {
    return write(grep, 'undo', async () => {
        const { restoredFiles, left } = await grep.undoReplace();
        return { summary: `Restored ${counted(restoredFiles, 'file')}.`, left };
    });
}
