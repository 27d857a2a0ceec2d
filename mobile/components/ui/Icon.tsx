import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { ICON_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { type IconProps, ICONS } from './icons';

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = ICON_SIZE, tone = 'text' }: IconProps): ReactNode {
    const { colors } = useTheme();
    return <MaterialCommunityIcons aria-hidden name={ICONS[name].glyph} size={size} color={colors[tone]} />;
}
