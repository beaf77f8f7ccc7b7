import type { CalendarDate } from '@standfast/domain';
import type { ReactNode } from 'react';
import { formatDate } from '../../locales/formatters';
import { useSheetState } from '../sheets/useSheetState';
import { CalendarSheet } from './CalendarSheet';
import { FormField, type FormFieldProps } from './FormField';
import { SelectBox } from './SelectBox';

interface DateFieldProps extends FormFieldProps {
  value: CalendarDate;
  onChange: (value: CalendarDate) => void;
}

export function DateField({
  value,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const sheet = useSheetState();
  return (
    <FormField {...fieldProps}>
      <SelectBox
        label={fieldProps.label}
        value={formatDate(value)}
        icon="calendar-outline"
        onPress={sheet.openSheet}
      />
      <CalendarSheet
        state={sheet}
        title={fieldProps.label}
        value={value}
        onChange={onChange}
      />
    </FormField>
  );
}
