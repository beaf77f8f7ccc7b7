import type { CalendarDate, DisasterEvent } from '@standfast/domain';
import type { TaskFilter } from '../../database/task-filter';
import { useListGroupAssetIds } from '../../hooks/analysis';
import { useAppNavigation } from '../../navigation/routes';
import type { AssetGroup } from '../../services/analysis/asset-groups';

export interface DrillDown {
  openAssessments: (date: CalendarDate) => void;
  openAssets: (group: AssetGroup, title: string) => void;
  openTasks: (filter: TaskFilter) => void;
}

/** Opens the list of the records that a figure of `event`'s analysis counts. */
export function useDrillDown(event: DisasterEvent): DrillDown {
  const navigation = useAppNavigation();
  const listAssetIds = useListGroupAssetIds(event);
  const eventId = event.id;
  return {
    openAssessments: date =>
      navigation.navigate('AssessmentList', { filter: { eventId, date } }),
    openAssets: (group, title) =>
      listAssetIds.mutate(group, {
        onSuccess: assetIds =>
          navigation.navigate('AssetList', {
            title,
            criteria: { eventId, assetIds },
          }),
      }),
    openTasks: filter =>
      navigation.navigate('TaskList', {
        filter: { ...filter, eventId, isEventRequired: true },
      }),
  };
}
