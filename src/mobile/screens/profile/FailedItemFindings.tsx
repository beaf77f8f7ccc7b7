import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { DetailRow } from '../../components/DetailRow';
import { Card } from '../../components/layout/Card';
import { ListCard } from '../../components/layout/ListCard';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { RatingBanner } from '../../components/ratings/RatingBanner';
import { SiteWarnings } from '../../components/ratings/SiteWarnings';
import type { AssessmentPayload } from '../../database/queue-item';
import { useTerritoryCalendar } from '../../hooks/account';
import { useAssessment } from '../../hooks/assessments';
import {
  capitaliseText,
  formatCoordinates,
  formatTimestamp,
} from '../../locales/formatters';

/** Shows an assessment whose own screen cannot open, because the replica lacks its asset. */
export function FailedItemFindings({
  payload,
}: {
  payload: AssessmentPayload;
}): ReactNode {
  const { t } = useTranslation();
  const calendar = useTerritoryCalendar();
  const photos = useAssessment(payload.assetId, payload.id).data?.photos ?? [];
  return (
    <>
      <RatingBanner
        rating={payload.rating}
        details={capitaliseText(
          formatTimestamp(t, payload.capturedAt, calendar),
        )}
      />
      <SiteWarnings
        rating={payload.rating}
        hazards={payload.hazards}
        restrictions={payload.restrictions}
      />
      {payload.note !== '' && (
        <Card>
          <AppText selectable>{payload.note}</AppText>
        </Card>
      )}
      {photos.length > 0 && (
        <PhotoGallery
          title={t('assets.unknown')}
          photos={photos}
          columnCount={3}
        />
      )}
      <ListCard>
        <DetailRow
          label={t('assessment.damageLevel')}
          value={t(`damageLevels.${payload.damageLevel}.label`)}
        />
        <DetailRow
          label={t('position.label')}
          value={formatCoordinates(payload)}
        />
      </ListCard>
    </>
  );
}
