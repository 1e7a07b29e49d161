import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@/i18n';
import { size } from '@/theme';
import { Row } from './Box';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names the two buttons for a screen reader. */
  label: string;
  value: number;
  range: { min: number; max: number };
  unit?: string;
  onChange(value: number): void;
}

export function Stepper({ label, value, range, unit = '', onChange }: StepperProps): ReactNode {
  return (
    <Row gap="xs">
      <IconButton
        icon="remove"
        variant="tonal"
        label={t('common.decrease', { name: label })}
        disabled={value <= range.min}
        onPress={() => onChange(Math.max(range.min, value - 1))}
      />
      <Text variant="heading" align="center" aria-live="polite" style={styles.value}>
        {`${value}${unit}`}
      </Text>
      <IconButton
        icon="add"
        variant="tonal"
        label={t('common.increase', { name: label })}
        disabled={value >= range.max}
        onPress={() => onChange(Math.min(range.max, value + 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: size.target } });
