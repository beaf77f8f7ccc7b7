import {
  getDistanceMetres,
  isAccuracyPoor,
  isFarFromAsset,
  type Asset,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { AssetLoader } from '../../components/assets/AssetLoader';
import { DetailRow } from '../../components/DetailRow';
import { IconTile } from '../../components/IconTile';
import { Card } from '../../components/layout/Card';
import { ListCard } from '../../components/layout/ListCard';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { SyncingScrollBody } from '../../components/layout/SyncingScrollBody';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { RatingBanner } from '../../components/ratings/RatingBanner';
import { SiteWarnings } from '../../components/ratings/SiteWarnings';
import { getSyncFlags } from '../../components/sync-flags';
import type { AssessmentEntry } from '../../database/assessments';
import { useEvent, useTerritoryCalendar } from '../../hooks/account';
import { useAssessment } from '../../hooks/assessments';
import { useUserName } from '../../hooks/local-queries';
import {
  formatDistance,
  formatTimestamp,
  joinDetails,
} from '../../locales/formatters';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { OutdatedRatingNotice } from './OutdatedRatingNotice';

function AssessmentDetail({
  asset,
  assessment,
}: {
  asset: Asset;
  assessment: AssessmentEntry;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const calendar = useTerritoryCalendar();
  const event = useEvent(assessment.eventId);
  const assessorName = useUserName(assessment.assessorId);
  const { photos, note, lat, lng, accuracyMetres } = assessment;
  const isPositionDoubtful =
    isAccuracyPoor(accuracyMetres) || isFarFromAsset(assessment, asset);

  return (
    <Screen>
      <ScreenHeader
        title={t(`assessment.types.${assessment.type}.label`)}
        subtitle={asset.name}
      />
      <SyncingScrollBody>
        <OutdatedRatingNotice asset={asset} rating={assessment.rating} />
        <RatingBanner
          rating={assessment.rating}
          details={joinDetails(
            assessorName,
            formatTimestamp(t, assessment.capturedAt, calendar),
          )}
        />
        <SiteWarnings
          hazards={assessment.hazards}
          restrictions={assessment.restrictions}
        />
        {getSyncFlags(t, assessment).map(({ label, explanation, ...style }) => (
          <Notice key={label} {...style} title={label} message={explanation} />
        ))}
        {note !== '' && (
          <Section title={t('assessment.note')}>
            <Card>
              <AppText selectable>{note}</AppText>
            </Card>
          </Section>
        )}
        {photos.length > 0 && (
          <Section title={t('photos.title')}>
            <PhotoGallery title={asset.name} photos={photos} columnCount={3} />
          </Section>
        )}
        <Section title={t('common.details')}>
          <ListCard>
            <DetailRow
              label={t('assessment.damageLevel')}
              value={t(`damageLevels.${assessment.damageLevel}.label`)}
            />
            {assessment.hazards.length === 0 && (
              <DetailRow
                label={t('assessment.hazards')}
                value={t('assessment.noHazards')}
              />
            )}
            {event && (
              <DetailRow label={t('events.event')} value={event.name} />
            )}
            <ListRow
              title={t('assessment.distanceFromAsset', {
                distance: formatDistance(getDistanceMetres(asset, assessment)),
              })}
              subtitle={
                accuracyMetres === null
                  ? t('assessment.position.byHand')
                  : t('assessment.gpsAccuracy', {
                      distance: formatDistance(accuracyMetres),
                    })
              }
              leading={
                <IconTile
                  icon="crosshairs-gps"
                  tone={isPositionDoubtful ? 'yellow' : 'blue'}
                />
              }
              onPress={() =>
                navigation.navigate('AssetLocation', {
                  assetId: asset.id,
                  recordedPosition: { lat, lng },
                })
              }
            />
          </ListCard>
        </Section>
      </SyncingScrollBody>
    </Screen>
  );
}

export function AssessmentDetailScreen({
  route,
}: ScreenProps<'AssessmentDetail'>): ReactNode {
  const { t } = useTranslation();
  const { assetId, assessmentId } = route.params;
  const assessmentQuery = useAssessment(assetId, assessmentId);
  return (
    <RecordLoader title={t('assessment.title')} query={assessmentQuery}>
      {assessment => (
        <AssetLoader assetId={assetId}>
          {asset => <AssessmentDetail asset={asset} assessment={assessment} />}
        </AssetLoader>
      )}
    </RecordLoader>
  );
}
