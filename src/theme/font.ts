import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { Platform, StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';
import { TEXT_SCALE } from '@/platform/textScale';

export const FONT_FILES = {
  SpaceGrotesk_400Regular,
  SpaceGrotesk_600SemiBold,
  SpaceGrotesk_700Bold,
};

// A browser would set the scripts that Space Grotesk lacks in a serif face.
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export const fontFamily = {
  regular: `SpaceGrotesk_400Regular${FALLBACK}`,
  semiBold: `SpaceGrotesk_600SemiBold${FALLBACK}`,
  bold: `SpaceGrotesk_700Bold${FALLBACK}`,
};

// As in the systems' own apps, text that is large already grows less than the rest.
const DISPLAY_MAX_SCALE = 1.4;

const presetsAt =
  (scale: number) =>
  (weight: keyof typeof fontFamily, size: number, line: number, letterSpacing = 0): TextStyle => ({
    fontFamily: fontFamily[weight],
    fontSize: size * scale,
    lineHeight: line * scale,
    letterSpacing,
    fontVariant: ['tabular-nums'],
  });

const preset = presetsAt(TEXT_SCALE);
const display = presetsAt(Math.min(TEXT_SCALE, DISPLAY_MAX_SCALE));

const DISPLAY_FONTS = {
  ghost: display('bold', 52, 60, -2),
  hero: display('bold', 30, 36, -0.6),
  title: display('bold', 26, 32, -0.5),
  figure: display('bold', 22, 28, -0.4),
};

export const font = StyleSheet.create({
  ...DISPLAY_FONTS,
  heading: preset('semiBold', 18, 24, -0.2),
  row: preset('semiBold', 16, 22, -0.1),
  large: preset('regular', 16, 22),
  body: preset('regular', 14, 20),
  strong: preset('semiBold', 14, 20),
  caption: preset('regular', 12, 16),
  tag: preset('bold', 12, 16, 0.3),
  label: { ...preset('bold', 12, 16, 0.8), textTransform: 'uppercase' },
});

export type FontName = keyof typeof font;

export function maxScaleOf(name: FontName): number | undefined {
  return name in DISPLAY_FONTS ? DISPLAY_MAX_SCALE : undefined;
}

/** How much larger than its preset the user has text drawn. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * TEXT_SCALE;
}
