import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { colors } from '../../config/theme';
import { AccessLayout } from './AccessLayout';

export function LaunchErrorScreen({
  onRetry,
}: {
  onRetry: () => Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <AccessLayout title={t('common.readFailed.title')}>
      <AppText color={colors.textSecondary}>
        {t('common.readFailed.message')}
      </AppText>
      <Button label={t('common.tryAgain')} onPress={() => void onRetry()} />
    </AccessLayout>
  );
}
