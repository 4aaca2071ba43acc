import { useMemo } from 'react';
import { MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';
import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';
import { FONTS, TYPE_SCALE } from './typography';

/** @typedef {'primary' | 'muted' | 'success' | 'warning' | 'error' | 'info'} Tone Has a `…Tint` colour. */

export const PAGE_PADDING = 16;
export const CARD_RADIUS = 14;
export const CONTROL_RADIUS = 12;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 60;
/** The limit on the phone's text size for a label that cannot wrap. */
export const SINGLE_LINE_MAX_FONT_SCALE = 1.4;

const createTheme = (paperTheme, palette) => ({
    ...paperTheme,
    fonts: TYPE_SCALE,
    colors: {
        ...paperTheme.colors,
        ...palette,
        background: palette.page,
        onBackground: palette.text,
        surface: palette.card,
        onSurface: palette.text,
        surfaceVariant: palette.mutedTint,
        onSurfaceVariant: palette.muted,
        secondaryContainer: palette.primaryTint,
        onSecondaryContainer: palette.primary,
        surfaceDisabled: palette.hairline,
        onSurfaceDisabled: palette.muted,
        backdrop: 'rgba(0, 0, 0, 0.6)',
        outline: palette.fieldBorder,
        outlineVariant: palette.hairline,
        elevation: { ...paperTheme.colors.elevation, level3: palette.card },
    },
    navigation: {
        dark: paperTheme.dark,
        fonts: { ...FONTS, heavy: FONTS.bold },
        colors: {
            ...palette,
            background: palette.page,
            border: palette.hairline,
            notification: palette.error,
        },
    },
});

const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE);
const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE);

export const getTheme = colorScheme => (colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME);

export const useThemedStyles = createStyles => {
    const theme = useTheme();
    return useMemo(() => createStyles(theme), [createStyles, theme]);
};

/** @param {Tone} tone */
export const useTintStyle = tone => ({ backgroundColor: useTheme().colors[`${tone}Tint`] });
