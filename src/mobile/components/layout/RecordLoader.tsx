import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';
import { QueryView, type QueryState } from '../QueryView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';

interface RecordLoaderProps<Data> {
  /** The header's title until the record is available. */
  title: string;
  query: QueryState<Data | null>;
  children: (data: Data) => ReactNode;
}

/** Renders a whole screen for the loading, error and missing states of a record, and otherwise `children`. */
export function RecordLoader<Data>({
  title,
  query,
  children,
}: RecordLoaderProps<Data>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (query.data !== undefined && query.data !== null && !query.isError) {
    return children(query.data);
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollBody>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="file-question-outline"
              title={t('common.missing.title')}
              message={t('common.missing.message')}
              action={{
                label: t('common.goBack'),
                onPress: () => navigation.goBack(),
              }}
            />
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
