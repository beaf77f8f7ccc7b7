import type { DisplayRating } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RATING_ICONS } from '../../config/icons';
import { radii, RATING_TONES, spacing, tones } from '../../config/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface RatingBannerProps {
  rating: DisplayRating;
  /** Defaults to the rating's label. */
  title?: string;
  details: string;
}

export function RatingBanner({
  rating,
  title,
  details,
}: RatingBannerProps): ReactNode {
  const { t } = useTranslation();
  const { solid, onSolid } = tones[RATING_TONES[rating]];
  return (
    <View style={[styles.banner, { backgroundColor: solid }]}>
      <Icon name={RATING_ICONS[rating]} color={onSolid} size="xl" />
      <View style={styles.text}>
        <AppText role="heading" variant="title" color={onSolid}>
          {title ?? t(`ratings.${rating}.label`)}
        </AppText>
        <AppText variant="caption" color={onSolid}>
          {details}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.md,
  },
  text: { flex: 1 },
});
