import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { CODE_FONT, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props extends TextProps {
    variant?: keyof typeof typeStyles;
    tone?: Tone;
    centered?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centered, style, ...props }: Props): ReactNode {
    const { colors } = useTheme();
    return (
        <NativeText
            {...props}
            style={[typeStyles[variant], { color: colors[tone] }, centered && { textAlign: 'center' }, style]}
        />
    );
}

const typeStyles = StyleSheet.create({
    caption: { fontSize: 12, lineHeight: 18 },
    small: { fontSize: 14, lineHeight: 20 },
    label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
    body: { fontSize: 16, lineHeight: 24 },
    strong: { fontSize: 16, lineHeight: 24, fontWeight: '500' },
    heading: { fontSize: 18, lineHeight: 26, fontWeight: '600' },
    title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
    largeTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
    // Without the font's ligatures, which would join `--` into a dash.
    code: { fontSize: 14, lineHeight: 20, fontFamily: CODE_FONT, fontVariant: ['no-contextual'] },
});
