import type { CodeColors } from '@text-editor/pages/shared/appearance';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { CODE_FONT, GUTTER } from '@/constants/theme';
import { useAppearance } from '@/hooks/useTheme';

/** A few lines of code, drawn as the editor would with the present settings. */
export function CodeSample(): ReactNode {
    const { colors, fontSize, tabWidth, softWrap, showInvisibles } = useAppearance();
    const space = showInvisibles ? '·' : ' ';
    const tokens: [string, keyof CodeColors][] = [
        ['def', 'keyword'],
        [space, 'faint'],
        ['greet', 'definition'],
        ['(name):\n', 'text'],
        [(showInvisibles ? '→' : '').padEnd(tabWidth), 'faint'],
        ['return', 'keyword'],
        [space, 'faint'],
        ['f"Hello,', 'string'],
        [space, 'faint'],
        ['{name}', 'text'],
        ['"', 'string'],
    ];
    return (
        <ScrollView
            horizontal={!softWrap}
            scrollEnabled={!softWrap}
            tabIndex={softWrap ? -1 : 0}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.area}
        >
            <Text allowFontScaling={false} style={{ fontFamily: CODE_FONT, fontSize, lineHeight: fontSize * 1.5 }}>
                {tokens.map(([text, role], index) => (
                    <Text key={index} style={{ color: colors[role] }}>
                        {text}
                    </Text>
                ))}
            </Text>
        </ScrollView>
    );
}

const styles = StyleSheet.create({ area: { padding: GUTTER } });
