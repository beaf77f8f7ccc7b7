import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/ListRow';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { Pill } from '../../components/Pill';
import { QueryView } from '../../components/QueryView';
import { RatingPill } from '../../components/ratings/RatingPill';
import { getSyncFlags } from '../../components/sync-flags';
import { sizes } from '../../config/theme';
import type { AssessmentEntry } from '../../database/assessments';
import { useTerritoryCalendar } from '../../hooks/account';
import { useAssetAssessments } from '../../hooks/assessments';
import { useUserName } from '../../hooks/local-queries';
import { formatTimestamp, joinDetails } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';

function AssessmentRow({
  assessment,
}: {
  assessment: AssessmentEntry;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const calendar = useTerritoryCalendar();
  const assessorName = useUserName(assessment.assessorId);
  const { id, assetId, type, damageLevel, photos } = assessment;
  return (
    <ListRow
      title={joinDetails(
        t(`assessment.types.${type}.short`),
        t(`damageLevels.${damageLevel}.summary`),
      )}
      subtitle={joinDetails(
        assessorName,
        formatTimestamp(t, assessment.capturedAt, calendar),
      )}
      leading={
        photos[0] ? (
          <PhotoThumbnail photoId={photos[0].id} size={sizes.iconTile} />
        ) : (
          <IconTile icon="clipboard-text-outline" />
        )
      }
      onPress={() =>
        navigation.navigate('AssessmentDetail', { assetId, assessmentId: id })
      }
    >
      <RatingPill rating={assessment.rating} />
      {getSyncFlags(t, assessment).map(flag => (
        <Pill key={flag.label} {...flag} />
      ))}
      {photos.length > 0 && (
        <AppText variant="caption">
          {t('photos.count', { count: photos.length })}
        </AppText>
      )}
    </ListRow>
  );
}

export function AssessmentHistory({ assetId }: { assetId: string }): ReactNode {
  const { t } = useTranslation();
  const assessmentsQuery = useAssetAssessments(assetId);
  return (
    <Section title={t('assets.assessments')}>
      <QueryView query={assessmentsQuery}>
        {assessments => (
          <ListCard>
            {assessments.map(assessment => (
              <AssessmentRow key={assessment.id} assessment={assessment} />
            ))}
            {assessments.length === 0 && (
              <ListRow
                title={t('assets.noAssessments.title')}
                subtitle={t('assets.noAssessments.message')}
                leading={<IconTile icon="clipboard-text-outline" />}
              />
            )}
          </ListCard>
        )}
      </QueryView>
    </Section>
  );
}
