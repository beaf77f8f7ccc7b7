import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FilterBar } from '../../components/filters/FilterBar';
import { hasCriteria } from '../../components/filters/has-criteria';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useSheetState } from '../../components/sheets/useSheetState';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { useEvent } from '../../hooks/account';
import {
  useAssessmentCounts,
  useAssessmentPages,
} from '../../hooks/assessments';
import { joinDetails } from '../../locales/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { AssessmentFilterChips } from './AssessmentFilterChips';
import { ListedAssessmentRow, type RowMenu } from './ListedAssessmentRow';

function NoAssessments({
  isFiltered,
  onClear,
}: {
  isFiltered: boolean;
  onClear: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return isFiltered ? (
    <EmptyState
      icon="magnify"
      title={t('assessmentList.noMatches.title')}
      message={t('assessmentList.noMatches.message')}
      action={{ label: t('common.clearFilters'), onPress: onClear }}
    />
  ) : (
    <EmptyState
      icon="clipboard-text-outline"
      title={t('assessmentList.empty.title')}
      message={t('assessmentList.empty.message')}
    />
  );
}

export function AssessmentListScreen({
  route,
}: ScreenProps<'AssessmentList'>): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(route.params.filter);
  const { eventId, ...criteria } = filter;
  const isFiltered = hasCriteria(criteria);
  const event = useEvent(eventId);
  const pagesQuery = useAssessmentPages(filter);
  const { data: counts } = useAssessmentCounts(filter);
  // The screen owns the sheet, because a sync can recycle a row while its menu is open.
  const menuSheet = useSheetState();
  const [menu, setMenu] = useState<RowMenu>();

  function openMenu(rowMenu: RowMenu): void {
    setMenu(rowMenu);
    menuSheet.openSheet();
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('assessmentList.title')}
        subtitle={joinDetails(
          event?.name,
          counts &&
            t(isFiltered ? 'common.foundCount' : 'assessmentList.count', {
              count: counts.assessmentCount,
            }),
          counts &&
            counts.voidedCount > 0 &&
            t('assessmentList.voidedCount', {
              voidedCount: counts.voidedCount,
            }),
        )}
      />
      <FilterBar>
        <AssessmentFilterChips
          filter={filter}
          onChange={changes => setFilter({ ...filter, ...changes })}
        />
      </FilterBar>
      <PagedList
        filter={filter}
        query={pagesQuery}
        renderRow={assessment => (
          <ListedAssessmentRow assessment={assessment} onOpenMenu={openMenu} />
        )}
        notices={<SyncNotice concern="lastSync" />}
        emptyState={
          <NoAssessments
            isFiltered={isFiltered}
            onClear={() => setFilter({ eventId })}
          />
        }
      />
      {menu && (
        <MenuSheet state={menuSheet} title={menu.title} items={[menu.item]} />
      )}
    </Screen>
  );
}
