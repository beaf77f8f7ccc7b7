import type { Task } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { spacing } from '../../config/theme';
import type { PhotoSummary } from '../../database/photos';
import { useAssetAssessments } from '../../hooks/assessments';
import { useTaskActivity } from '../../hooks/tasks';

function PhotoColumn({
  title,
  photos,
}: {
  title: string;
  photos: PhotoSummary[];
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={title} style={styles.column}>
      <AppText variant="label">{title}</AppText>
      {photos.length === 0 ? (
        <AppText variant="caption">{t('tasks.photos.none')}</AppText>
      ) : (
        <PhotoGallery
          title={title}
          photos={photos}
          columnCount={photos.length > 1 ? 2 : 1}
        />
      )}
    </View>
  );
}

/** The assessment's photos, and beside them the firm's once the work is complete. */
export function TaskPhotos({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { attachedPhotos = [], completionPhotos = [] } =
    useTaskActivity(task).data ?? {};
  const { data: assessments = [] } = useAssetAssessments(task.assetId);

  if (task.status === 'completed' || task.status === 'verified') {
    const assessmentsWithPhotos = assessments.filter(
      assessment =>
        assessment.voidedAt === null && assessment.photos.length > 0,
    );
    const sourceAssessment =
      assessmentsWithPhotos.find(
        assessment => assessment.id === task.sourceAssessmentId,
      ) ??
      assessmentsWithPhotos.find(
        assessment => assessment.capturedAt <= task.createdAt,
      );
    return (
      <Card style={styles.comparison}>
        <PhotoColumn
          title={t('tasks.photos.before')}
          photos={
            attachedPhotos.length > 0
              ? attachedPhotos
              : (sourceAssessment?.photos ?? [])
          }
        />
        <PhotoColumn
          title={t('tasks.photos.after')}
          photos={completionPhotos}
        />
      </Card>
    );
  }
  return (
    attachedPhotos.length > 0 && (
      <Section title={t('tasks.photos.attached')}>
        <PhotoGallery
          title={task.title}
          photos={attachedPhotos}
          columnCount={4}
        />
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1, gap: spacing.sm },
});
