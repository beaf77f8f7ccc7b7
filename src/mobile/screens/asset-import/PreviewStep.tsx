import { usePreventRemove } from '@react-navigation/native';
import type { ImportResult } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ConnectionNotice } from '../../components/sync/ConnectionNotice';
import { describeImportError } from '../../locales/import-text';
import { ImportReport } from './ImportReport';
import { PreviewNotices } from './PreviewNotices';
import { useStepHeader } from './useStepHeader';

interface PreviewStepProps {
  result: ImportResult;
  /** The number of assets that the import would create or update. */
  changeCount: number;
  importError: Error | null;
  onBack: () => void;
  onConfirm: () => void;
}

export function PreviewStep({
  result,
  changeCount,
  importError,
  onBack,
  onConfirm,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const header = useStepHeader('preview');
  // The header's and Android's back buttons return to the previous step.
  usePreventRemove(true, onBack);

  return (
    <Screen>
      <ScreenHeader {...header} />
      <ScrollBody>
        <ConnectionNotice message={t('assetImport.needsConnection')} />
        <PreviewNotices result={result} changeCount={changeCount} />
        <ImportReport result={result} />
      </ScrollBody>
      <ScreenFooter>
        {importError && (
          <ErrorNotice
            title={t('assetImport.interrupted.title')}
            message={`${describeImportError(t, importError)} ${t('assetImport.interrupted.message')}`}
          />
        )}
        {changeCount > 0 && !importError && (
          <AppText variant="caption" isCentred>
            {t('assetImport.preview.notSaved')}
          </AppText>
        )}
        {changeCount > 0 ? (
          <Button
            label={t('assetImport.preview.confirm', { count: changeCount })}
            onPress={onConfirm}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('assetImport.preview.backToColumns')}
            onPress={onBack}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
