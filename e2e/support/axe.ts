import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** One line for each element that breaks a rule. */
export async function accessFaults(page: Page) {
    const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA).analyze();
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
    for (const scheme of ['dark', 'light'] as const) {
        await showScheme(page, scheme);
        expect.soft(await accessFaults(page), `${screen}, ${scheme}`).toEqual([]);
    }
}
