import type { ImportResult } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

export function PreviewNotices({
  result: { unchangedCount, unknownCategories },
  changeCount,
}: {
  result: ImportResult;
  changeCount: number;
}): ReactNode {
  const { t } = useTranslation();
  if (changeCount === 0) {
    return unchangedCount > 0 ? (
      <Notice
        tone="blue"
        icon="check-circle-outline"
        title={t('assetImport.preview.upToDate.title')}
        message={t('assetImport.preview.upToDate.message')}
      />
    ) : (
      <Notice
        tone="red"
        icon="alert-circle-outline"
        title={t('assetImport.preview.allSkipped.title')}
        message={t('assetImport.preview.allSkipped.message')}
      />
    );
  }
  return (
    unknownCategories.length > 0 && (
      <Notice
        tone="yellow"
        icon="tag-off-outline"
        title={t('assetImport.unknownCategories.title')}
        message={t('assetImport.unknownCategories.message', {
          values: unknownCategories.join(', '),
        })}
      />
    )
  );
}
