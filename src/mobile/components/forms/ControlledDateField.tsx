import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { formatDate } from '../../locales/formatters';
import { useSheetState } from '../sheets/useSheetState';
import { CalendarSheet } from './CalendarSheet';
import { FormField } from './FormField';
import { SelectBox } from './SelectBox';
import { useControlledField, type ControlProps } from './useControlledField';

/** The form's value is a `CalendarDate`. */
export function ControlledDateField<Values extends FieldValues, Output>({
  label,
  ...controlProps
}: ControlProps<Values, Output> & { label: string }): ReactNode {
  const { value, onChange, error } = useControlledField(controlProps);
  const sheet = useSheetState();

  return (
    <FormField label={label} error={error}>
      <SelectBox
        label={label}
        value={formatDate(value)}
        icon="calendar-outline"
        isInvalid={error !== undefined}
        onPress={sheet.openSheet}
      />
      <CalendarSheet
        state={sheet}
        title={label}
        value={value}
        onChange={onChange}
      />
    </FormField>
  );
}
