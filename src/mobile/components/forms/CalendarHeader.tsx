import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

/** In column order. Sunday is 0. */
export const WEEKDAY_INDEXES = [1, 2, 3, 4, 5, 6, 0] as const;

/** The props that `Calendar` passes to a `customHeader`. `month` is an XDate. */
interface CalendarHeaderProps {
  month: { toString: (format: string) => string };
  addMonth: (monthCount: number) => void;
}

/** Replaces the library's header, whose arrows have no accessibility role or label. */
export function CalendarHeader({
  month,
  addMonth,
}: CalendarHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton
          variant="tinted"
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <AppText variant="section" isCentred style={styles.cell}>
          {month.toString('MMMM yyyy')}
        </AppText>
        <IconButton
          variant="tinted"
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </View>
      {/* Each day's own label names its weekday. */}
      <View aria-hidden style={styles.row}>
        {WEEKDAY_INDEXES.map(index => (
          <AppText
            key={index}
            variant="caption"
            allowFontScaling={false}
            isCentred
            style={styles.cell}
          >
            {dayjs().day(index).format('ddd')}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
});
