import {
  findUnmetRequirement,
  MAX_NOTE_LENGTH,
  type Task,
} from '@standfast/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../contexts/AccountContext';
import type { TaskDraft, TaskNotePurpose } from '../database/task-drafts';
import { describeErrorCode } from '../locales/error-text';
import type { DraftEditor } from '../services/drafts/draft-editor';
import { getTaskActivity } from '../services/tasks/task-activity';
import {
  openTaskNoteEditor,
  resolveNotePurpose,
  type TaskNoteTarget,
} from '../services/tasks/task-notes';
import { useEditorQuery, useLocalQuery } from './local-queries';

export function useTaskNoteEditor(
  target: TaskNoteTarget,
): UseQueryResult<DraftEditor<TaskDraft> | null> {
  return useEditorQuery(['taskNote', target], session =>
    openTaskNoteEditor(session, target),
  );
}

interface TaskNoteState {
  draft: TaskDraft;
  /** What submitting the draft does now. */
  purpose: TaskNotePurpose;
  errors: { text?: string; photos?: string };
}

export function useTaskNoteState(
  editor: DraftEditor<TaskDraft>,
  task: Task | null,
): TaskNoteState {
  const { t } = useTranslation();
  const { draft } = useStore(editor.store);
  const purpose = resolveNotePurpose(draft, useAccount().user, task);
  const { data: activity } = useLocalQuery(
    ['taskActivity', task],
    async session => task && getTaskActivity(session, task),
  );

  function getErrors(): TaskNoteState['errors'] {
    const { text, photos } = draft;
    if (text.length > MAX_NOTE_LENGTH) {
      return { text: t('validation.tooLong', { maximum: MAX_NOTE_LENGTH }) };
    }
    if (purpose === 'comment' || purpose === 'progress') {
      return text.trim() === '' && photos.length === 0
        ? { text: t('taskNote.empty') }
        : {};
    }
    const hasCompletionPhoto =
      photos.length > 0 || Boolean(activity?.completionPhotos.length);
    const errorCode = findUnmetRequirement(purpose, {
      text,
      contractorId: null,
      hasCompletionPhoto,
    });
    return errorCode
      ? {
          [errorCode === 'photo_required' ? 'photos' : 'text']:
            describeErrorCode(t, errorCode),
        }
      : {};
  }

  return { draft, purpose, errors: getErrors() };
}
