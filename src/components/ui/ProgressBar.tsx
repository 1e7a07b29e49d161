import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors, type ColorName } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** Spoken, not shown. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ value, label, color = 'accent' }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.round(100 * Math.min(1, Math.max(0, value || 0)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.line }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: radius.round } });
