import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { AppText } from '../AppText';
import type { Option } from '../selection/OptionList';
import { RadioChips } from '../selection/RadioChips';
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
      <RadioChips
        label={label}
        options={options}
        selectedValue={value}
        onSelect={onChange}
      />
      {description !== undefined && (
        <AppText variant="caption">{description}</AppText>
      )}
    </FormField>
  );
}
