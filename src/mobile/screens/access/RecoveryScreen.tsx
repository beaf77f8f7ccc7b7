import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { colors } from '../../config/theme';
import { AccessLayout } from './AccessLayout';

/** Replaces the navigator after a render error. Restarting mounts it again at its first screen. */
export function RecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AccessLayout title={t('recovery.title')}>
      <AppText color={colors.textSecondary}>{t('recovery.message')}</AppText>
      <Notice
        tone="blue"
        icon="cellphone-check"
        title={t('recovery.workKept.title')}
        message={t('recovery.workKept.message')}
      />
      <Button
        label={t('recovery.restart')}
        onPress={() => resetErrorBoundary()}
      />
    </AccessLayout>
  );
}
