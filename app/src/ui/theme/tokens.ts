import type { TextStyle } from 'react-native';

/** A colour with a meaning. Each tone has a strong colour and a tinted background. */
export type Tone = 'accent' | 'neutral' | 'warning' | 'danger' | 'position' | 'workout' | 'photo';

export type Theme = {
  isDark: boolean;
  colors: Record<Tone, string> & {
    background: string;
    surface: string;
    field: string;
    /** The selected segment, and controls that float over a map. */
    raised: string;
    divider: string;
    text: string;
    /** Text and icons on a tone's strong colour. */
    onTone: string;
    toast: string;
    onToast: string;
    scrim: string;
    mapGround: string;
    mapGrid: string;
  };
  /** Opaque, so that the contrast of a tone on its tint does not depend on what lies below. */
  tints: Record<Tone, string>;
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    background: '#F3F5F2',
    surface: '#FFFFFF',
    field: '#EDF0EC',
    raised: '#FFFFFF',
    divider: '#E5E9E5',
    text: '#101714',
    onTone: '#FFFFFF',
    toast: '#101714',
    onToast: '#FFFFFF',
    scrim: '#10171473',
    mapGround: '#EEF3FB',
    mapGrid: '#D3DEF0',
    neutral: '#59655F',
    accent: '#0A7355',
    warning: '#8F5400',
    danger: '#BC2828',
    position: '#1C59D6',
    workout: '#BE2059',
    photo: '#6A41E0',
  },
  tints: {
    neutral: '#E9EBEA',
    accent: '#DFEDE9',
    warning: '#FAECD4',
    danger: '#F9E3E3',
    position: '#E1E9FA',
    workout: '#FAE2EB',
    photo: '#ECE6FB',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#0B0F0D',
    surface: '#171D1A',
    field: '#222A26',
    raised: '#343E39',
    divider: '#262E2A',
    text: '#F1F5F2',
    onTone: '#06251A',
    toast: '#343E39',
    onToast: '#F1F5F2',
    scrim: '#000000A6',
    mapGround: '#131C24',
    mapGrid: '#243240',
    neutral: '#9BA8A1',
    accent: '#43D6A0',
    warning: '#F5B84B',
    danger: '#FF7B72',
    position: '#6EA8FF',
    workout: '#FF7AA8',
    photo: '#B197FC',
  },
  tints: {
    neutral: '#282F2C',
    accent: '#1D352B',
    warning: '#343120',
    danger: '#352925',
    position: '#222F38',
    workout: '#35292C',
    photo: '#2B2D37',
  },
};

export const spacing = { tiny: 4, small: 8, medium: 12, large: 16, xLarge: 24, xxLarge: 32 };

export const radius = { card: 20, button: 15, field: 12, tile: 11, sheet: 28, pill: 999 };

export const MIN_TARGET_SIZE = 44;

/** Excludes the bottom safe area. */
export const TAB_BAR_HEIGHT = 56;

export const PRESSED_OPACITY = 0.6;

export const FLOATING_SHADOW = '0 1px 4px rgba(16, 23, 20, 0.16)';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  title: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  figure: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  section: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 24, letterSpacing: -0.3 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  label: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  control: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;
