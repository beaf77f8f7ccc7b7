import { hasActiveLead } from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { hasCriteria } from '../../components/filters/has-criteria';
import { SearchField } from '../../components/filters/SearchField';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SyncNotice } from '../../components/sync/SyncNotice';
import {
  useContractorCount,
  useContractorPages,
  useUsers,
} from '../../hooks/people';
import { useContractorWorkloads } from '../../hooks/tasks';
import type { ScreenProps } from '../../navigation/routes';
import { ContractorRow } from './ContractorRow';

export function ContractorListScreen({
  navigation,
}: ScreenProps<'ContractorList'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const contractorsQuery = useContractorPages(searchText);
  const { data: contractorCount } = useContractorCount(searchText);
  const isSearching = hasCriteria({ searchText });
  const { data: users } = useUsers();
  const { data: workloads } = useContractorWorkloads();

  function openForm(): void {
    navigation.navigate('ContractorForm', {});
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('contractors.title')}
        subtitle={
          contractorCount === undefined
            ? t('common.loading')
            : t(isSearching ? 'common.foundCount' : 'contractors.count', {
                count: contractorCount,
              })
        }
        trailing={
          <IconButton
            icon="plus"
            label={t('contractors.add')}
            onPress={openForm}
          />
        }
      >
        <SearchField
          label={t('contractors.search')}
          value={searchText}
          onChange={setSearchText}
        />
      </ScreenHeader>
      <PagedList
        hasFilterBar={false}
        filter={searchText}
        query={contractorsQuery}
        renderRow={contractor => (
          <ContractorRow
            contractor={contractor}
            isLeadMissing={
              users !== undefined && !hasActiveLead(contractor.id, users)
            }
            {...workloads?.[contractor.id]}
          />
        )}
        notices={<SyncNotice concern="lastSync" />}
        emptyState={
          isSearching ? (
            <EmptyState
              icon="magnify"
              title={t('contractors.noMatches.title')}
              message={t('contractors.noMatches.message')}
              action={{
                label: t('common.clearSearch'),
                onPress: () => setSearchText(''),
              }}
            />
          ) : (
            <EmptyState
              icon="account-hard-hat-outline"
              title={t('contractors.empty.title')}
              message={t('contractors.empty.message')}
              action={{ label: t('contractors.addFirst'), onPress: openForm }}
            />
          )
        }
      />
    </Screen>
  );
}
