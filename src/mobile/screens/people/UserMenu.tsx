import type { User } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components/MenuItemRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { MenuButton } from '../../components/sheets/MenuButton';
import { useSheetState } from '../../components/sheets/useSheetState';
import { useAccount } from '../../contexts/AccountContext';
import { useSetActive } from '../../hooks/online-writes';
import { useAppNavigation } from '../../navigation/routes';

export function UserMenu({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwnAccount = useAccount().user.id === user.id;
  const setActive = useSetActive('users', user.id);
  const disableSheet = useSheetState();

  const editItem: MenuItem = {
    label: t('users.edit'),
    icon: 'pencil-outline',
    tone: 'blue',
    onPress: () => navigation.navigate('UserForm', { userId: user.id }),
  };
  const disableItem: MenuItem = {
    label: t('users.disable.action'),
    icon: 'account-cancel-outline',
    tone: 'red',
    onPress: disableSheet.openSheet,
  };

  return (
    <>
      <MenuButton
        title={user.displayName}
        items={user.active ? [editItem, disableItem] : [editItem]}
      />
      <ConfirmSheet
        state={disableSheet}
        title={t('users.disable.title')}
        message={
          isOwnAccount
            ? t('users.disable.ownMessage')
            : t('users.disable.message', { name: user.displayName })
        }
        confirmLabel={t('users.disable.action')}
        isDestructive
        onConfirm={() => setActive.mutate(false)}
      />
    </>
  );
}
