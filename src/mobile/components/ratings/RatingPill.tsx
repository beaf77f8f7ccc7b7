import type { DisplayRating } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RATING_ICONS } from '../../config/icons';
import { RATING_TONES } from '../../config/theme';
import { Pill } from '../Pill';

export function RatingPill({ rating }: { rating: DisplayRating }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`ratings.${rating}.label`)}
      icon={RATING_ICONS[rating]}
      tone={RATING_TONES[rating]}
    />
  );
}
