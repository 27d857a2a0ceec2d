/**
 * Runs in a page on iOS, where a reload keeps styles and scripts that have not expired, and the WebView's `clearCache`
 * does nothing. Fetching each with `cache: 'reload'` replaces its cached copy. A slow one is not waited for.
 */
export const RELOAD_PAST_CACHE = `{
    const parts = performance.getEntriesByType('resource')
        .filter(({ initiatorType }) => /^(link|script|css|img|other)$/.test(initiatorType))
        .map(({ name }) => fetch(name, { cache: 'reload', mode: 'no-cors', credentials: 'include' }));
    const patience = new Promise((resolve) => setTimeout(resolve, 5000));
    Promise.race([Promise.allSettled(parts), patience]).then(() => location.reload());
} true;`;
