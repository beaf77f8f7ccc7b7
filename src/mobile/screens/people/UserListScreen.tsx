import { ROLES } from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FilterBar } from '../../components/filters/FilterBar';
import { FilterChip } from '../../components/filters/FilterChip';
import { hasCriteria } from '../../components/filters/has-criteria';
import { SearchField } from '../../components/filters/SearchField';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Chip } from '../../components/selection/Chip';
import { toggleValue } from '../../components/selection/toggle-value';
import { SyncNotice } from '../../components/sync/SyncNotice';
import type { UserFilter } from '../../database/people';
import { useContractors, useUserCount, useUserPages } from '../../hooks/people';
import type { ScreenProps } from '../../navigation/routes';
import { ROLE_STYLES, STATUS_STYLES } from './user-styles';
import { UserRow } from './UserRow';

const EMPTY_FILTER: Required<UserFilter> = {
  searchText: '',
  roles: [],
  statuses: [],
};
const FILTER_STATUSES = ['invited', 'disabled'] as const;

export function UserListScreen({
  navigation,
}: ScreenProps<'UserList'>): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const usersQuery = useUserPages(filter);
  const { data: userCount } = useUserCount(filter);
  const { data: contractors = [] } = useContractors();

  return (
    <Screen>
      <ScreenHeader
        title={t('users.title')}
        subtitle={
          userCount === undefined
            ? t('common.loading')
            : t(hasCriteria(filter) ? 'common.foundCount' : 'users.count', {
                count: userCount,
              })
        }
        trailing={
          <IconButton
            icon="account-plus"
            label={t('users.invite')}
            onPress={() => navigation.navigate('UserForm', {})}
          />
        }
      >
        <SearchField
          label={t('users.search')}
          value={filter.searchText}
          onChange={searchText => setFilter({ ...filter, searchText })}
        />
      </ScreenHeader>
      <FilterBar>
        <FilterChip
          title={t('users.role')}
          options={ROLES.map(value => ({
            value,
            label: t(`roles.${value}`),
            ...ROLE_STYLES[value],
          }))}
          values={filter.roles}
          onChange={roles => setFilter({ ...filter, roles })}
        />
        {FILTER_STATUSES.map(status => (
          <Chip
            key={status}
            role="checkbox"
            icon={STATUS_STYLES[status].icon}
            label={t(`users.statuses.${status}`)}
            isSelected={filter.statuses.includes(status)}
            onPress={() =>
              setFilter({
                ...filter,
                statuses: toggleValue(filter.statuses, status),
              })
            }
          />
        ))}
      </FilterBar>
      <PagedList
        filter={filter}
        query={usersQuery}
        renderRow={user => (
          <UserRow
            user={user}
            contractor={contractors.find(({ id }) => id === user.contractorId)}
          />
        )}
        notices={<SyncNotice concern="lastSync" />}
        // The unfiltered list always contains the signed-in admin.
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title={t('users.noMatches')}
            message={t('common.noMatchesHint')}
            action={{
              label: t('common.clearFilters'),
              onPress: () => setFilter(EMPTY_FILTER),
            }}
          />
        }
      />
    </Screen>
  );
}
