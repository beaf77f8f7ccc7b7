import { hasActiveLead, sumRatingCounts } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ShortcutSection,
  type Shortcut,
} from '../../components/ShortcutSection';
import { useRatingCounts } from '../../hooks/assets';
import { useContractors, useUsers } from '../../hooks/people';
import { useAppNavigation } from '../../navigation/routes';

/** What the administrator has yet to do before an event can be worked from start to finish. */
export function SetupSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: users } = useUsers();
  const { data: contractors } = useContractors();
  const { data: assetCounts } = useRatingCounts({});
  if (!users || !contractors || !assetCounts) {
    return null;
  }

  const inviteSteps = (['coordinator', 'assessor'] as const).map(
    (role): Shortcut =>
      !users.some(user => user.role === role && user.active) && {
        label: t(`home.setup.${role}.title`),
        description: t(`home.setup.${role}.hint`),
        icon: 'account-plus-outline',
        tone: 'blue',
        onPress: () => navigation.navigate('UserForm', { role }),
      },
  );
  const leadSteps = contractors.map(
    ({ id, name, active }): Shortcut =>
      active &&
      !hasActiveLead(id, users) && {
        label: t('home.setup.lead.title', { contractorName: name }),
        description: t('home.setup.lead.hint'),
        icon: 'account-alert-outline',
        tone: 'yellow',
        onPress: () =>
          navigation.navigate('ContractorDetail', { contractorId: id }),
      },
  );
  return (
    <ShortcutSection
      title={t('home.setup.title')}
      shortcuts={[
        sumRatingCounts(assetCounts) === 0 && {
          label: t('home.setup.assets.title'),
          description: t('home.setup.assets.hint'),
          icon: 'office-building-plus-outline',
          tone: 'blue',
          onPress: () => navigation.navigate('AssetImport'),
        },
        ...inviteSteps,
        contractors.length === 0 && {
          label: t('home.setup.contractor.title'),
          description: t('home.setup.contractor.hint'),
          icon: 'account-hard-hat-outline',
          tone: 'blue',
          onPress: () => navigation.navigate('ContractorForm', {}),
        },
        ...leadSteps,
      ]}
    />
  );
}
