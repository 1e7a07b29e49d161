import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  font,
  maxScaleOf,
  PALETTES,
  stylesFor,
  useScheme,
  type ColorName,
  type FontName,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: FontName;
  color?: ColorName;
  /** Left by default, so that a title in a right-to-left script lines up with its neighbours. */
  align?: keyof typeof ALIGNMENTS;
}

const ALIGNMENTS = stylesFor(
  { left: 'left', center: 'center', right: 'right' } as const,
  (textAlign) => ({ textAlign }),
);

const INKS = {
  dark: stylesFor(PALETTES.dark, (color) => ({ color })),
  light: stylesFor(PALETTES.light, (color) => ({ color })),
};

export function Text(props: TextProps): ReactNode {
  const { variant = 'body', color = 'text', align = 'left', style, ...rest } = props;
  const ink = INKS[useScheme()][color];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScaleOf(variant)}
      style={[font[variant], ink, ALIGNMENTS[align], style]}
      {...rest}
    />
  );
}
