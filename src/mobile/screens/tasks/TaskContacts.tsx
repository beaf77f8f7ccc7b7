import { isContractorRole, type Task } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '../../components/CallButton';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import type { IconName } from '../../config/icons';
import { useAccount } from '../../contexts/AccountContext';
import { useRecord } from '../../hooks/local-queries';
import { useUsers } from '../../hooks/people';
import { useTaskActivity } from '../../hooks/tasks';

function ContactRow({
  name,
  details,
  phone,
  icon,
}: {
  name: string;
  details: string;
  phone: string;
  icon: IconName;
}): ReactNode {
  return (
    <ListRow
      title={name}
      subtitle={details}
      leading={<IconTile icon={icon} tone="blue" />}
      trailing={<CallButton name={name} phone={phone} />}
    />
  );
}

/** The assignee, and the other party: the firm for government staff, and the allocator for a firm. */
export function TaskContacts({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const isContractorUser = isContractorRole(user.role);
  const allocation = useTaskActivity(task).data?.entries.find(
    entry => entry.kind === 'statusChange' && entry.toStatus === 'allocated',
  );
  const { data: assignee } = useRecord('users', task.assigneeId);
  const { data: contractor } = useRecord(
    'contractors',
    isContractorUser ? null : task.contractorId,
  );
  // The daily job allocates maintenance tasks, which then have no allocator to call.
  const coordinator = useUsers().data?.find(
    ({ role, active }) => role === 'coordinator' && active,
  );
  const { data: allocator } = useRecord(
    'users',
    isContractorUser ? (allocation?.authorId ?? coordinator?.id ?? null) : null,
  );

  if (!assignee && !contractor && !allocator) {
    return null;
  }
  return (
    <ListCard>
      {contractor && (
        <ContactRow
          name={contractor.name}
          details={t('contractors.contractor')}
          phone={contractor.contactPhone}
          icon="domain"
        />
      )}
      {assignee && (
        <ContactRow
          name={assignee.displayName}
          details={t('tasks.assignee')}
          phone={assignee.id === user.id ? '' : assignee.phone}
          icon="account-hard-hat-outline"
        />
      )}
      {allocator && (
        <ContactRow
          name={allocator.displayName}
          details={t(`roles.${allocator.role}`)}
          phone={allocator.phone}
          icon="account-tie-outline"
        />
      )}
    </ListCard>
  );
}
