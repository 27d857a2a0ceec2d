import { findPaths, type FoundPath } from '@text-editor/core/targets/findPaths';
import type { IBuffer } from '@xterm/xterm';
import { type CellRange, firstRowOf, lineAround, textBetween } from '../bufferText';
import type { PrintedPath } from '../messages';
import { folderOf, staysHere } from './command';
import { entries, headingOf, listingsIn, longEntry, pathsOfEntry } from './listing';
import type { Turns } from './turns';

const ANCHORED = /^~?\//;
const ENDS_A_PROMPT = /[$#]$/;
const MAX_GUESS_LENGTH = 200;

/** `grep` and `find` quote nothing, so what was found may be only a part of a name with a space or a bracket in it. */
function longerNames(line: string, { from, path, cursor }: FoundPath, before: FoundPath | undefined): string[] {
    if (ANCHORED.test(path) && /[\s'"`‘(=:]/.test(line[from - 1] ?? '')) return [];
    const starts = [line.search(/\S/), before?.from ?? from];
    const ends = cursor ? [from + path.length] : [line.length, from + path.length];
    const names = starts.flatMap((start) => ends.map((end) => line.slice(start, end)));
    return [...new Set(names)].filter((name) => name !== path && name.length < MAX_GUESS_LENGTH && !/: /.test(name));
}

/** The files named in the line that a row is part of, each with the folder in which it was printed. */
export function pathsAround(buffer: IBuffer, y: number, turns: Turns): (CellRange & { target: PrintedPath })[] {
    const origin = turns.originOf(y);
    // What is being typed is no output, in whatever shell.
    const typing = firstRowOf(buffer, y) === firstRowOf(buffer, buffer.baseY + buffer.cursorY);
    if (origin.kind === 'prompt' || typing) return [];

    const { text, rangeOf } = lineAround(buffer, y);
    const line = text.trimEnd();
    const output = origin.kind === 'output' ? origin : null;
    const listings = listingsIn(output?.turn.command ?? '');
    const long = longEntry(line);
    const mentioned = findPaths(line).filter(({ path }) => !ENDS_A_PROMPT.test(path));
    const isListed =
        long !== null || (listings.length > 0 && !mentioned.some(({ cursor }) => cursor) && !/^ls: /.test(line));
    const found = long ?? (isListed ? entries(line) : mentioned);
    if (found.length === 0) return [];

    const firstRow = output?.firstRow ?? null;
    const firstLine = firstRow === null ? '' : textBetween(buffer, firstRow, firstRow)[0];
    // A command that has not ended may be an alias for a login elsewhere.
    const onThisHost = output !== null && output.turn.endFolder !== null && staysHere(output.turn, firstLine);
    const place = origin.kind === 'output' ? folderOf(origin.turn) : { folder: origin.folder, certain: false };
    const above = isListed && output ? textBetween(buffer, firstRow ?? 0, y) : [];
    const heading = above.map(headingOf).findLast((each) => each !== null) ?? null;

    function targetOf(each: FoundPath, before: FoundPath | undefined): PrintedPath {
        const { path, cursor } = each;
        const listed = isListed ? pathsOfEntry(path, listings[0] ?? [], heading) : null;
        const paths = listed?.paths ?? [...longerNames(line, each, before), path];
        const listingIsClear = listed?.certain && listings.length === 1 && (heading !== null || firstRow !== null);
        const anchored = paths.every((name) => ANCHORED.test(name));
        const certain =
            onThisHost && (anchored || place.certain) && (!listed || path.startsWith('/') || !!listingIsClear);
        const evident = long !== null || cursor !== undefined || /^(?:~|\.{0,2})\//.test(path);
        return { kind: 'path', paths, cursor, folder: place.folder, certain, evident };
    }
    return found.map((each, index) => ({ ...rangeOf(each.from, each.to), target: targetOf(each, found[index - 1]) }));
}
