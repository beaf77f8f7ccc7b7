import type { Contractor, User } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

/** Says why the user cannot sign in, and renders nothing when they can. */
export function UserAccessNotice({
  user,
  contractor,
}: {
  user: User;
  contractor: Contractor | null;
}): ReactNode {
  const { t } = useTranslation();
  if (!user.active) {
    return (
      <Notice
        tone="yellow"
        icon="account-cancel-outline"
        title={t('users.disabledNotice.title')}
        message={t('users.disabledNotice.message')}
      />
    );
  }
  if (contractor?.active === false) {
    return (
      <Notice
        tone="yellow"
        icon="cancel"
        title={t('users.contractorDisabledNotice.title')}
        message={t('users.contractorDisabledNotice.message', {
          name: contractor.name,
        })}
      />
    );
  }
  return (
    !user.hasJoined && (
      <Notice
        tone="blue"
        icon="email-fast-outline"
        title={t('users.invitedNotice.title')}
        message={t('users.invitedNotice.message')}
      />
    )
  );
}
