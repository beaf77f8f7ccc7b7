import type { CalendarDate } from '@standfast/domain';
import type { ReactNode } from 'react';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import { colors, fonts } from '../../config/theme';
import { formatDate } from '../../locales/formatters';
import { Icon } from '../Icon';
import { Sheet } from '../sheets/Sheet';
import { useSheetState } from '../sheets/useSheetState';
import { FormField, type FormFieldProps } from './FormField';
import { SelectBox } from './SelectBox';

const MONDAY = 1;

const CALENDAR_THEME: CalendarProps['theme'] = {
  selectedDayBackgroundColor: colors.primary,
  todayTextColor: colors.primary,
  dayTextColor: colors.text,
  monthTextColor: colors.text,
  textSectionTitleColor: colors.textSecondary,
  textDayFontFamily: fonts.medium,
  textDayFontWeight: 'normal',
  textDayHeaderFontFamily: fonts.regular,
  textMonthFontFamily: fonts.semiBold,
  textMonthFontWeight: 'normal',
};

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
      <Sheet state={sheet} title={fieldProps.label}>
        <Calendar
          current={value}
          markedDates={{ [value]: { selected: true } }}
          firstDay={MONDAY}
          hideExtraDays
          theme={CALENDAR_THEME}
          renderArrow={direction => (
            <Icon
              name={`chevron-${direction}`}
              color={colors.primary}
              size="lg"
            />
          )}
          onDayPress={day => {
            onChange(day.dateString);
            sheet.closeSheet();
          }}
        />
      </Sheet>
    </FormField>
  );
}
