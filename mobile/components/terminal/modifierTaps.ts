import type { Modifier, Modifiers } from '@text-editor/pages/terminal/keys';

const DOUBLE_TAP_MS = 400;

/** A tap turns a modifier on for one key, a second soon after locks it, and any other turns it off. */
export function afterTap(state: Modifiers[Modifier], msSinceLastTap: number): Modifiers[Modifier] {
    if (state === 'off') return 'once';
    return state === 'once' && msSinceLastTap <= DOUBLE_TAP_MS ? 'locked' : 'off';
}
