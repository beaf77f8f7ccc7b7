import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../config/theme';
import type { AssessmentEntry } from '../../database/assessments';
import { useTerritoryCalendar } from '../../hooks/account';
import { useUserName } from '../../hooks/local-queries';
import {
  capitaliseText,
  formatCost,
  formatTimestamp,
  joinDetails,
} from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Pill } from '../Pill';
import { RatingPill } from '../ratings/RatingPill';
import { getSyncFlags } from '../sync/sync-flags';
import { ListedRating, PastRating } from './ListedRating';

interface AssessmentProps {
  assessment: AssessmentEntry;
}

function AssessmentTile({
  assessment: { voidedAt, photos },
}: AssessmentProps): ReactNode {
  if (voidedAt !== null) {
    return <IconTile icon="clipboard-off-outline" />;
  }
  return photos[0] ? (
    <PhotoThumbnail photoId={photos[0].id} size={sizes.iconTile} />
  ) : (
    <IconTile icon="clipboard-text-outline" />
  );
}

function VoidSummary({ assessment }: AssessmentProps): ReactNode {
  const { t } = useTranslation();
  const name = useUserName(assessment.voidedBy);
  return (
    <>
      <Pill tone="grey" icon="cancel" label={t('voiding.voided')} />
      <PastRating rating={assessment.rating} />
      <AppText variant="caption" numberOfLines={3} style={styles.fullWidth}>
        {t('voiding.summary', { name, reason: assessment.voidReason })}
      </AppText>
    </>
  );
}

function FindingsSummary({
  assessment,
  hasAssetName,
}: AssessmentProps & { hasAssetName: boolean }): ReactNode {
  const { t } = useTranslation();
  const { rating, photos, estCost } = assessment;
  const details = joinDetails(
    photos.length > 0 && t('photos.count', { count: photos.length }),
    estCost !== null && formatCost(estCost),
  );
  return (
    <>
      {hasAssetName ? (
        <ListedRating assessment={assessment} />
      ) : (
        <RatingPill rating={rating} />
      )}
      {getSyncFlags(t, assessment).map(flag => (
        <Pill key={flag.label} {...flag} />
      ))}
      {details !== '' && <AppText variant="caption">{details}</AppText>}
    </>
  );
}

interface AssessmentRowProps extends AssessmentProps {
  /** The row's title in a list that covers several assets. */
  assetName?: string;
  hasChevron?: boolean;
}

export function AssessmentRow({
  assessment,
  assetName,
  hasChevron = true,
}: AssessmentRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const calendar = useTerritoryCalendar();
  const assessorName = useUserName(assessment.assessorId);
  const { id, assetId, type, damageLevel, capturedAt, voidedAt } = assessment;
  const time = formatTimestamp(t, capturedAt, calendar);
  const typeName = t(`assessment.types.${type}.short`);
  return (
    <ListRow
      title={
        assetName ??
        joinDetails(typeName, t(`damageLevels.${damageLevel}.summary`))
      }
      subtitle={
        assetName === undefined
          ? joinDetails(assessorName, time)
          : `${joinDetails(typeName, assessorName)}\n${capitaliseText(time)}`
      }
      leading={<AssessmentTile assessment={assessment} />}
      trailing={hasChevron ? undefined : false}
      onPress={() =>
        navigation.navigate('AssessmentDetail', { assetId, assessmentId: id })
      }
    >
      {voidedAt === null ? (
        <FindingsSummary
          assessment={assessment}
          hasAssetName={assetName !== undefined}
        />
      ) : (
        <VoidSummary assessment={assessment} />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
});
