import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';

export function SudoMark(): ReactNode {
    return (
        <Text variant="caption" tone="accent" maxFontSizeMultiplier={1.4} style={styles.mark}>
            sudo
        </Text>
    );
}

const styles = StyleSheet.create({ mark: { fontWeight: '700' } });
