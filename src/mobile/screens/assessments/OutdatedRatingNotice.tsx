import type { Assessment, Asset } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { RATING_ICONS } from '../../config/icons';
import { RATING_TONES } from '../../config/theme';
import { useCurrentRating } from '../../hooks/assets';

/** Prevents an earlier or voided assessment's rating from being read as the asset's state today. */
export function OutdatedRatingNotice({
  asset,
  assessment,
}: {
  asset: Asset;
  assessment: Pick<Assessment, 'rating' | 'voidedAt'>;
}): ReactNode {
  const { t } = useTranslation();
  const { rating: currentRating, label } = useCurrentRating(asset);

  if (currentRating === assessment.rating && assessment.voidedAt === null) {
    return null;
  }
  return (
    <Notice
      tone={RATING_TONES[currentRating]}
      icon={RATING_ICONS[currentRating]}
      title={t('assessment.outdated.title', { rating: label })}
      message={t('assessment.outdated.message')}
    />
  );
}
