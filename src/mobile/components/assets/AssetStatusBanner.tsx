import type { Asset } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTerritoryCalendar } from '../../hooks/account';
import { useAssetAssessments } from '../../hooks/assessments';
import { useCurrentRating } from '../../hooks/assets';
import { useUserName } from '../../hooks/local-queries';
import {
  capitaliseText,
  formatTimestamp,
  joinDetails,
} from '../../locales/formatters';
import { RatingBanner } from '../ratings/RatingBanner';

export function AssetStatusBanner({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const calendar = useTerritoryCalendar();
  const { rating, label, isOutdated } = useCurrentRating(asset);
  const { latestRating, ratedAt } = asset;
  const source = useAssetAssessments(asset.id).data?.find(
    assessment =>
      assessment.voidedAt === null &&
      assessment.capturedAt === ratedAt &&
      assessment.rating === latestRating,
  );
  const assessorName = useUserName(source?.assessorId ?? null);

  if (latestRating === null || ratedAt === null) {
    return (
      <RatingBanner
        rating="unassessed"
        details={t('ratings.unassessed.advice')}
      />
    );
  }
  const time = formatTimestamp(t, ratedAt, calendar);
  if (isOutdated) {
    return (
      <RatingBanner
        rating="unassessed"
        title={label}
        details={t('assets.lastRatedSafe', { time })}
      />
    );
  }
  const advice =
    rating === latestRating
      ? t(`ratings.${rating}.advice`)
      : t('assets.ratedWithoutRestrictions');
  return (
    <RatingBanner
      rating={rating}
      title={label}
      details={`${advice}\n${capitaliseText(joinDetails(assessorName, time))}`}
    />
  );
}
