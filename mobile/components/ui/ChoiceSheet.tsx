import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '@/constants/theme';
import { EmptyState } from './EmptyState';
import { FilterField } from './FilterField';
import { Group } from './Group';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface Option<T> {
    id: T;
    label: string;
    detail?: string;
    group?: string;
}

export interface Choice<T> {
    title: string;
    options: readonly Option<T>[];
    selected?: T;
}

interface Props<T> extends Choice<T> {
    onClose: (id: T | null) => void;
}

const MOST_WITHOUT_FILTER = 10;

/** So that "utf8" finds "UTF-8". */
const squash = (text: string): string => text.toLowerCase().replace(/[\s_-]/g, '');

export function ChoiceSheet<T>({ title, options, selected, onClose }: Props<T>): ReactNode {
    const [filter, setFilter] = useState('');
    const shown = options.filter(({ label, group = '' }) => squash(`${label}/${group}`).includes(squash(filter)));
    const groups = [...new Set(shown.map(({ group }) => group))].map((name) => (
        <Group key={name ?? ''} label={name}>
            {shown
                .filter(({ group }) => group === name)
                .map((option) => (
                    <Row
                        key={options.indexOf(option)}
                        label={option.label}
                        detail={option.detail}
                        checked={option.id === selected}
                        onPress={() => onClose(option.id)}
                    />
                ))}
        </Group>
    ));

    const long = options.length > MOST_WITHOUT_FILTER;
    return (
        <Sheet title={title} tall={long} onClose={() => onClose(null)}>
            {long ? (
                <>
                    <FilterField
                        value={filter}
                        onChange={setFilter}
                        onSubmit={() => filter && shown[0] && onClose(shown[0].id)}
                    />
                    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
                        {shown.length > 0 ? groups : <EmptyState title="No matches" message="Try a shorter filter." />}
                    </ScrollView>
                </>
            ) : (
                groups
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    list: { gap: GUTTER, padding: GUTTER, paddingTop: 8 },
});
