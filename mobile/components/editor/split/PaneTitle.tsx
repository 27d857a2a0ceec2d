import type { Pane } from '@text-editor/core/documents/documentService';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { useWorkspace } from '@/hooks/useWorkspace';

const PLACES = { left: ['Left', 'Top'], right: ['Right', 'Bottom'] } as const;

/** Names the file in a pane, in the accent colour and underlined while the pane has the focus. */
export function PaneTitle({ pane, share }: { pane: Pane; share: number }): ReactNode {
    const { colors } = useTheme();
    const { workspace, documents } = useWorkspace();
    const id = pane === 'left' ? workspace.activeTabId : workspace.rightPaneTabId;
    const name = documents[id ?? '']?.fileRef.name ?? 'Empty';
    const focused = workspace.focusedPane === pane;
    return (
        <View
            accessible
            role="group"
            aria-label={`${PLACES[pane][workspace.stacked ? 1 : 0]} pane: ${name}${focused ? ', active' : ''}`}
            style={[styles.title, { width: `${share * 100}%`, borderColor: focused ? colors.accent : 'transparent' }]}
        >
            <Text
                variant="caption"
                tone={focused ? 'accent' : 'supporting'}
                centered
                numberOfLines={1}
                ellipsizeMode="middle"
                maxFontSizeMultiplier={1.3}
            >
                {name}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: 8, paddingVertical: 2, borderBottomWidth: 2 } });
