import type { Text } from '@codemirror/state';
import type { Steps } from '../async/steps';
import { BLOCK_SIZE } from './bytes';

/** `text.sliceString`, a block at a time. */
export function* sliceInSteps(text: Text, from = 0, to = text.length): Steps<string> {
    const end = Math.min(to, text.length);
    const blocks: string[] = [];
    for (let start = Math.max(from, 0); start < end; start += BLOCK_SIZE) {
        if (blocks.length > 0) yield;
        blocks.push(text.sliceString(start, Math.min(start + BLOCK_SIZE, end)));
    }
    return blocks.join('');
}
