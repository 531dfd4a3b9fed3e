import { useColorScheme, useWindowDimensions } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from './tokens';

const LARGE_TEXT_FONT_SCALE = 1.3;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** True when the system text size is too large for side-by-side layouts. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_FONT_SCALE;
}
