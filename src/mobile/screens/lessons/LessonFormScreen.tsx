import {
  lessonFieldsSchema,
  type Lesson,
  type LessonFields,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ControlledTextField } from '../../components/forms/ControlledTextField';
import { OnlineFormScreen } from '../../components/forms/OnlineFormScreen';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { useEvent } from '../../hooks/account';
import { useValidatedForm } from '../../hooks/forms';
import { useLessons } from '../../hooks/lessons';
import { useRecord } from '../../hooks/local-queries';
import { useSaveRecord } from '../../hooks/online-writes';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { CategoryField } from './CategoryField';
import { isSameCategory, listDistinctCategories } from './lesson-categories';

const TEXT_LINE_COUNT = 6;

/** Omits the edited lesson's own category, so that its letter case can be corrected. */
function useCategoryOptions(editedLesson: Lesson | null): string[] {
  const { t } = useTranslation();
  const { data: lessons = [] } = useLessons();
  return listDistinctCategories([
    ...t('lessons.suggestedCategories', { returnObjects: true }),
    ...lessons
      .filter(lesson => lesson.id !== editedLesson?.id)
      .map(lesson => lesson.category),
  ]);
}

function LessonForm({
  eventId,
  lesson,
}: {
  eventId: string;
  lesson: Lesson | null;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const event = useEvent(eventId);
  const categoryOptions = useCategoryOptions(lesson);
  const saveLesson = useSaveRecord('lessons', lesson);
  const { control, formState, handleSubmit } = useValidatedForm(
    lessonFieldsSchema,
    lesson ?? { category: '', text: '' },
  );

  function submitFields({ category, text }: LessonFields): void {
    const existingCategory = categoryOptions.find(option =>
      isSameCategory(option, category),
    );
    saveLesson.mutate({
      eventId,
      category: existingCategory ?? category,
      text,
    });
  }

  return (
    <OnlineFormScreen
      title={t(lesson ? 'lessons.edit' : 'lessons.new')}
      subtitle={event?.name}
      submitLabel={t(lesson ? 'common.saveChanges' : 'lessons.save')}
      formState={formState}
      mutation={saveLesson}
      onSubmit={handleSubmit(submitFields)}
      onSaved={() => navigation.goBack()}
    >
      <ControlledTextField
        control={control}
        name="text"
        label={t('lessons.text')}
        placeholder={t('lessons.textPlaceholder')}
        multiline
        numberOfLines={TEXT_LINE_COUNT}
      />
      <CategoryField control={control} options={categoryOptions} />
    </OnlineFormScreen>
  );
}

export function LessonFormScreen({
  route,
}: ScreenProps<'LessonForm'>): ReactNode {
  const { t } = useTranslation();
  const { eventId, lessonId = null } = route.params;
  const lessonQuery = useRecord('lessons', lessonId);
  if (lessonId === null) {
    return <LessonForm eventId={eventId} lesson={null} />;
  }
  return (
    <RecordLoader title={t('lessons.edit')} query={lessonQuery}>
      {lesson => <LessonForm eventId={eventId} lesson={lesson} />}
    </RecordLoader>
  );
}
