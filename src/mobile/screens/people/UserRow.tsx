import { getUserStatus, type Contractor, type User } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '../../components/CallButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useAccount } from '../../contexts/AccountContext';
import { useHasPermission } from '../../hooks/account';
import { joinDetails } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { ROLE_STYLES, STATUS_STYLES } from './user-styles';

interface UserRowProps {
  user: User;
  /** The user's firm. Omit it where the screen already names the firm. */
  contractor?: Contractor;
}

/** Opens the user for an admin, and offers a call to anyone else. */
export function UserRow({ user, contractor }: UserRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManageUsers = useHasPermission('manageUsers');
  const isOwnAccount = useAccount().user.id === user.id;
  const { icon, tone } = ROLE_STYLES[user.role];
  const status = getUserStatus(user);
  const name = user.displayName;
  return (
    <ListRow
      title={isOwnAccount ? t('users.ownName', { name }) : name}
      subtitle={joinDetails(t(`roles.${user.role}`), contractor?.name)}
      leading={<IconTile icon={icon} tone={user.active ? tone : 'grey'} />}
      trailing={
        canManageUsers ? undefined : (
          <CallButton name={name} phone={user.phone} />
        )
      }
      onPress={
        canManageUsers
          ? () => navigation.navigate('UserDetail', { userId: user.id })
          : undefined
      }
    >
      {status !== 'active' && (
        <Pill
          {...STATUS_STYLES[status]}
          label={t(`users.statuses.${status}`)}
        />
      )}
      {contractor?.active === false && (
        <Pill
          {...STATUS_STYLES.disabled}
          label={t('users.contractorDisabled')}
        />
      )}
    </ListRow>
  );
}
