import { ChangeDesc, ChangeSet, Text } from '@codemirror/state';
import { applyChanges } from '../search/bulkChanges';
import { endsStep, type Steps } from '../steps';
import { BLOCK_SIZE } from '../text/bytes';

/** A `ChangeSet` as JSON: lengths that are kept, and for each change the length that goes and the lines that come. */
export type ChangeParts = (number | [number, ...string[]])[];

const FEW_PARTS = 64;

/** `JSON.parse`, for a stretch of the list at a time. */
export function* parseParts(json: string): Steps<ChangeParts> {
    const parts: ChangeParts = [];
    let from = 0;
    const listOf = (items: string): ChangeParts => JSON.parse(from > 0 ? `[${items}` : items) as ChangeParts;
    for (let cut = json.indexOf('],', BLOCK_SIZE); cut >= 0; cut = json.indexOf('],', from + BLOCK_SIZE)) {
        try {
            parts.push(...listOf(`${json.slice(from, cut)}]]`));
        } catch {
            // The cut fell inside inserted text.
            break;
        }
        from = cut + 2;
        yield;
    }
    const last = listOf(json.slice(from));
    return parts.length > 0 ? parts.concat(last) : last;
}

/** Applies a large change set to one stretch of the text after another. Throws if it is not for this text. */
export function* applyInSteps(parts: ChangeParts, text: Text): Steps<{ text: Text; changes: ChangeDesc }> {
    if (!(parts.length > FEW_PARTS)) {
        const changes = ChangeSet.fromJSON(parts);
        return { text: applyChanges(changes, text), changes: changes.desc };
    }
    const sections: number[] = [];
    let result = Text.empty;
    let [first, from, to] = [0, 0, 0];
    for (let index = 0; index < parts.length; index++) {
        const part = parts[index]!;
        to += typeof part === 'number' ? part : part[0];
        if (to - from < BLOCK_SIZE && !endsStep(index - first) && index < parts.length - 1) continue;
        yield;
        const changes = ChangeSet.fromJSON(parts.slice(first, index + 1));
        result = result.append(applyChanges(changes, text.slice(from, to)));
        sections.push(...changes.desc.toJSON());
        [first, from] = [index + 1, to];
    }
    if (to !== text.length) throw new RangeError('The changes belong to another document');
    yield;
    return { text: result, changes: ChangeDesc.fromJSON(sections) };
}
