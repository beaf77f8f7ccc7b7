import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { CalendarSheet } from '../../components/forms/CalendarSheet';
import { TextField } from '../../components/forms/TextField';
import { useControlledField } from '../../components/forms/useControlledField';
import { IconButton } from '../../components/IconButton';
import { useSheetState } from '../../components/sheets/useSheetState';
import {
  formatDateInput,
  scheduleFormSchema,
  type ScheduleFormControl,
} from './schedule-form-schema';

/** Can also be typed, because the date can be up to 60 calendar pages away. */
export function NextDueField({
  control,
}: {
  control: ScheduleFormControl;
}): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheetState();
  const { value, onChange, error } = useControlledField({
    control,
    name: 'nextDue',
  });
  return (
    <>
      <TextField
        label={t('schedules.nextDue')}
        placeholder={t('calendar.dateFormat')}
        autoCorrect={false}
        // These are the numeric keyboards that have a slash.
        keyboardType={
          Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad'
        }
        value={value}
        onChangeText={onChange}
        error={error}
        trailing={
          <IconButton
            variant="plain"
            icon="calendar-outline"
            label={t('calendar.open')}
            onPress={sheet.openSheet}
          />
        }
      />
      <CalendarSheet
        state={sheet}
        title={t('schedules.nextDue')}
        value={scheduleFormSchema.shape.nextDue.safeParse(value).data}
        onChange={date => onChange(formatDateInput(date))}
      />
    </>
  );
}
