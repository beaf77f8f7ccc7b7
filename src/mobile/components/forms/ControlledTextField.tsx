import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';
import { useControlledField, type ControlProps } from './useControlledField';

export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlProps<Values, Output> & TextFieldProps): ReactNode {
  const { ref, value, onChange, error } = useControlledField({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      {...fieldProps}
      error={error ?? fieldProps.error}
    />
  );
}
