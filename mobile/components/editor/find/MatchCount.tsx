import type { FindStatus } from '@text-editor/pages/editor/find/findStatus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { counted } from '@/components/ui/counted';
import { Text } from '@/components/ui/Text';
import { useEditorStatus } from '@/hooks/useEditorStatus';

function countText(status: FindStatus): string {
    if (status.state === 'searching') return 'Searching…';
    if (status.state !== 'found') return '';
    const { count, current, replaced } = status;
    if (replaced !== undefined) return `${replaced.toLocaleString()} replaced`;
    if (count === 0) return 'No matches';
    const matches = counted(count, 'match', 'matches');
    return current === null ? matches : `${current.toLocaleString()} of ${matches}`;
}

export function MatchCount(): ReactNode {
    const text = useEditorStatus(({ find }) => countText(find));
    return (
        <Text role="status" variant="caption" tone="supporting" numberOfLines={2} style={styles.count}>
            {text}
        </Text>
    );
}

const styles = StyleSheet.create({
    count: { flex: 1, paddingHorizontal: 4, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
