import type { Contractor } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useAppNavigation } from '../../navigation/routes';

interface ContractorRowProps {
  contractor: Contractor;
  isLeadMissing: boolean;
  openCount?: number;
  overdueCount?: number;
}

export function ContractorRow({
  contractor: { id, name, trades, active },
  isLeadMissing,
  openCount = 0,
  overdueCount = 0,
}: ContractorRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={name}
      subtitle={trades.join(', ') || t('contractors.noTrades')}
      leading={
        <IconTile
          icon="account-hard-hat-outline"
          tone={active ? 'blue' : 'grey'}
        />
      }
      onPress={() =>
        navigation.navigate('ContractorDetail', { contractorId: id })
      }
    >
      {active ? (
        <Pill
          tone={openCount > 0 ? 'blue' : 'grey'}
          label={t('contractors.openCount', { count: openCount })}
        />
      ) : (
        <Pill tone="grey" icon="cancel" label={t('contractors.disabled')} />
      )}
      {overdueCount > 0 && (
        <Pill
          tone="red"
          icon="calendar-alert"
          label={t('tasks.overdueCount', { count: overdueCount })}
        />
      )}
      {active && isLeadMissing && (
        <Pill
          tone="yellow"
          icon="account-alert"
          label={t('contractors.noLead.title')}
        />
      )}
    </ListRow>
  );
}
