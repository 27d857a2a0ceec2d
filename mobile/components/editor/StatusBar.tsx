import { LANGUAGE_LABELS } from '@text-editor/core/text/languages';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { keepFocus } from '@/components/keyboard/keepFocus';
import { IconButton } from '@/components/ui/IconButton';
import { Menu } from '@/components/ui/menu/Menu';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET, WIDE_LAYOUT } from '@/constants/theme';
import { useEditorStatus } from '@/hooks/useEditorStatus';
import { focusedDocument, useWorkspace } from '@/hooks/useWorkspace';
import { DirtyMark } from './DirtyMark';
import type { EditorActions } from './editorActions';
import { EditorMenu, encodingItems } from './EditorMenu';
import { useFindPanel } from './find/findPanelState';
import { formatLabel } from './formatLabel';
import { ServerLine } from './remote/ServerLine';

function Value({ children }: { children: string }): ReactNode {
    return (
        <Text
            variant="caption"
            tone="supporting"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={styles.value}
        >
            {children}
        </Text>
    );
}

function Fact({ name, value, onPress }: { name: string; value: string; onPress: () => void }): ReactNode {
    return (
        <Touchable aria-label={`${name}: ${value}`} onPress={onPress} style={styles.fact}>
            <Value>{value}</Value>
        </Touchable>
    );
}

/** The only part of the screen that renders on a keystroke. */
function CursorPosition({ onPress }: { onPress: () => void }): ReactNode {
    const { line, col } = useEditorStatus((status) => status.cursor);
    const wide = useWindowDimensions().width >= WIDE_LAYOUT;
    return (
        <Touchable
            aria-label={`Line ${line}, column ${col}`}
            accessibilityHint="Goes to a line"
            onPress={onPress}
            style={[styles.position, wide && styles.widePosition]}
        >
            <Value>{wide ? `Ln ${line}, Col ${col}` : `${line}:${col}`}</Value>
        </Touchable>
    );
}

/** The facts of the focused file, each of which changes on a tap, and beside them the commands that a thumb needs. */
export function StatusBar({ actions }: { actions: EditorActions }): ReactNode {
    const document = useWorkspace(focusedDocument);
    const finding = useFindPanel((panel) => panel.open);
    if (!document) return null;

    const { dirty, language, highlight, lineEnding, mixedLineEndings } = document;
    const encoding = formatLabel(document);
    return (
        <View role="toolbar" aria-label="Status bar" {...keepFocus}>
            {document.fileRef.source !== 'local' && <ServerLine document={document} />}
            <View style={styles.bar}>
                {dirty && <DirtyMark />}
                <View style={styles.facts}>
                    <CursorPosition onPress={actions.goToLine} />
                    <View style={styles.encoding}>
                        <Menu label={`Encoding: ${encoding}`} items={encodingItems(actions)}>
                            <Value>{encoding}</Value>
                        </Menu>
                    </View>
                    <Fact
                        name="Line ending"
                        value={mixedLineEndings ? `${lineEnding}, mixed` : lineEnding}
                        onPress={actions.convertLineEnding}
                    />
                    <Fact
                        name="Language"
                        value={highlight ? LANGUAGE_LABELS[language] : `${LANGUAGE_LABELS[language]}, highlighting off`}
                        onPress={actions.chooseLanguage}
                    />
                </View>
                {!finding && <IconButton icon="find" label="Search in file" onPress={actions.find} />}
                <IconButton icon="save" label="Save" variant={dirty ? 'filled' : 'plain'} onPress={actions.save} />
                <EditorMenu actions={actions} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', paddingLeft: 14, paddingRight: 2, paddingVertical: 1 },
    facts: { flex: 1, flexDirection: 'row' },
    // When room is short, the encoding is the last to be cut.
    fact: { flexShrink: 20 },
    encoding: { flexShrink: 1, minWidth: TOUCH_TARGET },
    value: { paddingHorizontal: 5, fontVariant: ['tabular-nums'] },
    position: { alignItems: 'flex-start' },
    // Room to spare, so that its neighbours keep still while the cursor moves.
    widePosition: { minWidth: 108 },
});
