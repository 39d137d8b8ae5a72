import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { useSettingsStore } from './settings';

export const FONT_FILES = { Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold };
export const FONTS = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
};
export const MAX_FONT_SCALE = 2;

export const GUTTER = 16;
export const CARD_GAP = 12;
export const CARD_RADIUS = 12;
export const CONTROL_RADIUS = 8;
export const TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 640;
export const ANIMATION_DURATION = 180;

const THEMES = {
  light: { colorScheme: 'light', colors: LIGHT_COLORS },
  dark: { colorScheme: 'dark', colors: DARK_COLORS },
};

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ children }) {
  const setting = useSettingsStore((settings) => settings.theme);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={THEMES[setting === 'system' ? deviceScheme : setting]}>
      {children}
    </ThemeContext>
  );
}

/** Returns `{ colorScheme, colors }`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Builds one style sheet per color scheme and returns a hook that selects the current one. */
export function createThemedStyles(buildStyles) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
