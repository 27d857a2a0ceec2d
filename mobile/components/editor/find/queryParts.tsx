import type { SearchQuery } from '@text-editor/core/search/searchQuery';
import type { ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { selectStart } from '@/components/ui/selectStart';

export const EMPTY_QUERY = { pattern: '', replacement: '', regex: false, caseSensitive: false, wholeWord: false };

/** Enter acts and leaves the keyboard up. Phones read `submitBehavior`, and browsers `blurOnSubmit`. */
export const QUERY_FIELD = { compact: true, submitBehavior: 'submit', blurOnSubmit: false } as const;

const TOGGLES = [
    { option: 'regex', label: 'Regex', icon: 'regex' },
    { option: 'caseSensitive', label: 'Match case', icon: 'matchCase' },
    { option: 'wholeWord', label: 'Whole word', icon: 'wholeWord' },
] as const;

export function focusAndSelect(field: TextInput, text: string): void {
    field.focus();
    selectStart(field, text.length);
}

interface Props {
    query: SearchQuery;
    onChange: (changes: Partial<SearchQuery>) => void;
}

export function QueryToggles({ query, onChange }: Props): ReactNode {
    return TOGGLES.map(({ option, ...button }) => (
        <IconButton
            key={option}
            {...button}
            toggled={query[option]}
            onPress={() => onChange({ [option]: !query[option] })}
        />
    ));
}
