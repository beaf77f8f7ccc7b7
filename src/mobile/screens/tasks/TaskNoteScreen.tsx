import { getTransitionChanges, type Task } from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DraftFormScreen } from '../../components/drafts/DraftFormScreen';
import { TextField } from '../../components/forms/TextField';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Notice } from '../../components/Notice';
import { PhotoField } from '../../components/photos/PhotoField';
import { colors } from '../../config/theme';
import type { TaskDraft, TaskNotePurpose } from '../../database/task-drafts';
import { useAction } from '../../hooks/actions';
import { usePhotoCapture } from '../../hooks/photos';
import { useTaskNoteEditor, useTaskNoteState } from '../../hooks/task-notes';
import { useTask } from '../../hooks/tasks';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import type { DraftEditor } from '../../services/drafts/draft-editor';

const MAX_PHOTO_COUNT = 10;
const PURPOSES_WITH_PHOTOS: TaskNotePurpose[] = [
  'comment',
  'progress',
  'complete',
  'reopen',
];
const DESTRUCTIVE_PURPOSES: TaskNotePurpose[] = ['decline', 'recall', 'cancel'];

function TaskNoteForm({
  editor,
  task,
}: {
  editor: DraftEditor<TaskDraft>;
  task: Task | null;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const {
    draft,
    purpose: currentPurpose,
    errors,
  } = useTaskNoteState(editor, task);
  const capture = usePhotoCapture(
    MAX_PHOTO_COUNT - draft.photos.length,
    editor.addPhoto,
  );
  const [submitCount, setSubmitCount] = useState(0);

  const submitDraft = useAction(async ({ device }) => {
    await editor.submitDraft();
    if (task && currentPurpose === 'decline') {
      const input = {
        contractorId: null,
        text: draft.text,
        createdAt: device.clock.now().toISOString(),
      };
      navigation.popTo('TaskDetail', {
        taskId: task.id,
        declinedTask: {
          ...task,
          ...getTransitionChanges(task, 'decline', input),
        },
      });
    } else {
      navigation.goBack();
    }
  });
  // Submitting changes the task, which must not change the form while it closes.
  const isSubmitted = submitDraft.isPending || submitDraft.isSuccess;
  const purpose = isSubmitted ? draft.purpose : currentPurpose;
  const visibleErrors = submitCount > 0 && !isSubmitted ? errors : {};

  function submitForm(): void {
    setSubmitCount(count => count + 1);
    if (Object.keys(errors).length === 0) {
      submitDraft.mutate();
    }
  }

  return (
    <DraftFormScreen
      title={t(`taskNote.${purpose}.title`)}
      subject={draft.task.title}
      editor={editor}
      isCapturing={capture.isCapturing}
      submitCount={submitCount}
      footer={
        <Button
          label={t(`taskNote.${purpose}.submit`)}
          variant={
            DESTRUCTIVE_PURPOSES.includes(purpose) ? 'danger' : 'primary'
          }
          isBusy={isSubmitted || capture.isCapturing}
          onPress={submitForm}
        />
      }
    >
      {purpose === draft.purpose ? (
        <AppText color={colors.textSecondary}>
          {t(`taskNote.${purpose}.explanation`)}
        </AppText>
      ) : (
        <Notice
          tone="yellow"
          icon="sync-alert"
          title={t('taskNote.changed.title')}
          message={t('taskNote.changed.message')}
        />
      )}
      {PURPOSES_WITH_PHOTOS.includes(purpose) && (
        <PhotoField
          photos={draft.photos}
          maxCount={MAX_PHOTO_COUNT}
          capture={capture}
          error={visibleErrors.photos}
          onRemove={photoId => void editor.removePhoto(photoId)}
        />
      )}
      <TextField
        label={t(`taskNote.${purpose}.label`)}
        hint={
          purpose === 'complete' || purpose === 'cancel'
            ? t('common.optional')
            : undefined
        }
        multiline
        value={draft.text}
        error={visibleErrors.text}
        onChangeText={text => void editor.updateDraft({ text })}
      />
    </DraftFormScreen>
  );
}

export function TaskNoteScreen({ route }: ScreenProps<'TaskNote'>): ReactNode {
  const { t } = useTranslation();
  const { taskId, purpose } = route.params;
  const editorQuery = useTaskNoteEditor({ taskId, purpose });
  const { data: task } = useTask(taskId);
  return (
    <RecordLoader title={t(`taskNote.${purpose}.title`)} query={editorQuery}>
      {editor =>
        task !== undefined && <TaskNoteForm editor={editor} task={task} />
      }
    </RecordLoader>
  );
}
