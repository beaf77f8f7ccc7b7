import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import {
  colors,
  radii,
  sizes,
  spacing,
  tones,
  type Tone,
} from '../../config/theme';
import type { TaskFilter } from '../../database/task-filter';
import { formatCount } from '../../locales/formatters';
import { ChartCard } from './ChartCard';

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
            <View style={styles.labelRow}>
              <AppText variant="chip" style={styles.label}>
                {label}
              </AppText>
              <AppText variant="label">{formatCount(count)}</AppText>
              <Icon
                name="chevron-right"
                color={colors.iconSecondary}
                size="sm"
              />
            </View>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(100 * count) / maxCount}%`,
                    backgroundColor: tones[tone].fill,
                  },
                ]}
              />
            </View>
          </Touchable>
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -spacing.xs },
  row: {
    minHeight: sizes.iconTile,
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
  track: { borderRadius: radii.sm, backgroundColor: tones.grey.tint },
  bar: {
    height: spacing.sm + spacing.xxs,
    minWidth: spacing.sm,
    borderRadius: radii.sm,
  },
});
