import {
  addDays,
  DEFAULT_TASK_DURATION_DAYS,
  taskFieldsSchema,
  type Asset,
  type Task,
  type TaskFields,
} from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AssetLoader } from '../../components/assets/AssetLoader';
import { EventSelectField } from '../../components/events/EventSelectField';
import { ControlledDateField } from '../../components/forms/ControlledDateField';
import { ControlledPickerField } from '../../components/forms/ControlledPickerField';
import { ControlledTextField } from '../../components/forms/ControlledTextField';
import { OnlineFormScreen } from '../../components/forms/OnlineFormScreen';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { listPriorityOptions } from '../../components/selection/option-lists';
import { useAccount } from '../../contexts/AccountContext';
import { useEvent, useTerritoryCalendar } from '../../hooks/account';
import { useValidatedForm } from '../../hooks/forms';
import { useSaveRecord } from '../../hooks/online-writes';
import { useTask } from '../../hooks/tasks';
import { joinDetails } from '../../locales/formatters';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { AttachedPhotosField } from './AttachedPhotosField';

function TaskForm({
  asset,
  task,
}: {
  asset: Asset;
  task: Task | null;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { events, selectedEvent } = useAccount();
  const [eventId, setEventId] = useState(selectedEvent?.id);
  const event = useEvent(eventId);
  const { today } = useTerritoryCalendar();
  const saveTask = useSaveRecord('tasks', task);
  const { control, formState, handleSubmit } = useValidatedForm(
    taskFieldsSchema,
    task ?? {
      title: '',
      description: '',
      priority: 'normal',
      dueDate: addDays(today, DEFAULT_TASK_DURATION_DAYS),
      attachedPhotoIds: [],
    },
  );

  function saveFields(fields: TaskFields): void {
    saveTask.mutate(
      task
        ? fields
        : { ...fields, assetId: asset.id, eventId: eventId ?? null },
    );
  }

  return (
    <OnlineFormScreen
      title={t(task ? 'taskActions.edit' : 'tasks.new')}
      subtitle={joinDetails(asset.name, task?.code)}
      submitLabel={t(task ? 'common.saveChanges' : 'tasks.create')}
      formState={formState}
      mutation={saveTask}
      onSubmit={handleSubmit(saveFields)}
      onSaved={({ id }) =>
        task
          ? navigation.goBack()
          : navigation.replace('TaskDetail', { taskId: id })
      }
    >
      <ControlledTextField
        control={control}
        name="title"
        label={t('tasks.title')}
        placeholder={t('tasks.titlePlaceholder')}
      />
      <ControlledTextField
        control={control}
        name="description"
        label={t('tasks.description')}
        hint={t('common.optional')}
        placeholder={t('tasks.descriptionPlaceholder')}
        multiline
      />
      <ControlledPickerField
        control={control}
        name="priority"
        label={t('tasks.priority')}
        options={listPriorityOptions(t)}
      />
      <ControlledDateField
        control={control}
        name="dueDate"
        label={t('tasks.dueDate')}
      />
      {!task && events.length > 0 && (
        <EventSelectField
          events={events}
          selectedEvent={event}
          onSelect={setEventId}
        />
      )}
      <Controller
        control={control}
        name="attachedPhotoIds"
        render={({ field, fieldState }) => (
          <AttachedPhotosField
            assetId={asset.id}
            photoIds={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </OnlineFormScreen>
  );
}

function ExistingTaskForm({
  asset,
  taskId,
}: {
  asset: Asset;
  taskId: string;
}): ReactNode {
  const { t } = useTranslation();
  const taskQuery = useTask(taskId);
  return (
    <RecordLoader title={t('taskActions.edit')} query={taskQuery}>
      {task => <TaskForm asset={asset} task={task} />}
    </RecordLoader>
  );
}

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>): ReactNode {
  const { assetId, taskId } = route.params;
  return (
    <AssetLoader assetId={assetId}>
      {asset =>
        taskId === undefined ? (
          <TaskForm asset={asset} task={null} />
        ) : (
          <ExistingTaskForm asset={asset} taskId={taskId} />
        )
      }
    </AssetLoader>
  );
}
