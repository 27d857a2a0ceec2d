import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks/useTheme';

interface Props {
    /** The colour behind its bars. */
    ground?: 'sheet' | 'page';
    children: ReactNode;
}

/** A whole screen that ends where the keyboard begins: its last child rides on the keyboard, and the rest shrinks. */
export function KeyboardFrame({ ground = 'sheet', children }: Props): ReactNode {
    const { colors } = useTheme();
    const { top, left, right } = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[
                styles.frame,
                { backgroundColor: colors[ground], paddingTop: top, paddingLeft: left, paddingRight: right },
            ]}
        >
            {children}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
