import {
  COMPLETED_TASK_STATUSES,
  type DisasterEvent,
  type EventAnalysis,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { formatCount } from '../../locales/formatters';
import { formatCompactCost, formatDays } from './analysis-formatters';
import { FigureTile } from './FigureTile';
import { useDrillDown } from './useDrillDown';

export function OverviewFigures({
  event,
  analysis,
}: {
  event: DisasterEvent;
  analysis: EventAnalysis;
}): ReactNode {
  const { t } = useTranslation();
  const { openAssets, openTasks } = useDrillDown(event);
  const { estimatedAssetCount, returnedAssetCount } = analysis;
  const lastDay = analysis.outOfServicePerDay.at(-1);
  const outOfServiceCaption = t(`analysis.outOfService.${event.status}`);

  function formatMedian(days: number | null): string | null {
    return days === null ? null : formatDays(t, days);
  }

  return (
    <View style={styles.grid}>
      <FigureTile
        figure={formatMedian(analysis.medianCompletionDays)}
        placeholder={t('analysis.completion.empty')}
        caption={t('analysis.completion.caption')}
        onPress={() => openTasks({ statuses: COMPLETED_TASK_STATUSES })}
      />
      <FigureTile
        figure={
          estimatedAssetCount === 0
            ? null
            : formatCompactCost(analysis.estimatedRepairCost)
        }
        placeholder={t('analysis.cost.empty')}
        caption={t('analysis.cost.caption', { count: estimatedAssetCount })}
        onPress={() =>
          openAssets({ kind: 'estimated' }, t('analysis.cost.title'))
        }
      />
      {lastDay && (
        <FigureTile
          figure={formatCount(lastDay.count)}
          caption={outOfServiceCaption}
          onPress={() =>
            openAssets(
              { kind: 'outOfService', date: lastDay.date },
              outOfServiceCaption,
            )
          }
        />
      )}
      <FigureTile
        figure={formatMedian(analysis.medianReturnToServiceDays)}
        placeholder={t('analysis.returned.empty')}
        caption={t('analysis.returned.caption', { count: returnedAssetCount })}
        onPress={() =>
          openAssets({ kind: 'returned' }, t('analysis.returned.title'))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
