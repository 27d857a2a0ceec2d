import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { GUTTER } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props {
    subtitle?: string;
    trailing?: ReactNode;
    /** What heads the left side and the right. */
    sides: ReactNode;
    children: ReactNode;
}

export function CompareFrame({ sides, children, ...header }: Props): ReactNode {
    const { colors } = useTheme();
    const { left, right } = useSafeAreaInsets();
    const navigation = useNavigation();
    return (
        <View style={[styles.screen, { paddingLeft: left, paddingRight: right, backgroundColor: colors.page }]}>
            <View style={{ backgroundColor: colors.sheet }}>
                <Header
                    {...header}
                    title="Compare"
                    leading={<IconButton icon="back" label="Back" onPress={() => navigation.goBack()} />}
                />
                <View style={styles.sides}>{sides}</View>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    sides: { flexDirection: 'row', gap: 10, paddingHorizontal: GUTTER, paddingBottom: 10 },
});
