import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useUsers } from '../../hooks/people';
import { EmptyState } from '../EmptyState';
import { useStartCall } from '../useStartCall';

export function NothingAssigned(): ReactNode {
  const { t } = useTranslation();
  const { role } = useAccount().user;
  const startCall = useStartCall();
  const { data: users } = useUsers();
  // The only leads in a contractor user's replica are their own firm's.
  const lead =
    role === 'tradeStaff'
      ? users?.find(
          user =>
            user.role === 'contractorLead' && user.active && user.phone !== '',
        )
      : undefined;
  return (
    <EmptyState
      icon="clipboard-check-outline"
      title={t('home.nothingAssigned.title')}
      message={t(
        role === 'tradeStaff'
          ? 'home.nothingAssigned.staffMessage'
          : 'home.nothingAssigned.message',
      )}
      action={
        lead && {
          label: t('common.call', { name: lead.displayName }),
          onPress: () => startCall(lead.phone),
        }
      }
    />
  );
}
