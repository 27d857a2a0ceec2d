// Draws mobile/assets from mobile/public/icon.svg. Run `npx tsx scripts/icons.ts` after changing it.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findBrowser } from '../desktop/findBrowser';

const mobile = path.join(import.meta.dirname, '../mobile');

const SQUARE = '#ground { rx: 0 }';
const NO_GROUND = '#ground { display: none }';
// Android shows the middle two thirds of a layer, and may cut them to a circle.
const INSET = '#mark { transform: scale(0.63); transform-origin: center }';
const inks = (signs: string, text: string): string =>
    `#signs { stroke: ${signs} } #text { stroke: ${text}; stroke-opacity: 1 }`;
const ON_DARK = NO_GROUND + inks('#FF7590', '#B4B4B9');

const PICTURES = {
    icon: SQUARE,
    'icon-dark': ON_DARK,
    'icon-tinted': `#ground { rx: 0; fill: #000000 } ${inks('#FFFFFF', '#8E8E8E')}`,
    'adaptive-background': `${SQUARE} #mark { display: none }`,
    // Also the monochrome layer, of which Android takes only the opacity.
    'adaptive-foreground': NO_GROUND + INSET,
    launch: NO_GROUND + inks('#C80036', '#B4B4B9'),
    'launch-dark': NO_GROUND + inks('#FF7590', '#5F5F64'),
};

const svg = readFileSync(path.join(mobile, 'public/icon.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findBrowser() });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const [name, style] of Object.entries(PICTURES)) {
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${style}</style>${svg}`);
    await page.screenshot({ path: path.join(mobile, `assets/${name}.png`), omitBackground: true });
}
await browser.close();
