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
          label: t('contractors.title'),
          description: t('home.manage.contractors'),
          icon: 'account-hard-hat-outline',
          onPress: () => navigation.navigate('ContractorList'),
        },
        canManageUsers && {
          label: t('users.title'),
          description: t('home.manage.users'),
          icon: 'account-multiple-outline',
          onPress: () => navigation.navigate('UserList'),
        },
        canManageSchedules && {
          label: t('schedules.title'),
          description: t('home.manage.maintenance'),
          icon: 'calendar-sync-outline',
          onPress: () => navigation.navigate('ScheduleList'),
        },
        {
          label: t('assetImport.title'),
          description: t('home.manage.import'),
          icon: 'file-import-outline',
          onPress: () => navigation.navigate('AssetImport'),
        },
        canAnalyseEvents && {
          label: t('exports.title'),
          description: t('home.manage.exports'),
          icon: 'file-export-outline',
          onPress: () => navigation.navigate('Exports', {}),
        },
      ]}
    />
  );
}
