import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export type QueryState<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'isError'
> & {
  refetch: () => Promise<unknown>;
};

function ReadError({
  onRetry,
}: {
  onRetry: () => Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="red"
      icon="database-alert-outline"
      title={t('common.readFailed.title')}
      message={t('common.readFailed.message')}
      action={{ label: t('common.tryAgain'), onPress: () => void onRetry() }}
    />
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a local query's loading and error states, then its data. */
export function QueryView<Data>({
  query,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.isError) {
    return <ReadError onRetry={query.refetch} />;
  }
  return query.data === undefined ? <Skeleton /> : children(query.data);
}
