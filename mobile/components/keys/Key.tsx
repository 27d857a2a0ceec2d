import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';

interface Props {
    label: string;
    icon?: IconName;
    /** What is printed on a key without an icon, if not its label. */
    legend?: string;
    /** Presses again and again while held. */
    repeats?: boolean;
    /** Has no cap, which sets a key that types nothing apart. */
    flat?: boolean;
    disabled?: boolean;
    onPress: () => void;
}

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 55;

/** Acts on release, so that a swipe along the bar types nothing. */
export function Key({ label, icon, legend = label, repeats, flat, disabled, onPress }: Props): ReactNode {
    const { dark, colors } = useTheme();
    const [held, setHeld] = useState(false);
    const press = useEffectEvent(onPress);
    useEffect(() => {
        if (!held) return;
        press();
        const timer = setInterval(() => press(), REPEAT_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [held]);

    return (
        <Touchable
            aria-label={label}
            tabIndex={-1}
            disabled={disabled}
            delayLongPress={REPEAT_DELAY_MS}
            onPress={onPress}
            onLongPress={repeats ? () => setHeld(true) : undefined}
            onPressOut={() => setHeld(false)}
        >
            <View style={[styles.cap, !flat && { backgroundColor: dark ? colors.control : colors.card }]}>
                {icon ? (
                    <Icon name={icon} size={20} />
                ) : (
                    <Text variant="code" maxFontSizeMultiplier={1.3} style={legend.length === 1 && styles.character}>
                        {legend}
                    </Text>
                )}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    cap: {
        height: 38,
        marginHorizontal: 2.5,
        paddingHorizontal: 6,
        borderRadius: 9,
        alignItems: 'center',
        justifyContent: 'center',
        // A browser tells nobody of a press inside a disabled button, and then moves the focus.
        pointerEvents: 'none',
    },
    character: { fontSize: 18, lineHeight: 24 },
});
