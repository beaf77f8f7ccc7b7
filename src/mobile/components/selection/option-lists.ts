import {
  ASSESSMENT_TYPES,
  ASSET_CATEGORIES,
  CRITICALITIES,
  TASK_PRIORITIES,
  TASK_STATUSES,
  type AssessmentType,
  type AssetCategory,
  type Criticality,
  type DisplayRating,
  type TaskPriority,
  type TaskStatus,
} from '@standfast/domain';
import type { TFunction } from 'i18next';
import {
  CATEGORY_ICONS,
  CRITICALITY_ICONS,
  RATING_ICONS,
} from '../../config/icons';
import { RATING_TONES } from '../../config/theme';
import type { Option } from './OptionList';

export function listRatingOptions<Value extends DisplayRating>(
  t: TFunction,
  ratings: readonly Value[],
): Option<Value>[] {
  return ratings.map(value => ({
    value,
    label: t(`ratings.${value}.label`),
    icon: RATING_ICONS[value],
    tone: RATING_TONES[value],
  }));
}

export function listCategoryOptions(t: TFunction): Option<AssetCategory>[] {
  return ASSET_CATEGORIES.map(value => ({
    value,
    label: t(`categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
}

export function listCriticalityOptions(t: TFunction): Option<Criticality>[] {
  return CRITICALITIES.map(value => ({
    value,
    label: t(`criticalities.${value}`),
    icon: CRITICALITY_ICONS[value],
  }));
}

export function listAssessmentTypeOptions(
  t: TFunction,
): Option<AssessmentType>[] {
  return ASSESSMENT_TYPES.map(value => ({
    value,
    label: t(`assessment.types.${value}.short`),
  }));
}

export function listTaskStatusOptions(t: TFunction): Option<TaskStatus>[] {
  return TASK_STATUSES.map(value => ({
    value,
    label: t(`taskStatuses.${value}`),
  }));
}

export function listPriorityOptions(t: TFunction): Option<TaskPriority>[] {
  return TASK_PRIORITIES.map(value => ({
    value,
    label: t(`priorities.${value}`),
  }));
}
