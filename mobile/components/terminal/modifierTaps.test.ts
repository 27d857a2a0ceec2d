import { expect, test } from 'vitest';
import { afterTap } from './modifierTaps';

test.each([
    ['off', 5000, 'once'],
    ['off', 100, 'once'],
    ['once', 100, 'locked'],
    ['once', 5000, 'off'],
    ['locked', 100, 'off'],
])('%s, tapped after %i ms, is %s', (state, ms, next) => {
    expect(afterTap(state, ms)).toBe(next);
});
