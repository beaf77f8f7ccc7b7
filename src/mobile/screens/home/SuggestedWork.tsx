import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { NothingAssigned } from '../../components/tasks/NothingAssigned';
import { useAccount } from '../../contexts/AccountContext';
import {
  useAssetCount,
  useAssetPages,
  type AssetCriteria,
} from '../../hooks/assets';
import { AssetPreviewSection } from './AssetPreviewSection';

/** Suggests the nearest unassigned assets to an assessor who has none of their own left. */
export function SuggestedWork(): ReactNode {
  const { t } = useTranslation();
  const { user, selectedEvent: event } = useAccount();
  const criteria: AssetCriteria = {
    eventId: event?.id,
    ratings: ['unassessed'],
    isUnassigned: true,
  };
  const { data: assignedAssets } = useAssetPages(
    { assessorId: user.id },
    null,
    1,
  );
  const suggestionCount = useAssetCount(criteria);
  if (assignedAssets?.length !== 0) {
    return null;
  }
  if (event?.status !== 'active' || suggestionCount === 0) {
    return <NothingAssigned />;
  }
  return (
    <>
      <Notice
        tone="blue"
        icon="clipboard-check-outline"
        title={t('home.nothingAssigned.title')}
        message={t('home.nothingAssigned.suggestion')}
      />
      <AssetPreviewSection
        title={t('home.stillToAssess')}
        linkLabel={t('common.seeAll')}
        criteria={criteria}
      />
    </>
  );
}
