import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import type { SheetState } from '../../components/sheets/useSheetState';
import { colors } from '../../config/theme';
import type { TaskFilter } from '../../database/task-filter';
import { useTaskPages } from '../../hooks/tasks';
import { joinDetails } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';

const MAX_ROW_COUNT = 4;

interface OpenTasksSheetProps {
  state: SheetState;
  contractorName: string;
  filter: TaskFilter;
  openCount: number;
}

/** Lists the tasks that prevent a firm from being disabled. */
export function OpenTasksSheet({
  state,
  contractorName,
  filter,
  openCount,
}: OpenTasksSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: tasks = [] } = useTaskPages(filter, MAX_ROW_COUNT);

  function openTask(taskId: string): void {
    state.closeAndRun(() => navigation.navigate('TaskDetail', { taskId }));
  }

  function openTaskList(): void {
    state.closeAndRun(() => navigation.navigate('TaskList', { filter }));
  }

  return (
    <Sheet state={state} title={t('contractors.disableBlocked.title')}>
      <AppText color={colors.textSecondary}>
        {t('contractors.disableBlocked.message', {
          name: contractorName,
          count: openCount,
        })}
      </AppText>
      <View>
        {tasks.map(task => (
          <ListRow
            key={task.id}
            title={task.title}
            subtitle={joinDetails(task.code, t(`taskStatuses.${task.status}`))}
            leading={<IconTile icon="clipboard-text-outline" tone="blue" />}
            onPress={() => openTask(task.id)}
          />
        ))}
      </View>
      {openCount > MAX_ROW_COUNT && (
        <Button
          variant="secondary"
          label={t('contractors.disableBlocked.showAll', { total: openCount })}
          onPress={openTaskList}
        />
      )}
    </Sheet>
  );
}
