import {
  sumRatingCounts,
  type DisasterEvent,
  type DisplayRating,
  type EventAnalysis,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { RatingDistribution } from '../../components/ratings/RatingDistribution';
import { formatDate } from '../../locales/formatters';
import { ChartCard } from './ChartCard';
import { DailyChart } from './DailyChart';
import { OverviewFigures } from './OverviewFigures';
import { OverdueChart, TaskStatusChart } from './TaskCharts';
import { useDrillDown } from './useDrillDown';

export function EventOverview({
  event,
  analysis,
}: {
  event: DisasterEvent;
  analysis: EventAnalysis;
}): ReactNode {
  const { t } = useTranslation();
  const { openAssessments, openAssets, openTasks } = useDrillDown(event);
  const { assessmentsPerDay, outOfServicePerDay, ratingDistribution } =
    analysis;
  const assessmentCount = assessmentsPerDay.reduce(
    (sum, day) => sum + day.count,
    0,
  );
  const hasTasks = Object.values(analysis.tasksByStatus).some(
    count => count > 0,
  );
  const initialPage = event.status === 'active' ? 'last' : 'first';

  function openRatedAssets(rating: DisplayRating): void {
    openAssets(
      { kind: 'rating', rating },
      t(`analysis.ratings.listTitles.${rating}`),
    );
  }

  if (assessmentCount === 0 && !hasTasks) {
    return (
      <EmptyState
        icon="chart-box-outline"
        title={t('analysis.empty.title')}
        message={t('analysis.empty.message', { eventName: event.name })}
        action={
          ratingDistribution.unassessed > 0
            ? {
                label: t('analysis.empty.action'),
                onPress: () => openRatedAssets('unassessed'),
              }
            : undefined
        }
      />
    );
  }
  return (
    <>
      <OverviewFigures event={event} analysis={analysis} />
      {assessmentCount > 0 && (
        <DailyChart
          title={t('analysis.assessments.title')}
          caption={t('analysis.assessments.total', { total: assessmentCount })}
          series={assessmentsPerDay}
          tone="blue"
          initialPage={initialPage}
          describeCount={count => t('analysis.assessments.count', { count })}
          onPressDate={openAssessments}
        />
      )}
      <ChartCard
        title={t('analysis.ratings.title')}
        caption={t('analysis.ratings.caption', {
          count: sumRatingCounts(ratingDistribution),
        })}
      >
        <RatingDistribution
          counts={ratingDistribution}
          onPressRating={openRatedAssets}
        />
      </ChartCard>
      <TaskStatusChart analysis={analysis} onPressBar={openTasks} />
      {hasTasks && <OverdueChart analysis={analysis} onPressBar={openTasks} />}
      {outOfServicePerDay.some(day => day.count > 0) && (
        <DailyChart
          title={t('analysis.outOfService.title')}
          caption={t('analysis.outOfService.caption')}
          series={outOfServicePerDay}
          tone="yellow"
          initialPage={initialPage}
          describeCount={count => t('analysis.outOfService.count', { count })}
          onPressDate={date =>
            openAssets(
              { kind: 'outOfService', date },
              t('analysis.outOfService.listTitle', { date: formatDate(date) }),
            )
          }
        />
      )}
    </>
  );
}
