import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, useColors } from '@/theme';
import { Column, type BoxProps } from './Box';

export function Card({ style, ...rest }: BoxProps): ReactNode {
  const { panel, line } = useColors();
  return (
    <Column
      padX="lg"
      padY="md"
      style={[styles.card, { backgroundColor: panel, borderColor: line }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
});
