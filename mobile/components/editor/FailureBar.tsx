import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { keepFocus } from '@/components/keyboard/keepFocus';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useOverlays } from '@/components/ui/overlay/overlayStack';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** The editor's place for a failure's toast, which stays too long to float over the text. */
export function FailureBar(): ReactNode {
    const { colors } = useTheme();
    const onShow = useIsFocused();
    const failure = useOverlays(({ toast, overlays }) => (toast?.failed && overlays.length === 0 ? toast : null));
    useEffect(() => {
        useOverlays.setState({ docked: onShow });
        return () => useOverlays.setState({ docked: false });
    }, [onShow]);
    if (!onShow || !failure) return null;

    return (
        <View {...keepFocus} style={[styles.bar, { borderColor: colors.divider }]}>
            <Icon name="warning" size={20} tone="danger" />
            <Text role="alert" variant="label" tone="danger" maxFontSizeMultiplier={1.5} style={styles.message}>
                {failure.message}
            </Text>
            <IconButton icon="close" label="Dismiss message" onPress={() => useOverlays.setState({ toast: null })} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingLeft: GUTTER,
        paddingRight: 2,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
    message: { flex: 1, minWidth: 0, paddingVertical: 8 },
});
