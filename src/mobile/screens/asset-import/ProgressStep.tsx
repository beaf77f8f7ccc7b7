import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TitleRow } from '../../components/layout/TitleRow';
import { ProgressBar } from '../../components/ProgressBar';
import { colors } from '../../config/theme';
import { StatusCard } from './StatusCard';

/** The rest of the bar stands for the server's work, which reports no progress. */
const UPLOAD_BAR_FRACTION = 0.8;

export function ProgressStep({
  changeCount,
  uploadedFraction,
}: {
  changeCount: number;
  uploadedFraction: number;
}): ReactNode {
  const { t } = useTranslation();
  const stage =
    uploadedFraction < 1
      ? t('assetImport.progress.uploading', {
          percent: Math.floor(uploadedFraction * 100),
        })
      : t('assetImport.progress.saving');
  return (
    <Screen>
      <ScreenHeader title={t('assetImport.title')} exit="close" />
      <ScrollBody>
        <StatusCard
          icon="cloud-upload-outline"
          title={t('assetImport.progress.title', { count: changeCount })}
          message={t('assetImport.progress.hint')}
        />
        <Card>
          <TitleRow variant="label" title={stage}>
            <ActivityIndicator aria-hidden color={colors.primary} />
          </TitleRow>
          <ProgressBar
            label={stage}
            fraction={uploadedFraction * UPLOAD_BAR_FRACTION}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
