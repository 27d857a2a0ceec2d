import type { Appearance } from '../shared/appearance';

export type Side = 'left' | 'right';

/** A page makes one comparison: it gets each text in pieces, then `compare`. */
export type ToCompare =
    | { type: 'appearance'; appearance: Appearance }
    | { type: 'piece'; side: Side; text: string }
    | { type: 'compare' }
    | { type: 'step'; by: 1 | -1 };

export interface CompareStatus {
    count: number;
    /** The index of the difference on show. */
    current: number;
    /** See `LineDiff`. */
    exact: boolean;
}

export type FromCompare =
    { type: 'ready' } | { type: 'status'; status: CompareStatus } | { type: 'failed'; cause: string };
