import type { DailyCount } from '@standfast/domain';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing, typography } from '../../config/theme';
import { formatCount, formatDayAndMonth } from '../../locales/formatters';

const MAX_BAR_HEIGHT = 88;
const MAX_BAR_WIDTH = 64;

interface DayBarProps extends DailyCount {
  /** The count that fills the chart's height. */
  maxCount: number;
  /** `count` in words, for screen readers. */
  description: string;
  color: string;
  onPress: () => void;
}

export function DayBar({
  date,
  count,
  maxCount,
  description,
  color,
  onPress,
}: DayBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('analysis.barLabel', {
        label: dayjs(date).format('dddd D MMMM'),
        value: description,
      })}
      onPress={onPress}
      style={styles.column}
    >
      <View style={styles.plot}>
        <AppText
          variant="badge"
          color={count === 0 ? colors.textSecondary : colors.text}
          isCentred
        >
          {formatCount(count)}
        </AppText>
        <View
          style={[
            styles.bar,
            count > 0 && {
              height: (MAX_BAR_HEIGHT * count) / maxCount,
              backgroundColor: color,
            },
          ]}
        />
      </View>
      <AppText variant="axis" isCentred>
        {dayjs(date).format('ddd')}
      </AppText>
      <AppText variant="axis" color={colors.textSecondary} isCentred>
        {formatDayAndMonth(date)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  plot: {
    flexGrow: 1,
    minHeight: MAX_BAR_HEIGHT + typography.badge.lineHeight + spacing.xxs,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    marginBottom: spacing.xs,
  },
  bar: {
    width: '76%',
    maxWidth: MAX_BAR_WIDTH,
    minHeight: spacing.xxs,
    borderTopLeftRadius: radii.sm,
    borderTopRightRadius: radii.sm,
    backgroundColor: colors.border,
  },
});
