// What a page keeps across a reload.
import type { PageNames } from '@text-editor/core/windows/createWindows';

export const storedToken = (): string | null => sessionStorage.getItem('token');

/** Moves the token out of the address, which frames inherit as their base, to where a reload still finds it. */
export function takeToken(): string[] {
    const token = /^#(\w+)$/.exec(location.hash)?.[1] ?? storedToken();
    if (token === null) return [];
    sessionStorage.setItem('token', token);
    history.replaceState(null, '', location.pathname);
    return [token];
}

export function renamePage(): Required<PageNames> {
    const names = { name: crypto.randomUUID(), former: sessionStorage.getItem('page') ?? '' };
    sessionStorage.setItem('page', names.name);
    return names;
}
