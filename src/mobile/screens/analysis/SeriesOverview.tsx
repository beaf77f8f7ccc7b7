import type { DailyCount } from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { colors, sizes, tones, type Tone } from '../../config/theme';
import { formatDate } from '../../locales/formatters';

const PLOT_HEIGHT = sizes.iconTile;

interface SeriesOverviewProps {
  series: DailyCount[];
  tone: Tone;
  /** The days that the chart above shows as bars. */
  visibleRange: { firstIndex: number; dayCount: number };
  onSelectIndex: (index: number) => void;
}

/** A step area in which each day is one unit wide. */
function buildAreaPath(series: DailyCount[], peakCount: number): string {
  const steps = series.map(
    ({ count }) => `V${PLOT_HEIGHT * (1 - count / Math.max(peakCount, 1))}h1`,
  );
  return `M0 ${PLOT_HEIGHT}${steps.join('')}V${PLOT_HEIGHT}Z`;
}

/** The shape of a whole series. A tap selects the day under it. */
export function SeriesOverview({
  series,
  tone,
  visibleRange,
  onSelectIndex,
}: SeriesOverviewProps): ReactNode {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const peakCount = Math.max(...series.map(day => day.count));
  const [start, end] = [series.at(0), series.at(-1)].map(
    day => day && formatDate(day.date),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('analysis.seriesSummary', {
        dayCount: series.length,
        start,
        end,
        peakCount,
      })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        onSelectIndex(
          Math.floor((series.length * nativeEvent.locationX) / width),
        )
      }
      style={styles.overview}
    >
      <View style={styles.plot}>
        <Svg
          width="100%"
          height={PLOT_HEIGHT}
          viewBox={`0 0 ${series.length} ${PLOT_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path
            d={buildAreaPath(series, peakCount)}
            fill={colors.iconSecondary}
            fillOpacity={0.6}
          />
          <Rect
            x={visibleRange.firstIndex}
            width={visibleRange.dayCount}
            height={PLOT_HEIGHT}
            fill={tones[tone].fill}
            fillOpacity={0.3}
          />
        </Svg>
      </View>
      <AppText variant="axis" color={colors.textSecondary} isCentred>
        {t('events.dateRange', { start, end })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touch target, which therefore must not be a child.
  overview: { flex: 1, pointerEvents: 'box-only' },
  plot: { borderBottomWidth: 1, borderBottomColor: colors.border },
});
