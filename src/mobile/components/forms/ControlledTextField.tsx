import type { ReactNode } from 'react';
import {
  Controller,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export interface ControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlProps<Values, Output> & TextFieldProps): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          {...fieldProps}
          error={fieldState.error?.message ?? fieldProps.error}
        />
      )}
    />
  );
}
