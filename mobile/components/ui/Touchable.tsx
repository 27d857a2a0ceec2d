import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
    Platform,
    Pressable,
    type PressableProps,
    type StyleProp,
    StyleSheet,
    type View,
    type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    /** How a press shows: a control dims, a row fills. */
    feedback?: 'dim' | 'fill';
    style?: StyleProp<ViewStyle>;
    ref?: Ref<View>;
}

/** react-native-web presses only a button on Space, but a switch, a checkbox or a menu item should answer to it too. */
const pressOnSpace = Platform.OS === 'web' && {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
        if (event.key !== ' ' || event.target !== event.currentTarget || event.currentTarget.role === 'button') return;
        event.preventDefault();
        event.currentTarget.click();
    },
};

/** Whatever can be tapped: large enough for a thumb, and a button unless given another role. */
export function Touchable({ feedback = 'dim', style, ...props }: TouchableProps): ReactNode {
    const { colors } = useTheme();
    const pressedStyle = feedback === 'fill' ? { backgroundColor: colors.control } : styles.dimmed;
    return (
        <Pressable
            role="button"
            {...(pressOnSpace as object)}
            {...props}
            style={({ pressed }) => [styles.target, style, pressed && pressedStyle, props.disabled && styles.disabled]}
        />
    );
}

const styles = StyleSheet.create({
    // The focus ring is drawn inside, where a card or a list cannot clip it.
    target: { outlineOffset: -2, minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
    dimmed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
});
