import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTheme } from '@/hooks/useTheme';

/** Stands in for a folder that is being read, or that could not be. */
export function Waiting({ error, onRetry }: { error?: string; onRetry: () => void }): ReactNode {
    const { colors } = useTheme();
    if (error === undefined)
        return <ActivityIndicator aria-label="Loading" color={colors.supporting} style={styles.fill} />;
    return (
        <EmptyState title="Cannot show this folder" message={error}>
            <Button label="Retry" onPress={onRetry} />
        </EmptyState>
    );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
