import type { ReactNode } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';
import { Chip } from '../Chip';
import { WrappingRow } from '../layout/WrappingRow';
import type { Option } from '../sheets/OptionList';
import type { ControlProps } from './ControlledTextField';
import { FormField } from './FormField';

export interface ChoiceFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlProps<Values, Output> {
  label: string;
  options: Option<string>[];
}

/** A choice of one from a few options, all visible at once. */
export function ControlledChipField<Values extends FieldValues, Output>({
  label,
  options,
  ...controlProps
}: ChoiceFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      {...controlProps}
      render={({ field, fieldState }) => (
        <FormField label={label} error={fieldState.error?.message}>
          <WrappingRow role="radiogroup" aria-label={label}>
            {options.map(option => (
              <Chip
                key={option.value}
                role="radio"
                label={option.label}
                icon={option.icon}
                isSelected={field.value === option.value}
                onPress={() => field.onChange(option.value)}
              />
            ))}
          </WrappingRow>
        </FormField>
      )}
    />
  );
}
