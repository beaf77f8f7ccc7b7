import {
  DISPLAY_RATINGS,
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

/** A stacked bar of asset counts, with a legend that gives screen readers the same actions. */
export function RatingDistribution({
  counts,
  onPressRating,
}: RatingDistributionProps): ReactNode {
  const { t } = useTranslation();
  const shownRatings = DISPLAY_RATINGS.filter(rating => counts[rating] > 0);
  return (
    <View>
      <View aria-hidden style={styles.bar}>
        {shownRatings.length === 0 && <View style={styles.emptyBar} />}
        {shownRatings.map((rating, index) => (
          <Touchable
            key={rating}
            tabIndex={-1}
            onPress={() => onPressRating(rating)}
            style={[styles.segment, { flexGrow: counts[rating] }]}
          >
            <View
              style={[
                styles.fill,
                index === 0 && styles.firstFill,
                index === shownRatings.length - 1 && styles.lastFill,
                { backgroundColor: RATING_CHART_COLORS[rating] },
              ]}
            />
          </Touchable>
        ))}
      </View>
      <View style={styles.legend}>
        {DISPLAY_RATINGS.map(rating => (
          <Touchable
            key={rating}
            onPress={() => onPressRating(rating)}
            style={styles.legendItem}
          >
            <View style={styles.legendCount}>
              <View
                style={[
                  styles.dot,
                  { backgroundColor: RATING_CHART_COLORS[rating] },
                ]}
              />
              <AppText variant="label">{formatCount(counts[rating])}</AppText>
            </View>
            <AppText variant="caption">{t(`ratings.${rating}.short`)}</AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the top padding that enlarges each segment's touch target.
  bar: { flexDirection: 'row', gap: spacing.xxs, marginTop: -spacing.md },
  emptyBar: {
    flex: 1,
    height: spacing.md,
    marginTop: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.skeleton,
  },
  // One unsafe asset among thousands must still be visible.
  segment: { minWidth: spacing.xs, paddingTop: spacing.md },
  fill: { height: spacing.md },
  firstFill: {
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
  },
  lastFill: {
    borderTopRightRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  legendItem: { minHeight: sizes.touchTarget, justifyContent: 'flex-end' },
  legendCount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full },
});
