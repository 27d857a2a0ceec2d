import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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
/** Enough for a group's name, or part of the row before, to show that the list goes on above. */
const ROOM_ABOVE_SELECTED = 80;

/** So that "utf8" finds "UTF-8". */
const squash = (text: string): string => text.toLowerCase().replace(/[\s_-]/g, '');

export function ChoiceSheet<T>({ title, options, selected, onClose }: Props<T>): ReactNode {
    const [filter, setFilter] = useState('');
    const scroller = useRef<ScrollView>(null);
    const list = useRef<View>(null);
    const selectedRow = useRef<View>(null);
    const scrollTo = (y: number): void => scroller.current?.scrollTo({ y: Math.max(y, 0), animated: false });

    /** Called whenever the list changes its height. A filtered list starts with the row that Enter would choose. */
    function placeList(): void {
        if (filter) return scrollTo(0);
        if (list.current)
            selectedRow.current?.measureLayout(list.current, (_x, y) => scrollTo(y - ROOM_ABOVE_SELECTED));
    }

    const shown = options.filter(({ label, group = '' }) => squash(`${label}/${group}`).includes(squash(filter)));
    const groups = [...new Set(shown.map(({ group }) => group))].map((name) => (
        <Group key={name ?? ''} label={name}>
            {shown
                .filter(({ group }) => group === name)
                .map((option) => (
                    <Row
                        key={options.indexOf(option)}
                        ref={option.id === selected ? selectedRow : undefined}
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
                    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" onContentSizeChange={placeList}>
                        <View ref={list} collapsable={false} style={styles.list}>
                            {shown.length > 0 ? (
                                groups
                            ) : (
                                <EmptyState title="No matches" message="Try a shorter filter." />
                            )}
                        </View>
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
