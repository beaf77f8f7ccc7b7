import {
  buildActionTask,
  type ActionSource,
  type Assessment,
  type Task,
} from '@standfast/domain';
import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { v4 as createUuid } from 'uuid';
import {
  countPendingReviews,
  listAssessmentTasks,
  listPendingReviews,
  type PendingReview,
} from '../database/recommendations';
import {
  createActionTask,
  markAssessmentReviewed,
} from '../services/assessments/recommendations';
import { useTerritoryCalendar } from './account';
import { useAction } from './actions';
import { useLocalPages, useLocalQuery } from './local-queries';

const REVIEW_PAGE_SIZE = 15;

export function usePendingReviewPages(): UseInfiniteQueryResult<
  PendingReview[]
> {
  return useLocalPages(
    ['pendingReviewPages'],
    ({ database }, range) => listPendingReviews(database, range),
    REVIEW_PAGE_SIZE,
  );
}

/** For example, "5 actions from 2 assessments". Undefined while loading, and when there are none. */
export function usePendingReviewSummary(): string | undefined {
  const { t } = useTranslation();
  const { data: counts } = useLocalQuery(
    ['pendingReviewCounts'],
    ({ database }) => countPendingReviews(database),
  );
  if (!counts || counts.actionCount === 0) {
    return undefined;
  }
  return t('recommendations.summary', {
    actions: t('recommendations.actionCount', { count: counts.actionCount }),
    assessments: t('assessmentList.count', { count: counts.assessmentCount }),
  });
}

export function useAssessmentTasks(
  assessmentId: string,
): UseQueryResult<Task[]> {
  return useLocalQuery(['assessmentTasks', assessmentId], ({ database }) =>
    listAssessmentTasks(database, [assessmentId]),
  );
}

/** Every attempt uses the same task id, so the calling component needs a `key` per action. */
export function useCreateActionTask(
  assessment: ActionSource,
  actionIndex: number,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { today } = useTerritoryCalendar();
  const [id] = useState(() => createUuid());
  return useAction(async session => {
    const { code, title } = await createActionTask(session, {
      ...buildActionTask(assessment, actionIndex, today),
      id,
    });
    Toast.show({
      type: 'success',
      text1: t('recommendations.created', { code }),
      text2: title,
    });
  });
}

export function useMarkReviewed(): UseMutationResult<
  Assessment,
  Error,
  string
> {
  return useAction(markAssessmentReviewed);
}
