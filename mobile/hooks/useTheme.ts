import type { Appearance } from '@text-editor/pages/shared/appearance';
import { useMemo } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { createTheme, type Theme } from '@/constants/theme';
import { useSettings } from './useSettings';

const THEMES = { light: createTheme('light', Platform.OS), dark: createTheme('dark', Platform.OS) };

export function useTheme(): Theme {
    const system = useColorScheme() === 'dark' ? 'dark' : 'light';
    const chosen = useSettings((settings) => settings.theme);
    return THEMES[chosen === 'system' ? system : chosen];
}

/** How pages should draw text. */
export function useAppearance(): Appearance {
    const { dark, code } = useTheme();
    const { fontSize, tabWidth, softWrap, showInvisibles } = useSettings();
    return useMemo(
        () => ({ dark, colors: code, fontSize, tabWidth, softWrap, showInvisibles }),
        [dark, code, fontSize, tabWidth, softWrap, showInvisibles],
    );
}
