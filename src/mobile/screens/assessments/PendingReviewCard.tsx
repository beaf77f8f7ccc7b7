import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListedRating } from '../../components/assessments/ListedRating';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { RATING_TONES, spacing } from '../../config/theme';
import type { PendingReview } from '../../database/recommendations';
import { useTerritoryCalendar } from '../../hooks/account';
import { useUserName } from '../../hooks/local-queries';
import {
  formatCost,
  formatTimestamp,
  joinDetails,
} from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { RecommendedActionRow } from './RecommendedActionRow';

interface PendingReviewCardProps {
  review: PendingReview;
  isFinishing: boolean;
  onFinish: () => void;
}

export function PendingReviewCard({
  review,
  isFinishing,
  onFinish,
}: PendingReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const calendar = useTerritoryCalendar();
  const assessorName = useUserName(review.assessorId);
  const { id, assetId, rating, estCost } = review;
  return (
    <ListCard>
      <ListRow
        title={review.assetName}
        subtitle={joinDetails(
          assessorName,
          formatTimestamp(t, review.capturedAt, calendar),
        )}
        leading={
          <IconTile icon="clipboard-list-outline" tone={RATING_TONES[rating]} />
        }
        onPress={() =>
          navigation.navigate('AssessmentDetail', { assetId, assessmentId: id })
        }
      >
        <ListedRating assessment={review} />
        {estCost !== null && (
          <AppText variant="caption">
            {t('assessment.cost.summary', { cost: formatCost(estCost) })}
          </AppText>
        )}
      </ListRow>
      {review.recommendedActions.map((_, actionIndex) => (
        <RecommendedActionRow
          key={`${id}/${actionIndex}`}
          assessment={review}
          actionIndex={actionIndex}
          tasks={review.tasks}
          canCreateTask
        />
      ))}
      <Button
        variant="secondary"
        label={t('recommendations.review.action')}
        isBusy={isFinishing}
        onPress={onFinish}
        style={styles.finishButton}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  finishButton: { marginVertical: spacing.xs, borderWidth: 0 },
});
