import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export type TextFieldProps = InputProps & Omit<FieldProps, 'children'>;

export function TextField({ label, hint, error, ...input }: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input aria-label={label} invalid={!!error} {...input} />
    </Field>
  );
}
