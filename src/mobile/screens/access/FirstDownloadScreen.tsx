import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { colors, spacing } from '../../config/theme';
import { useSignOut } from '../../hooks/authentication';
import { useForceSync, useSyncState } from '../../hooks/sync';
import { describeErrorCode } from '../../locales/error-text';
import { formatCount } from '../../locales/formatters';
import { AccessLayout } from './AccessLayout';

export function FirstDownloadScreen(): ReactNode {
  const { t } = useTranslation();
  const progress = useSyncState(state => state.downloadProgress);
  const errorCode = useSyncState(state => state.errorCode);
  const forceSync = useForceSync();
  const signOut = useSignOut();

  return (
    <AccessLayout
      title={t('firstDownload.title')}
      secondaryAction={
        <Button
          variant="secondary"
          label={t('profile.signOut')}
          isBusy={signOut.isPending}
          onPress={signOut.mutate}
        />
      }
    >
      <AppText color={colors.textSecondary}>
        {t('firstDownload.message')}
      </AppText>
      <View style={styles.progress}>
        <ProgressBar
          label={t('firstDownload.title')}
          fraction={
            progress?.totalCount
              ? progress.receivedCount / progress.totalCount
              : 0
          }
        />
        <AppText variant="caption">
          {progress
            ? t('firstDownload.progress', {
                received: formatCount(progress.receivedCount),
                total: formatCount(progress.totalCount),
              })
            : t('firstDownload.connecting')}
        </AppText>
      </View>
      {errorCode !== null && (
        <>
          <Notice
            tone="yellow"
            icon="cloud-off-outline"
            title={t('firstDownload.paused')}
            message={describeErrorCode(t, errorCode)}
          />
          <Button
            label={t('common.tryAgain')}
            isBusy={forceSync.isPending}
            onPress={forceSync.mutate}
          />
        </>
      )}
    </AccessLayout>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});
