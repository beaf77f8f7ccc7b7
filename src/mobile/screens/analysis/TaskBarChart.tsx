import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { radii, sizes, spacing, tones, type Tone } from '../../config/theme';
import type { TaskFilter } from '../../database/task-filter';
import { formatCount } from '../../locales/formatters';
import { ChartCard } from './ChartCard';

/** Leaves room for the count after the longest bar. */
const MAX_BAR_PERCENT = 80;

export interface TaskBar {
  label: string;
  count: number;
  tone: Tone;
  /** Matches the tasks that the bar counts. */
  filter: TaskFilter;
}

interface TaskBarChartProps {
  title: string;
  /** A bar with a count of 0 is omitted. */
  bars: TaskBar[];
  emptyCaption: string;
  onPressBar: (filter: TaskFilter) => void;
}

export function TaskBarChart({
  title,
  bars,
  emptyCaption,
  onPressBar,
}: TaskBarChartProps): ReactNode {
  const { t } = useTranslation();
  const shownBars = bars.filter(bar => bar.count > 0);
  const totalCount = bars.reduce((sum, bar) => sum + bar.count, 0);
  const maxCount = Math.max(...bars.map(bar => bar.count));

  if (totalCount === 0) {
    return <ChartCard title={title} caption={emptyCaption} />;
  }
  return (
    <ChartCard
      title={title}
      caption={t('analysis.taskCount', { count: totalCount })}
    >
      <View style={styles.rows}>
        {shownBars.map(({ label, count, tone, filter }) => (
          <Touchable
            key={JSON.stringify(filter)}
            aria-label={t('analysis.barLabel', {
              label,
              value: t('analysis.taskCount', { count }),
            })}
            onPress={() => onPressBar(filter)}
            style={styles.row}
          >
            <AppText variant="caption" style={styles.label}>
              {label}
            </AppText>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(MAX_BAR_PERCENT * count) / maxCount}%`,
                    backgroundColor: tones[tone].fill,
                  },
                ]}
              />
              <AppText variant="link">{formatCount(count)}</AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -spacing.sm },
  row: {
    minHeight: sizes.iconTile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
  track: {
    flex: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  bar: {
    height: spacing.lg + spacing.xs,
    minWidth: spacing.xs,
    flexShrink: 1,
    borderRadius: radii.sm,
  },
});
