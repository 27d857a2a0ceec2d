import which from 'which';

const CHROMIUM_FAMILY = [
    'chromium',
    'chromium-browser',
    'google-chrome',
    'google-chrome-stable',
    'microsoft-edge',
    'brave-browser',
    ...['Google Chrome', 'Chromium', 'Microsoft Edge', 'Brave Browser'].map(
        (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
    ),
];

export function findBrowser(): string | undefined {
    return CHROMIUM_FAMILY.map((name) => which.sync(name, { nothrow: true })).find((found) => found !== null);
}
