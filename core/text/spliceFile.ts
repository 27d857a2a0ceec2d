import type { ChangeDesc, Text } from '@codemirror/state';
import { endsStep, type Steps } from '../steps';
import { NO_BYTES } from './bytes';
import type { Codec, Piece } from './codecs/codec';
import { codecOf } from './codecs/codecOf';
import { spellOut, type Spellings } from './codecs/spellOut';
import type { DecodedFile } from './decodeFile';
import { bomSize } from './detectEncoding';
import { keptRanges } from './keptRanges';
import { joinKeepingLines, lineBreakFinder } from './lineBreaks';
import { LINE_BREAKS } from './lineEndings';
import { type LocatedRange, locateRanges } from './locateRanges';

/** How new text is written. */
export interface Target {
    codec: Codec;
    encode: Codec['encode'];
    spellings: Spellings;
}

/**
 * Builds the file, less its byte order mark, from the original bytes of the text that is still there and fresh bytes
 * for the rest. In another encoding only the line endings carry over. Null if some character cannot be written.
 */
export function* spliceFile(
    original: DecodedFile,
    text: Text,
    changes: ChangeDesc,
    target: Target,
): Steps<Uint8Array | null> {
    const { encoding, lineEnding } = original.format;
    const source = codecOf(encoding);
    const body = original.bytes.subarray(bomSize(original.bytes, encoding));
    const converts = target.codec !== source;
    const kept = keptRanges(original.text, text, changes, charactersThatVary(target));
    const { ranges, tail } = yield* locateRanges(kept, original.text, body, source);
    const nextBreak = lineBreakFinder(body, source);

    function withOwnEndings({ at, length, start }: LocatedRange): string {
        let offset = start;
        return text.sliceString(at, at + length).replace(/\n/g, () => {
            const { end, ending } = nextBreak(offset)!;
            offset = end;
            return LINE_BREAKS[ending];
        });
    }

    const encode = (content: string): Piece[] | null => spellOut(content, target.spellings, target.encode);
    const groups: (Piece[] | null)[] = [];
    let done = 0;
    for (const [index, range] of ranges.entries()) {
        if (endsStep(index)) yield;
        if (range.at > done) groups.push(encode(text.sliceString(done, range.at, LINE_BREAKS[lineEnding])));
        groups.push(converts ? encode(withOwnEndings(range)) : [range]);
        done = range.at + range.length;
    }
    groups.push(encode(text.sliceString(done, text.length, LINE_BREAKS[lineEnding])), converts ? [] : [tail]);
    if (!groups.every((group) => group !== null)) return null;

    const pieces = groups.flat();
    const parts =
        target.codec.shiftBetween?.(pieces, converts ? NO_BYTES : body) ??
        pieces.map((piece) => ('start' in piece ? body.subarray(piece.start, piece.end) : piece));
    return joinKeepingLines(parts, target.codec, lineEnding);
}

/** Finds the characters whose bytes depend on where in the file they came from. */
function charactersThatVary({ codec, spellings }: Target): RegExp {
    if (codec.shiftBetween) return /[^]/gu;
    const escaped = Array.from([...spellings.keys()].join(''), (key) => `\\u{${key.codePointAt(0)!.toString(16)}}`);
    return new RegExp(`[\\n${escaped.join('')}]`, 'gu');
}
