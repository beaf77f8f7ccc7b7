import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { TextButton } from '../../components/TextButton';
import { colors } from '../../config/theme';
import {
  useInboxPages,
  useMarkRead,
  useUnreadIds,
} from '../../hooks/notifications';
import { useOpenNotification } from '../../navigation/useOpenNotification';
import { InboxRow } from './InboxRow';
import { PermissionNotice } from './PermissionNotice';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const entriesQuery = useInboxPages();
  const { data: unreadIds = [] } = useUnreadIds();
  const markRead = useMarkRead();
  const openNotification = useOpenNotification();
  const unreadCount = unreadIds.length;

  return (
    <Screen>
      <ScreenHeader
        title={t('inbox.title')}
        subtitle={
          unreadCount > 0
            ? t('inbox.unreadCount', { unreadCount })
            : t('inbox.allRead')
        }
        trailing={
          unreadCount > 0 && (
            <TextButton
              label={t('inbox.markAllRead')}
              color={colors.textOnDark}
              onPress={() => markRead.mutate(unreadIds)}
            />
          )
        }
      />
      <PagedList
        hasFilterBar={false}
        query={entriesQuery}
        renderRow={entry => (
          <InboxRow entry={entry} onPress={() => openNotification(entry)} />
        )}
        notices={
          <>
            <SyncNotice concern="lastSync" />
            <PermissionNotice />
          </>
        }
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t('inbox.empty.title')}
            message={t('inbox.empty.message')}
          />
        }
      />
    </Screen>
  );
}
