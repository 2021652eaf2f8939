import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@lintel/theme';
import { useTheme, type Theme } from '@react-navigation/native';
import { useColorScheme } from 'react-native';
import { FONTS } from './typography';

export type ColorName = keyof Palette;

function createTheme(palette: Palette): Theme {
  const createFont = (fontFamily: string): Theme['fonts']['regular'] => ({
    fontFamily,
    fontWeight: 'normal',
  });
  return {
    dark: palette === DARK_PALETTE,
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.background,
      text: palette.text,
      border: palette.divider,
      notification: palette.danger,
    },
    fonts: {
      regular: createFont(FONTS.regular),
      medium: createFont(FONTS.medium),
      bold: createFont(FONTS.bold),
      heavy: createFont(FONTS.bold),
    },
  };
}

export const DARK_THEME = createTheme(DARK_PALETTE);
const LIGHT_THEME = createTheme(LIGHT_PALETTE);

export function usePalette(): Palette {
  return useTheme().dark ? DARK_PALETTE : LIGHT_PALETTE;
}

export function useDeviceTheme(): Theme {
  return useColorScheme() === 'light' ? LIGHT_THEME : DARK_THEME;
}
