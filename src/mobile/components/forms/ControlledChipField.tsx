import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { WrappingRow } from '../layout/WrappingRow';
import type { Option } from '../sheets/OptionList';
import { FormField } from './FormField';
import { useControlledField, type ControlProps } from './useControlledField';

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
  const { value, onChange, error } = useControlledField(controlProps);
  const description = options.find(
    option => option.value === value,
  )?.description;
  return (
    <FormField label={label} error={error}>
      <WrappingRow role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={value === option.value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </WrappingRow>
      {description !== undefined && (
        <AppText variant="caption">{description}</AppText>
      )}
    </FormField>
  );
}
