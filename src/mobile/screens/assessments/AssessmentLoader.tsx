import type { Asset } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetLoader } from '../../components/assets/AssetLoader';
import { RecordLoader } from '../../components/layout/RecordLoader';
import type { AssessmentEntry } from '../../database/assessments';
import { useAssessment } from '../../hooks/assessments';

export function AssessmentLoader({
  assetId,
  assessmentId,
  children,
}: {
  assetId: string;
  assessmentId: string;
  children: (assessment: AssessmentEntry, asset: Asset) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const assessmentQuery = useAssessment(assetId, assessmentId);
  return (
    <RecordLoader title={t('assessment.title')} query={assessmentQuery}>
      {assessment => (
        <AssetLoader assetId={assetId}>
          {asset => children(assessment, asset)}
        </AssetLoader>
      )}
    </RecordLoader>
  );
}
