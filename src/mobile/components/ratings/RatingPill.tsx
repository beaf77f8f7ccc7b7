import type { DisplayRating } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RATING_ICONS } from '../../config/icons';
import { RATING_TONES } from '../../config/theme';
import { Pill } from '../Pill';

interface RatingPillProps {
  rating: DisplayRating;
  /** Defaults to the rating's label. */
  label?: string;
}

export function RatingPill({ rating, label }: RatingPillProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Pill
      label={label ?? t(`ratings.${rating}.label`)}
      icon={RATING_ICONS[rating]}
      tone={RATING_TONES[rating]}
    />
  );
}
