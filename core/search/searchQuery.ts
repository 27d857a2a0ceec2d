export interface SearchQuery {
    pattern: string;
    regex: boolean;
    caseSensitive: boolean;
    wholeWord: boolean;
    replacement?: string;
}

/** Whether two queries find the same matches. */
export function isSameSearch(a: SearchQuery | null, b: SearchQuery | null): boolean {
    return (['pattern', 'regex', 'caseSensitive', 'wholeWord'] as const).every((key) => a?.[key] === b?.[key]);
}

/** The pattern that matches exactly this text. */
export function literalPattern(text: string): string {
    return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}
