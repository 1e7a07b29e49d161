import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Row } from './Box';
import { Pill } from './Pill';

export interface Option<T> {
  value: T;
  label: string;
  /** What a screen reader says, where the label alone is too short. */
  spoken?: string;
}

export interface ChoiceProps<T> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange(value: T): void;
}

/** One of a few, as a row of pills. */
export function Choice<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Pill
          key={option.label}
          role="radio"
          label={option.label}
          aria-label={option.spoken}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ group: { maxWidth: '100%', columnGap: space.sm } });
