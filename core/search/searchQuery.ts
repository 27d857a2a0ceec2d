export interface SearchQuery {
    pattern: string;
    regex: boolean;
    caseSensitive: boolean;
    wholeWord: boolean;
    replacement?: string;
}
