import type { ReactNode } from 'react';
import { Column } from './Box';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  children: ReactNode;
}

/** A control with its label above, and its hint or error beneath. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Text color="clash" role="alert">
          {error}
        </Text>
      ) : (
        !!hint && <Text color="secondary">{hint}</Text>
      )}
    </Column>
  );
}
