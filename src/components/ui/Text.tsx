import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { font, useColors, type ColorName, type FontName } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: FontName;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...rest
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      style={[font[variant], { color: colors[color], textAlign: align }, style]}
      {...rest}
    />
  );
}
