import type { User } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { UserRow } from './UserRow';

export function StaffCard({ staff }: { staff: User[] }): ReactNode {
  const { t } = useTranslation();
  const leads = staff.filter(user => user.role === 'contractorLead');
  const tradeStaff = staff.filter(user => user.role === 'tradeStaff');
  return (
    <ListCard>
      {[...leads, ...tradeStaff].map(user => (
        <UserRow key={user.id} user={user} />
      ))}
      {staff.length === 0 && (
        <ListRow
          title={t('contractors.noStaff.title')}
          subtitle={t('contractors.noStaff.message')}
          leading={<IconTile icon="account-multiple-outline" />}
        />
      )}
    </ListCard>
  );
}
