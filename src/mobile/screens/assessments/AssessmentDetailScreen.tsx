import type { Asset } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { SyncingScrollBody } from '../../components/layout/SyncingScrollBody';
import { Notice } from '../../components/Notice';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { RatingBanner } from '../../components/ratings/RatingBanner';
import { SiteWarnings } from '../../components/ratings/SiteWarnings';
import { MenuButton } from '../../components/sheets/MenuButton';
import { getSyncFlags } from '../../components/sync/sync-flags';
import type { AssessmentEntry } from '../../database/assessments';
import { useTerritoryCalendar } from '../../hooks/account';
import { useUserName } from '../../hooks/local-queries';
import { formatTimestamp, joinDetails } from '../../locales/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { AssessmentDetailsSection } from './AssessmentDetailsSection';
import { AssessmentLoader } from './AssessmentLoader';
import { ElementFindingsSection } from './ElementFindingsSection';
import { OutdatedRatingNotice } from './OutdatedRatingNotice';
import { RepairsSection } from './RepairsSection';
import { useVoidMenuItem } from './useVoidMenuItem';
import { VoidedBanner } from './VoidedBanner';

function AssessmentBanner({
  assessment,
}: {
  assessment: AssessmentEntry;
}): ReactNode {
  const { t } = useTranslation();
  const calendar = useTerritoryCalendar();
  const { rating, assessorId, capturedAt, voidedAt, voidedBy, voidReason } =
    assessment;
  const details = joinDetails(
    useUserName(assessorId),
    formatTimestamp(t, capturedAt, calendar),
  );

  if (voidedAt === null) {
    return <RatingBanner rating={rating} details={details} />;
  }
  return (
    <>
      <VoidedBanner
        voidedAt={voidedAt}
        voidedBy={voidedBy}
        voidReason={voidReason}
      />
      <Notice
        tone="grey"
        icon="clipboard-off-outline"
        title={t('voiding.wasRated', { rating: t(`ratings.${rating}.label`) })}
        message={details}
      />
    </>
  );
}

function AssessmentDetail({
  asset,
  assessment,
}: {
  asset: Asset;
  assessment: AssessmentEntry;
}): ReactNode {
  const { t } = useTranslation();
  const voidMenuItem = useVoidMenuItem(assessment);
  const { type, hazards, restrictions, note } = assessment;
  const title = t(`assessment.types.${type}.label`);
  const generalPhotos = assessment.photos.filter(
    photo => photo.element === null,
  );

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={asset.name}
        trailing={
          voidMenuItem && <MenuButton title={title} items={[voidMenuItem]} />
        }
      />
      <SyncingScrollBody>
        <OutdatedRatingNotice asset={asset} assessment={assessment} />
        <AssessmentBanner assessment={assessment} />
        <SiteWarnings
          rating={assessment.rating}
          hazards={hazards}
          restrictions={restrictions}
        />
        {getSyncFlags(t, assessment).map(({ label, explanation, ...style }) => (
          <Notice key={label} {...style} title={label} message={explanation} />
        ))}
        <RepairsSection assessment={assessment} />
        {note !== '' && (
          <Section title={t('assessment.note')}>
            <Card>
              <AppText selectable>{note}</AppText>
            </Card>
          </Section>
        )}
        {type === 'detailed' && (
          <ElementFindingsSection
            assessment={assessment}
            assetName={asset.name}
          />
        )}
        {generalPhotos.length > 0 && (
          <Section title={t('photos.title')}>
            <PhotoGallery
              title={asset.name}
              photos={generalPhotos}
              columnCount={3}
            />
          </Section>
        )}
        <AssessmentDetailsSection asset={asset} assessment={assessment} />
      </SyncingScrollBody>
    </Screen>
  );
}

export function AssessmentDetailScreen({
  route,
}: ScreenProps<'AssessmentDetail'>): ReactNode {
  return (
    <AssessmentLoader {...route.params}>
      {(assessment, asset) => (
        <AssessmentDetail asset={asset} assessment={assessment} />
      )}
    </AssessmentLoader>
  );
}
