import {
  getDistanceMetres,
  isAccuracyPoor,
  isFarFromAsset,
  type Asset,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetTile } from '../../components/assets/AssetTile';
import { DetailRow } from '../../components/DetailRow';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/ListRow';
import type { AssessmentEntry } from '../../database/assessments';
import { useEvent } from '../../hooks/account';
import { formatDistance } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';

export function AssessmentDetailsSection({
  asset,
  assessment,
}: {
  asset: Asset;
  assessment: AssessmentEntry;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const event = useEvent(assessment.eventId);
  const { damageLevel, hazards, lat, lng, accuracyMetres } = assessment;
  const hasPositionWarning =
    isAccuracyPoor(accuracyMetres) || isFarFromAsset(assessment, asset);

  return (
    <Section title={t('common.details')}>
      <ListCard>
        <DetailRow
          label={t('assessment.damageLevel')}
          value={t(`damageLevels.${damageLevel}.label`)}
        />
        {hazards.length === 0 && (
          <DetailRow
            label={t('assessment.hazards')}
            value={t('assessment.noHazards')}
          />
        )}
        {event && <DetailRow label={t('events.event')} value={event.name} />}
        <ListRow
          title={t('assessment.distanceFromAsset', {
            distance: formatDistance(getDistanceMetres(asset, assessment)),
          })}
          subtitle={
            accuracyMetres === null
              ? t('assessment.position.manual')
              : t('assessment.gpsAccuracy', {
                  distance: formatDistance(accuracyMetres),
                })
          }
          leading={
            <IconTile
              icon="crosshairs-gps"
              tone={hasPositionWarning ? 'yellow' : 'blue'}
            />
          }
          onPress={() =>
            navigation.navigate('AssetLocation', {
              assetId: asset.id,
              recordedPosition: { lat, lng },
            })
          }
        />
        <ListRow
          title={t('assessmentList.openAsset')}
          subtitle={asset.code}
          leading={<AssetTile asset={asset} />}
          onPress={() =>
            navigation.navigate(
              'AssetDetail',
              { assetId: asset.id },
              { pop: true },
            )
          }
        />
      </ListCard>
    </Section>
  );
}
