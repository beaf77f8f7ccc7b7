import type { CalendarDate } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import { colors, fonts } from '../../config/theme';
import { useTerritoryCalendar } from '../../hooks/account';
import { Sheet, type SheetProps } from '../sheets/Sheet';
import { CalendarHeader, WEEKDAY_INDEXES } from './CalendarHeader';

const CALENDAR_THEME: CalendarProps['theme'] = {
  selectedDayBackgroundColor: colors.primary,
  todayTextColor: colors.primary,
  dayTextColor: colors.text,
  textDayFontFamily: fonts.medium,
  textDayFontWeight: 'normal',
};

interface CalendarSheetProps extends SheetProps {
  /** When undefined, the calendar opens on the territory's current month. */
  value: CalendarDate | undefined;
  onChange: (value: CalendarDate) => void;
}

export function CalendarSheet({
  state,
  title,
  value,
  onChange,
}: CalendarSheetProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useTerritoryCalendar();
  const marking = {
    selected: true,
    accessibilityLabel: t('calendar.selected'),
  };
  return (
    <Sheet state={state} title={title}>
      <Calendar
        current={value ?? today}
        markedDates={value === undefined ? {} : { [value]: marking }}
        firstDay={WEEKDAY_INDEXES[0]}
        hideExtraDays
        theme={CALENDAR_THEME}
        customHeader={CalendarHeader}
        onDayPress={day => state.closeAndRun(() => onChange(day.dateString))}
      />
    </Sheet>
  );
}
