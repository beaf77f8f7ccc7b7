import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutSection } from '../../components/ShortcutSection';
import { useAccount } from '../../contexts/AccountContext';
import { useHasPermission } from '../../hooks/account';
import { useAppNavigation } from '../../navigation/routes';

export function ManageSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { selectedEvent } = useAccount();
  const canManageUsers = useHasPermission('manageUsers');
  const canManageSchedules = useHasPermission('manageSchedules');
  const canAnalyseEvents = useHasPermission('analyseEvents');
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
        selectedEvent?.status === 'active' && {
          label: t('assignments.title'),
          description: t('home.manage.assignments'),
          icon: 'clipboard-account-outline',
          onPress: () =>
            navigation.navigate('AssetAssignment', {
              eventId: selectedEvent.id,
            }),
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
        canManageSchedules && {
          label: t('home.manage.maintenance.title'),
          description: t('home.manage.maintenance.hint'),
          icon: 'calendar-sync-outline',
          onPress: () => navigation.navigate('ScheduleList'),
        },
        {
          label: t('home.manage.import.title'),
          description: t('home.manage.import.hint'),
          icon: 'file-import-outline',
          onPress: () => navigation.navigate('AssetImport'),
        },
        canAnalyseEvents && {
          label: t('home.manage.exports.title'),
          description: t('home.manage.exports.hint'),
          icon: 'file-export-outline',
          onPress: () => navigation.navigate('Exports', {}),
        },
      ]}
    />
  );
}
