import { describe, expect, test } from 'vitest';
import { createTheme, TERMINAL_COLORS } from './theme';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** Lays colours, which may be translucent, one over another. */
const stack = (...layers) =>
    layers.map(channels).reduce((under, [r, g, b, a = 1]) => [r, g, b].map((c, i) => c * a + under[i] * (1 - a)));

/** https://www.w3.org/TR/WCAG22/#dfn-relative-luminance */
function luminance(rgb) {
    const [r, g, b] = rgb.slice(0, 3).map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
    return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(ink, ...surface) {
    const [darker, lighter] = [stack(ink), stack(...surface)].map(luminance).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05);
}

/** Names each ink that is too faint on a surface. A surface is a list of roles, from the bottom up. */
function tooFaint(colors, inks, surfaces) {
    return inks.flatMap((ink) =>
        surfaces.flatMap((surface) => {
            const ratio = contrast(colors[ink], ...surface.map((role) => colors[role]));
            return ratio >= 4.5 ? [] : [`${ink} on ${surface.join(' + ')}: ${ratio.toFixed(2)}`];
        }),
    );
}

test('contrast is measured as WCAG does', () => {
    expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
    expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
    expect(contrast('#FFFFFF', '#FFFFFF', '#00000089')).toBeCloseTo(4.54);
});

test('the terminal’s text has a contrast of 4.5:1 in every colour but black', () => {
    const inks = Object.keys(TERMINAL_COLORS).filter((role) => !/background$|^(black|cursorAccent|menu)$/i.test(role));
    expect(tooFaint(TERMINAL_COLORS, inks, [['background']])).toEqual([]);
    expect(tooFaint(TERMINAL_COLORS, ['selectionForeground'], [['selectionBackground']])).toEqual([]);
    expect(tooFaint(TERMINAL_COLORS, ['foreground'], [['menu']])).toEqual([]);
});

describe.each([
    ['light', 'ios'],
    ['dark', 'ios'],
    ['light', 'android'],
    ['dark', 'android'],
])('%s on %s', (scheme, system) => {
    const { colors, code } = createTheme(scheme, system);

    test('interface text has a contrast of 4.5:1', () => {
        const surfaces = [['page'], ['sheet'], ['card'], ['control']];
        expect(tooFaint(colors, ['text', 'supporting', 'accent', 'danger'], surfaces)).toEqual([]);
        expect(tooFaint(colors, ['onAccent'], [['accent'], ['danger']])).toEqual([]);
    });

    test('code has a contrast of 4.5:1 under every highlight', () => {
        const highlights = ['activeLine', 'selection', 'match', 'currentMatch', 'added', 'removed', 'changed'];
        const surfaces = [['background'], ...highlights.map((role) => ['background', role])];
        const inks = Object.keys(code).filter(
            (role) => !['background', 'divider', 'cursor', ...highlights].includes(role),
        );
        expect(tooFaint(code, inks, surfaces)).toEqual([]);
    });
});
