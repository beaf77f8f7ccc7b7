import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission } from '../../hooks/account';
import { useAppNavigation } from '../../navigation/routes';
import { ShortcutSection } from './ShortcutSection';

export function ManageSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManageUsers = useHasPermission('manageUsers');
  return (
    <ShortcutSection
      title={t('home.manage.title')}
      shortcuts={[
        {
          label: t('events.title'),
          description: t('home.manage.events'),
          icon: 'calendar-alert-outline',
          onPress: () => navigation.navigate('EventList'),
        },
        {
          label: t('home.manage.contractors.title'),
          description: t('home.manage.contractors.hint'),
          icon: 'account-hard-hat-outline',
          onPress: () => navigation.navigate('ContractorList'),
        },
        canManageUsers && {
          label: t('home.manage.users.title'),
          description: t('home.manage.users.hint'),
          icon: 'account-multiple-outline',
          onPress: () => navigation.navigate('UserList'),
        },
      ]}
    />
  );
}
