import type { Theme as NavigationTheme } from '@react-navigation/native';
import type { TextStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

/** The logo's colours, which do not change with the colour scheme. */
export const BRAND_COLORS = { blue: '#005CE6', ink: '#0B1220', white: '#FFFFFF' };

const LIGHT_PALETTE = {
  background: '#F3F5F9',
  surface: '#FFFFFF',
  text: '#0B1220',
  textSecondary: '#4B5565',
  outline: '#0B1220',
  divider: '#D5DBE5',
  primary: '#005CE6',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3EDFF',
  success: '#34C759',
  onSuccess: '#0B1220',
  warning: '#FFB020',
  onWarning: '#0B1220',
  error: '#C81E14',
  onError: '#FFFFFF',
  errorContainer: '#FFECE9',
  cardShadow: '#005CE6',
  buttonShadow: '#0B1220',
  pressed: '#005CE624',
  backdrop: '#0B1220AD',
};

type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: '#0B1220',
  surface: '#151D2E',
  text: '#F3F5F9',
  textSecondary: '#A9B4C6',
  outline: '#8391A8',
  divider: '#2B364B',
  primary: '#6AA8FF',
  onPrimary: '#0B1220',
  primaryContainer: '#1B2F52',
  error: '#FF7A6E',
  onError: '#0B1220',
  errorContainer: '#3A1B1B',
  buttonShadow: '#005CE6',
  pressed: '#6AA8FF2E',
  backdrop: '#000000B8',
};

/** Each tone pairs a fill with a content colour that has a contrast of at least 4.5 on it. */
export const TONES = {
  surface: { fill: 'surface', content: 'text' },
  muted: { fill: 'divider', content: 'textSecondary' },
  inverse: { fill: 'text', content: 'background' },
  primary: { fill: 'primary', content: 'onPrimary' },
  info: { fill: 'primaryContainer', content: 'text' },
  success: { fill: 'success', content: 'onSuccess' },
  warning: { fill: 'warning', content: 'onWarning' },
  error: { fill: 'error', content: 'onError' },
  errorContainer: { fill: 'errorContainer', content: 'text' },
} as const satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { badge: 2, control: 4, card: 8 } as const;
export const BORDER_WIDTHS = { divider: 1, outline: 2, rule: 4 } as const;
export const TOUCH_TARGETS = { medium: 48, large: 56 } as const;
export const SHADOW_OFFSET = 4;
export const MOTION_DURATION_MS = 200;
/** Caps the system text size in headers, footers and the tab bar, which do not scroll. */
export const MAX_FIXED_TEXT_SCALE = 1.3;

export const FONT_FAMILIES = {
  regular: 'Archivo_400Regular',
  semiBold: 'Archivo_600SemiBold',
  extraBold: 'Archivo_800ExtraBold',
  mono: 'IBMPlexMono_600SemiBold',
} as const;

const { regular, semiBold, extraBold, mono } = FONT_FAMILIES;
const UPPERCASE = { fontFamily: extraBold, textTransform: 'uppercase' } as const;

export const TYPOGRAPHY = {
  wordmark: { ...UPPERCASE, fontSize: 46, lineHeight: 52 },
  display: { ...UPPERCASE, fontSize: 36, lineHeight: 40 },
  title: { ...UPPERCASE, fontSize: 28, lineHeight: 32 },
  headline: { fontFamily: extraBold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: extraBold, fontSize: 20, lineHeight: 25 },
  subheading: { fontFamily: extraBold, fontSize: 17, lineHeight: 22 },
  question: { fontFamily: semiBold, fontSize: 17, lineHeight: 23 },
  bodyLarge: { fontFamily: regular, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  button: { ...UPPERCASE, fontSize: 15, lineHeight: 20, letterSpacing: 0.8 },
  label: { ...UPPERCASE, fontSize: 13, lineHeight: 18, letterSpacing: 0.8 },
  badge: { ...UPPERCASE, fontSize: 12, lineHeight: 16, letterSpacing: 0.3 },
  chip: { fontFamily: extraBold, fontSize: 13, lineHeight: 18 },
  monoLarge: { fontFamily: mono, fontSize: 28, lineHeight: 36 },
  mono: { fontFamily: mono, fontSize: 16, lineHeight: 22 },
  monoSmall: { fontFamily: mono, fontSize: 14, lineHeight: 19 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export type AppTheme = MD3Theme & { colors: Palette };

function createTheme(base: MD3Theme, palette: Palette): AppTheme {
  const { background, surface, text, textSecondary, divider } = palette;
  const { primary, onPrimary, primaryContainer } = palette;
  return {
    ...base,
    roundness: 1,
    fonts: configureFonts({ config: { fontFamily: regular, fontWeight: 'normal' } }),
    colors: {
      ...palette,
      onPrimaryContainer: text,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: text,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: text,
      onErrorContainer: text,
      onBackground: text,
      onSurface: text,
      surfaceVariant: background,
      onSurfaceVariant: textSecondary,
      surfaceDisabled: divider,
      onSurfaceDisabled: textSecondary,
      outlineVariant: divider,
      inverseSurface: text,
      inverseOnSurface: background,
      inversePrimary: primaryContainer,
      shadow: palette.buttonShadow,
      scrim: palette.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE);

export function createNavigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: regular, fontWeight: 'normal' },
      medium: { fontFamily: semiBold, fontWeight: 'normal' },
      bold: { fontFamily: extraBold, fontWeight: 'normal' },
      heavy: { fontFamily: extraBold, fontWeight: 'normal' },
    },
  };
}

/** Returns the `boxShadow` value of the unblurred offset shadow. */
export function getHardShadow(color: string): string {
  return `${SHADOW_OFFSET}px ${SHADOW_OFFSET}px 0px ${color}`;
}
