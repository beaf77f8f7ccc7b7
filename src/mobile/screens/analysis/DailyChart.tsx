import type { CalendarDate, DailyCount } from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { spacing, tones, type Tone } from '../../config/theme';
import { ChartCard, type ChartCardProps } from './ChartCard';
import { DayBar } from './DayBar';
import { SeriesOverview } from './SeriesOverview';

const MIN_COLUMN_WIDTH = 44;
const MAX_VISIBLE_DAY_COUNT = 7;

interface DailyChartProps extends ChartCardProps {
  series: DailyCount[];
  tone: Tone;
  /** Which end of a series that does not fit is shown first. */
  initialPage: 'first' | 'last';
  describeCount: (count: number) => string;
  onPressDate: (date: CalendarDate) => void;
}

/** Shows as many days as fit at the size of a touch target, and pages through the rest. */
export function DailyChart({
  title,
  caption,
  series,
  tone,
  initialPage,
  describeCount,
  onPressDate,
}: DailyChartProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const [requestedIndex, setRequestedIndex] = useState(
    initialPage === 'first' ? 0 : Infinity,
  );

  const columnCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  const dayCount = Math.min(columnCount, MAX_VISIBLE_DAY_COUNT);
  const maxFirstIndex = series.length - dayCount;
  const firstIndex = Math.max(Math.min(requestedIndex, maxFirstIndex), 0);
  const visibleDays = series.slice(firstIndex, firstIndex + dayCount);
  const maxCount = Math.max(...visibleDays.map(day => day.count));

  return (
    <ChartCard title={title} caption={caption}>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.bars}
      >
        {visibleDays.map(day => (
          <DayBar
            key={day.date}
            {...day}
            maxCount={maxCount}
            description={describeCount(day.count)}
            color={tones[tone].fill}
            onPress={() => onPressDate(day.date)}
          />
        ))}
      </View>
      {maxFirstIndex > 0 && (
        <View style={styles.pager}>
          <IconButton
            variant="tinted"
            icon="chevron-left"
            label={t('analysis.earlierDays', { title })}
            isDisabled={firstIndex === 0}
            onPress={() => setRequestedIndex(firstIndex - dayCount)}
          />
          <SeriesOverview
            series={series}
            tone={tone}
            visibleRange={{ firstIndex, days: visibleDays }}
            onSelectIndex={index =>
              setRequestedIndex(index - Math.floor(dayCount / 2))
            }
          />
          <IconButton
            variant="tinted"
            icon="chevron-right"
            label={t('analysis.laterDays', { title })}
            isDisabled={firstIndex === maxFirstIndex}
            onPress={() => setRequestedIndex(firstIndex + dayCount)}
          />
        </View>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  // Extends into the card's padding, so that six days fit on a screen 320 points wide.
  bars: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  pager: { flexDirection: 'row', gap: spacing.sm },
});
