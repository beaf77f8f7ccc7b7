import type { Asset } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTerritoryCalendar } from '../../hooks/account';
import { useAssetAssessments } from '../../hooks/assessments';
import { useCurrentRating } from '../../hooks/assets';
import { useUserName } from '../../hooks/local-queries';
import { formatTimestamp, joinDetails } from '../../locales/formatters';
import { RatingBanner } from '../ratings/RatingBanner';

export function AssetStatusBanner({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const calendar = useTerritoryCalendar();
  const { label, isOutdated } = useCurrentRating(asset);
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
  // A green asset can have restrictions: those that had not synced to its assessor's phone.
  const advice =
    latestRating === 'green' && asset.restrictions !== ''
      ? t('assets.earlierRestrictions')
      : t(`ratings.${latestRating}.advice`);
  return (
    <RatingBanner
      rating={latestRating}
      details={`${advice}\n${joinDetails(assessorName, time)}`}
    />
  );
}
