import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { ICON_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { type IconProps, ICONS } from './icons';

export function Icon({ name, size = ICON_SIZE, tone = 'text' }: IconProps): ReactNode {
    const { colors } = useTheme();
    return <SymbolView accessibilityElementsHidden name={ICONS[name].symbol} size={size} tintColor={colors[tone]} />;
}
