import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSheetState } from '../../components/sheets/useSheetState';
import { SyncNotice } from '../../components/sync/SyncNotice';
import type { PendingReview } from '../../database/recommendations';
import {
  useMarkReviewed,
  usePendingReviewPages,
  usePendingReviewSummary,
} from '../../hooks/recommendations';
import { PendingReviewCard } from './PendingReviewCard';

export function RecommendationsScreen(): ReactNode {
  const { t } = useTranslation();
  const pagesQuery = usePendingReviewPages();
  const summary = usePendingReviewSummary();
  const markReviewed = useMarkReviewed();
  const finishSheet = useSheetState();
  const [selectedReview, setSelectedReview] = useState<PendingReview>();

  function confirmFinish(review: PendingReview): void {
    setSelectedReview(review);
    finishSheet.openSheet();
  }

  return (
    <Screen>
      <ScreenHeader title={t('recommendations.title')} subtitle={summary} />
      <PagedList
        query={pagesQuery}
        hasFilterBar={false}
        hasSeparateCards
        renderRow={review => (
          <PendingReviewCard
            review={review}
            isFinishing={
              markReviewed.isPending && markReviewed.variables === review.id
            }
            onFinish={() => confirmFinish(review)}
          />
        )}
        notices={<SyncNotice concern="lastSync" />}
        emptyState={
          <EmptyState
            icon="clipboard-check-outline"
            title={t('recommendations.empty.title')}
            message={t('recommendations.empty.message')}
          />
        }
      />
      {selectedReview && (
        <ConfirmSheet
          state={finishSheet}
          title={t('recommendations.review.title')}
          message={t('recommendations.review.message', {
            count: selectedReview.pendingActionCount,
            assetName: selectedReview.assetName,
          })}
          confirmLabel={t('recommendations.review.action')}
          onConfirm={() => markReviewed.mutate(selectedReview.id)}
        />
      )}
    </Screen>
  );
}
