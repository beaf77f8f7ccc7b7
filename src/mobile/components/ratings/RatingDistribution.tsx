import {
  DISPLAY_RATINGS,
  sumRatingCounts,
  type DisplayRating,
  type RatingCounts,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  colors,
  radii,
  RATING_CHART_COLORS,
  sizes,
  spacing,
} from '../../config/theme';
import { formatCount } from '../../locales/formatters';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const DOT_SIZE = 9;

interface RatingDistributionProps {
  counts: RatingCounts;
  onPressRating: (rating: DisplayRating) => void;
}

/** A stacked bar of asset counts, with a legend. */
export function RatingDistribution({
  counts,
  onPressRating,
}: RatingDistributionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <View
        aria-hidden
        style={[styles.bar, sumRatingCounts(counts) === 0 && styles.emptyBar]}
      >
        {DISPLAY_RATINGS.filter(rating => counts[rating] > 0).map(rating => (
          <View
            key={rating}
            style={[
              styles.segment,
              {
                flexGrow: counts[rating],
                backgroundColor: RATING_CHART_COLORS[rating],
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {DISPLAY_RATINGS.map(rating => (
          <Touchable
            key={rating}
            onPress={() => onPressRating(rating)}
            style={styles.legendItem}
          >
            <AppText variant="label">{formatCount(counts[rating])}</AppText>
            <View style={styles.legendLabel}>
              <View
                style={[
                  styles.dot,
                  { backgroundColor: RATING_CHART_COLORS[rating] },
                ]}
              />
              <AppText variant="caption">
                {t(`ratings.${rating}.short`)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: spacing.md,
    flexDirection: 'row',
    gap: spacing.xxs,
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  emptyBar: { backgroundColor: colors.skeleton },
  // One unsafe asset among thousands must still be visible.
  segment: { minWidth: spacing.xs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  legendItem: { minHeight: sizes.touchTarget, justifyContent: 'flex-end' },
  legendLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full },
});
