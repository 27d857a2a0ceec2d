import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';
import { keepFocus } from '@/components/keyboard/keepFocus';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { TOUCH_TARGET, WIDE_LAYOUT } from '@/constants/theme';
import { useEditorStatus } from '@/hooks/useEditorStatus';
import type { EditorHandle } from '../editorHandle';
import { changeQuery, closeFind, replace, useFindPanel } from './findPanelState';
import { MatchCount } from './MatchCount';
import { focusAndSelect, QUERY_FIELD, QueryToggles } from './queryParts';

const ROOM_FOR_CODE_FONT = 370;

/** Matches are highlighted for as long as this is mounted. */
export function FindPanel({ editor }: { editor: EditorHandle }): ReactNode {
    const { query, summons } = useFindPanel();
    const error = useEditorStatus(({ find }) => (find.state === 'failed' ? find.message : null));
    const { width } = useWindowDimensions();
    const wide = width >= WIDE_LAYOUT;
    const code = width >= ROOM_FOR_CODE_FONT;
    const patternField = useRef<TextInput>(null);

    useLayoutEffect(() => {
        editor.find(useFindPanel.getState().query);
        // Straight from the store, so that the search runs while the panel renders.
        const unsubscribe = useFindPanel.subscribe((panel) => editor.find(panel.query));
        return () => {
            unsubscribe();
            editor.find(null);
        };
    }, [editor]);
    useLayoutEffect(() => {
        if (patternField.current) focusAndSelect(patternField.current, useFindPanel.getState().query.pattern);
    }, [summons]);

    const options = (
        <View style={[styles.row, wide && styles.wideOptions]}>
            <QueryToggles query={query} onChange={changeQuery} />
            <MatchCount />
            <IconButton icon="chevronUp" label="Previous" onPress={() => editor.run('findPrevious')} />
            <IconButton icon="chevronDown" label="Next" onPress={() => editor.run('findNext')} />
        </View>
    );
    return (
        <View {...keepFocus} style={styles.panel}>
            <View style={styles.row}>
                <TextField
                    {...QUERY_FIELD}
                    code={code}
                    ref={patternField}
                    label="Find"
                    returnKeyType="search"
                    aria-invalid={error !== null}
                    value={query.pattern}
                    onChangeText={(pattern) => changeQuery({ pattern })}
                    onSubmitEditing={() => editor.run('findNext')}
                    onKeyPress={({ nativeEvent }) => {
                        const shifted = 'shiftKey' in nativeEvent && nativeEvent.shiftKey;
                        if (nativeEvent.key === 'Enter' && shifted) editor.run('findPrevious');
                    }}
                    style={styles.field}
                />
                {wide && options}
                <IconButton icon="close" label="Done" onPress={() => closeFind(editor)} />
            </View>
            {error !== null && (
                <Text role="alert" variant="small" tone="danger" style={styles.error}>
                    {error}
                </Text>
            )}
            <View style={[styles.row, styles.replacing]}>
                <TextField
                    {...QUERY_FIELD}
                    code={code}
                    label="Replace with"
                    value={query.replacement}
                    onChangeText={(replacement) => changeQuery({ replacement })}
                    onSubmitEditing={() => replace(editor, 'replace')}
                    style={styles.field}
                />
                <View style={[styles.row, styles.buttons, wide && styles.wideButtons]}>
                    <Chip label="Replace" onPress={() => replace(editor, 'replace')} />
                    <Chip label="Replace all" onPress={() => replace(editor, 'replaceAll')} />
                </View>
            </View>
            {!wide && options}
        </View>
    );
}

const OPTIONS_WIDTH = 360;

const styles = StyleSheet.create({
    panel: { paddingTop: 8, paddingLeft: 8, paddingRight: 2 },
    row: { flexDirection: 'row', alignItems: 'center' },
    field: { flex: 1 },
    error: { paddingTop: 4, paddingHorizontal: 12 },
    replacing: { marginTop: 6, marginBottom: 2 },
    buttons: { gap: 6, paddingHorizontal: 6 },
    wideOptions: { width: OPTIONS_WIDTH, paddingLeft: 4 },
    wideButtons: { width: OPTIONS_WIDTH + TOUCH_TARGET },
});
