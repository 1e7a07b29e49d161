import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/components/ui';

interface FormTextProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A `TextField` that a form holds the text and the error of. */
export function FormText<Values extends FieldValues, Output>(
  props: FormTextProps<Values, Output>,
): ReactNode {
  const { control, name, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      autoComplete="off"
      onChangeText={onChange}
      onBlur={onBlur}
      {...rest}
    />
  );
}
