import { getTerritoryDate, type Lesson } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/layout/ListCard';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { Section } from '../../components/layout/Section';
import { SyncingScrollBody } from '../../components/layout/SyncingScrollBody';
import { QueryView } from '../../components/QueryView';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { Touchable } from '../../components/Touchable';
import { colors, spacing } from '../../config/theme';
import { useTerritoryCalendar } from '../../hooks/account';
import { useLessons } from '../../hooks/lessons';
import { useUserName } from '../../hooks/local-queries';
import { formatCount, formatDate, joinDetails } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { groupLessonsByCategory } from './lesson-categories';

function LessonRow({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { utcOffsetMinutes } = useTerritoryCalendar();
  const authorName = useUserName(lesson.authorId);
  return (
    <Touchable
      accessibilityHint={t('lessons.edit')}
      onPress={() =>
        navigation.navigate('LessonForm', {
          eventId: lesson.eventId,
          lessonId: lesson.id,
        })
      }
      style={styles.row}
    >
      <AppText>{lesson.text}</AppText>
      <View style={styles.attribution}>
        <AppText variant="caption" style={styles.author}>
          {joinDetails(
            authorName && t('lessons.addedBy', { name: authorName }),
            formatDate(getTerritoryDate(lesson.createdAt, utcOffsetMinutes)),
          )}
        </AppText>
        <Icon name="pencil-outline" color={colors.primary} size="sm" />
      </View>
    </Touchable>
  );
}

function LessonGroups({ lessons }: { lessons: Lesson[] }): ReactNode {
  const { t } = useTranslation();
  if (lessons.length === 0) {
    return (
      <EmptyState
        icon="lightbulb-on-outline"
        title={t('lessons.empty.title')}
        message={t('lessons.empty.message')}
      />
    );
  }
  return groupLessonsByCategory(lessons).map(group => (
    <Section
      key={group.category}
      title={joinDetails(group.category, formatCount(group.lessons.length))}
    >
      <ListCard>
        {group.lessons.map(lesson => (
          <LessonRow key={lesson.id} lesson={lesson} />
        ))}
      </ListCard>
    </Section>
  ));
}

export function EventLessons({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lessonsQuery = useLessons([eventId]);
  return (
    <>
      <SyncingScrollBody contentContainerStyle={styles.content}>
        <SyncNotice concern="lastSync" />
        <QueryView query={lessonsQuery}>
          {lessons => <LessonGroups lessons={lessons} />}
        </QueryView>
      </SyncingScrollBody>
      <ScreenFooter>
        <Button
          icon="plus"
          label={t('lessons.add')}
          onPress={() => navigation.navigate('LessonForm', { eventId })}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: spacing.lg },
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  attribution: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  author: { flex: 1 },
});
