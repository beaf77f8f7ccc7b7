import type { EventAnalysis, Timestamp } from '@standfast/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { SyncingScrollBody } from '../../components/layout/SyncingScrollBody';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Skeleton } from '../../components/Skeleton';
import { useTerritoryCalendar } from '../../hooks/account';
import { useAnalysisDownload, useStoredAnalysis } from '../../hooks/analysis';
import { useSyncFailure } from '../../hooks/sync';
import { describeError } from '../../locales/error-text';
import { formatTimestamp } from '../../locales/formatters';

function MissingAnalysis({
  download,
}: {
  download: UseQueryResult;
}): ReactNode {
  const { t } = useTranslation();
  const failure = useSyncFailure();
  const retryAction = {
    label: t('common.tryAgain'),
    onPress: () => void download.refetch(),
  };
  if (failure === 'offline' || failure === 'unreachable') {
    return (
      <EmptyState
        tone="yellow"
        icon="cloud-off-outline"
        title={t('analysis.notDownloaded.title')}
        message={t('analysis.notDownloaded.message')}
        action={retryAction}
      />
    );
  }
  if (download.error) {
    return (
      <EmptyState
        tone="red"
        icon="alert-circle-outline"
        title={t('analysis.loadFailed')}
        message={describeError(t, download.error)}
        action={retryAction}
      />
    );
  }
  return <Skeleton />;
}

function AnalysisTime({
  generatedAt,
  download,
}: {
  generatedAt: Timestamp;
  download: UseQueryResult;
}): ReactNode {
  const { t } = useTranslation();
  const failure = useSyncFailure();
  const time = formatTimestamp(t, generatedAt, useTerritoryCalendar());
  if (failure === null && !download.isError) {
    return (
      <AppText variant="caption">{t('analysis.updated', { time })}</AppText>
    );
  }
  return (
    <Notice
      tone="yellow"
      icon="cloud-off-outline"
      title={t(failure ? `sync.errors.${failure}` : 'analysis.outdated.title')}
      message={t('analysis.outdated.message', { time })}
    />
  );
}

/** Renders `children` with the last stored analysis while a newer one downloads. */
export function AnalysisLoader({
  eventId,
  children,
}: {
  eventId: string;
  children: (analysis: EventAnalysis) => ReactNode;
}): ReactNode {
  const storedQuery = useStoredAnalysis(eventId);
  const download = useAnalysisDownload(eventId);
  return (
    <SyncingScrollBody contentContainerStyle={styles.content}>
      <QueryView query={storedQuery}>
        {analysis =>
          analysis ? (
            <>
              <AnalysisTime
                generatedAt={analysis.generatedAt}
                download={download}
              />
              {children(analysis)}
            </>
          ) : (
            <MissingAnalysis download={download} />
          )
        }
      </QueryView>
    </SyncingScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
