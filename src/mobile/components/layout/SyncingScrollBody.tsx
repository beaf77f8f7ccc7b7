import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../config/theme';
import { useForceSync } from '../../hooks/sync';
import { ScrollBody, type ScrollBodyProps } from './ScrollBody';

/** A `ScrollBody` that syncs on pull-to-refresh. */
export function SyncingScrollBody(props: ScrollBodyProps): ReactNode {
  const forceSync = useForceSync();
  return (
    <ScrollBody
      {...props}
      refreshControl={
        <RefreshControl
          colors={[colors.primary]}
          refreshing={forceSync.isPending}
          onRefresh={() => forceSync.mutate()}
        />
      }
    />
  );
}
