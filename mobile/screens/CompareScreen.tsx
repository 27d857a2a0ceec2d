import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Side } from '@text-editor/pages/compare/messages';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ComparisonView } from '@/components/compare/ComparisonView';
import { SideButton } from '@/components/compare/SideButton';
import { pickFile } from '@/components/files/pickLocation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { GUTTER } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { RootRoutes } from '@/navigation/routes';

const PROMPTS = { left: 'Choose the first file', right: 'Choose the second file' };

export function CompareScreen({ navigation, route }: NativeStackScreenProps<RootRoutes, 'Compare'>): ReactNode {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const [attempt, setAttempt] = useState(0);
    const { left, right } = route.params;
    const missing = left ? 'right' : 'left';

    async function choose(side: Side): Promise<void> {
        const file = await pickFile({ title: PROMPTS[side] });
        if (file) navigation.setParams({ [side]: { file } });
    }

    const clearOfNotch = { paddingLeft: insets.left, paddingRight: insets.right };
    return (
        <View style={[styles.screen, clearOfNotch, { backgroundColor: colors.page }]}>
            <View style={{ backgroundColor: colors.sheet }}>
                <Header
                    title="Compare"
                    leading={<IconButton icon="back" label="Back" onPress={() => navigation.goBack()} />}
                />
                <View style={styles.sides}>
                    <SideButton label="Left file" side={left} onPress={() => void choose('left')} />
                    <SideButton label="Right file" side={right} onPress={() => void choose('right')} />
                </View>
            </View>
            {left && right ? (
                <ComparisonView
                    key={JSON.stringify([left, right, attempt])}
                    left={left}
                    right={right}
                    onRetry={() => setAttempt(attempt + 1)}
                />
            ) : (
                <EmptyState
                    title="Compare two files"
                    message="Their lines appear side by side, with each difference marked."
                >
                    <Button variant="filled" label={PROMPTS[missing]} onPress={() => void choose(missing)} />
                </EmptyState>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    sides: { flexDirection: 'row', gap: 10, paddingHorizontal: GUTTER, paddingBottom: 10 },
});
