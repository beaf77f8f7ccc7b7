import { isTaskOpen, type Asset } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { AssetStatusBanner } from '../../components/assets/AssetStatusBanner';
import { FormField } from '../../components/forms/FormField';
import { Notice } from '../../components/Notice';
import { SiteWarnings } from '../../components/ratings/SiteWarnings';
import { useCurrentRating } from '../../hooks/assets';
import { useAssessmentTasks } from '../../hooks/recommendations';
import type { VoidPreview } from '../../services/assessments/void-assessment';

export function VoidConsequences({
  asset,
  assessmentId,
  preview: { nextAsset, isSafer, removedHazards },
}: {
  asset: Asset;
  assessmentId: string;
  preview: VoidPreview;
}): ReactNode {
  const { t } = useTranslation();
  const { label } = useCurrentRating(asset);
  const { data: tasks = [] } = useAssessmentTasks(assessmentId);
  const openTaskCodes = tasks.filter(isTaskOpen).map(task => task.code);
  return (
    <>
      {isSafer && (
        <Notice
          tone="red"
          icon="alert-outline"
          title={t('voiding.safer.title')}
          message={t('voiding.safer.message', { rating: label })}
        />
      )}
      <FormField label={t('voiding.after')}>
        <AssetStatusBanner asset={nextAsset} />
        {nextAsset.latestRating === asset.latestRating && (
          <AppText variant="caption">{t('voiding.unchanged')}</AppText>
        )}
      </FormField>
      {removedHazards.length > 0 && (
        <FormField label={t('voiding.removedHazards')}>
          <SiteWarnings hazards={removedHazards} restrictions="" />
        </FormField>
      )}
      {openTaskCodes.length > 0 && (
        <Notice
          tone="blue"
          icon="clipboard-check-outline"
          title={t('voiding.openTasks.title', { count: openTaskCodes.length })}
          message={t('voiding.openTasks.message', {
            codes: openTaskCodes.sort().join(', '),
          })}
        />
      )}
    </>
  );
}
