import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type View, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    /** How a press shows: a control dims, a row fills. */
    feedback?: 'dim' | 'fill';
    style?: StyleProp<ViewStyle>;
    ref?: Ref<View>;
}

/** Whatever can be tapped: large enough for a thumb, and a button unless given another role. */
export function Touchable({ feedback = 'dim', style, ...props }: TouchableProps): ReactNode {
    const { colors } = useTheme();
    const pressedStyle = feedback === 'fill' ? { backgroundColor: colors.control } : styles.dimmed;
    return (
        <Pressable
            role="button"
            {...props}
            style={({ pressed }) => [styles.target, style, pressed && pressedStyle, props.disabled && styles.disabled]}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
    dimmed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
});
