import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** The themes differ only in colour, so the second needs only the rules that look at it. */
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** One line for each element that breaks a rule. */
async function faultsOf(axe: AxeBuilder) {
    const { violations } = await axe.analyze();
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
}

async function showScheme(page: Page, colorScheme: 'light' | 'dark') {
    await page.emulateMedia({ colorScheme });
    // The app draws first, and then passes the colours on to its frames.
    await page.evaluate(async () => {
        for (let frames = 0; frames < 4; frames++) await new Promise(requestAnimationFrame);
    });
}

/** Checks the screen on show, with its frames, in dark and then in light. A fault does not end the test. */
export async function expectAccessible(page: Page, screen: string) {
    await showScheme(page, 'dark');
    expect.soft(await faultsOf(new AxeBuilder({ page }).withRules(COLOUR_RULES)), `${screen}, dark`).toEqual([]);
    await showScheme(page, 'light');
    expect.soft(await faultsOf(new AxeBuilder({ page }).withTags(WCAG_22_AA)), `${screen}, light`).toEqual([]);
}
