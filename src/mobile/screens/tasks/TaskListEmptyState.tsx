import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { hasCriteria } from '../../components/filters/has-criteria';
import { NothingAssigned } from '../../components/tasks/NothingAssigned';
import type { TaskFilter } from '../../database/task-filter';
import { useHasPermission } from '../../hooks/account';
import { useAppNavigation } from '../../navigation/routes';
import { isOpenFilter } from './TaskFilterChips';

export function TaskListEmptyState({
  filter,
  onClear,
}: {
  filter: TaskFilter;
  onClear: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManageTasks = useHasPermission('manageTasks');

  if (
    hasCriteria({
      ...filter,
      assigneeId: undefined,
      statuses: isOpenFilter(filter) ? [] : filter.statuses,
    })
  ) {
    return (
      <EmptyState
        icon="magnify"
        title={t('tasks.noMatches')}
        message={t('common.noMatchesHint')}
        action={{ label: t('common.clearFilters'), onPress: onClear }}
      />
    );
  }
  if (!canManageTasks) {
    return <NothingAssigned />;
  }
  return (
    <EmptyState
      icon="clipboard-check-outline"
      title={t('tasks.noneOpen.title')}
      message={t('tasks.noneOpen.message')}
      action={{
        label: t('tasks.createOne'),
        onPress: () =>
          navigation.navigate('AssetPicker', { nextScreen: 'TaskForm' }),
      }}
    />
  );
}
