import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTheme } from '@/hooks/useTheme';

interface Props {
    subject?: string;
    error?: string;
    onRetry: () => void;
}

/** Stands in for what is being read, or could not be. */
export function Waiting({ subject = 'this folder', error, onRetry }: Props): ReactNode {
    const { colors } = useTheme();
    if (error === undefined)
        return <ActivityIndicator aria-label="Loading" color={colors.supporting} style={styles.fill} />;
    return (
        <EmptyState title={`Cannot show ${subject}`} message={error}>
            <Button label="Retry" onPress={onRetry} />
        </EmptyState>
    );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
