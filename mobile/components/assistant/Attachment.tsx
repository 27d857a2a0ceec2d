import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { counted } from '@/components/ui/counted';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

const PREVIEW_LENGTH = 300;

/** The size of an attached selection, and how it starts. `children` follow it. */
export function Attachment({ text, children }: { text: string; children?: ReactNode }): ReactNode {
    const { colors } = useTheme();
    const lines = text.replace(/\n$/, '').split('\n').length;
    return (
        <View style={[styles.card, { backgroundColor: colors.card }]}>
            <View style={styles.words}>
                <Text variant="caption" tone="supporting">
                    {`Selection, ${counted(lines, 'line')}`}
                </Text>
                <Text variant="code" numberOfLines={2}>
                    {text.slice(0, PREVIEW_LENGTH).trim()}
                </Text>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', borderRadius: 12 },
    words: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 12, paddingVertical: 8 },
});
