import type { DisasterEvent } from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventSheet } from '../../components/events/EventSheet';
import { FilterBar } from '../../components/filters/FilterBar';
import { IconButton } from '../../components/IconButton';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import { RadioChips } from '../../components/selection/RadioChips';
import { useSheetState } from '../../components/sheets/useSheetState';
import { useAccount } from '../../contexts/AccountContext';
import { useAccountQuery, useEvent } from '../../hooks/account';
import { useLessons } from '../../hooks/lessons';
import { formatCount, joinDetails } from '../../locales/formatters';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { EventLessons } from '../lessons/EventLessons';
import { AnalysisLoader } from './AnalysisLoader';
import { ContractorAnalysis } from './ContractorAnalysis';
import { EventOverview } from './EventOverview';

const SECTION_NAMES = ['overview', 'contractors', 'lessons'] as const;
type SectionName = (typeof SECTION_NAMES)[number];

function AnalysisHeader({ event }: { event: DisasterEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { events } = useAccount();
  const eventSheet = useSheetState();
  return (
    <>
      <ScreenHeader
        title={t('analysis.title')}
        subtitle={event.name}
        trailing={
          <>
            {events.length > 1 && (
              <IconButton
                icon="swap-horizontal"
                label={t('analysis.changeEvent')}
                onPress={eventSheet.openSheet}
              />
            )}
            <IconButton
              icon="tray-arrow-down"
              label={t('exports.title')}
              onPress={() =>
                navigation.navigate('Exports', { eventId: event.id })
              }
            />
          </>
        }
      />
      <EventSheet
        state={eventSheet}
        title={t('analysis.changeEvent')}
        events={events}
        selectedEventId={event.id}
        onSelect={eventId => navigation.setParams({ eventId })}
      />
    </>
  );
}

function AnalysisSections({ event }: { event: DisasterEvent }): ReactNode {
  const { t } = useTranslation();
  const [sectionName, setSectionName] = useState<SectionName>('overview');
  const lessonCount = useLessons([event.id]).data?.length ?? 0;
  // On a narrow screen, the three chips fit only without the count.
  const isLessonCountShown = !useIsNarrowScreen() && lessonCount > 0;
  const SectionContent =
    sectionName === 'overview' ? EventOverview : ContractorAnalysis;
  return (
    <>
      <FilterBar>
        <RadioChips
          label={t('analysis.title')}
          options={SECTION_NAMES.map(name => ({
            value: name,
            label: joinDetails(
              t(`analysis.sections.${name}`),
              name === 'lessons' &&
                isLessonCountShown &&
                formatCount(lessonCount),
            ),
          }))}
          selectedValue={sectionName}
          onSelect={setSectionName}
        />
      </FilterBar>
      {sectionName === 'lessons' ? (
        <EventLessons key={event.id} eventId={event.id} />
      ) : (
        // Remounting scrolls back to the top, and resets the visible days of each chart.
        <AnalysisLoader key={`${event.id}:${sectionName}`} eventId={event.id}>
          {analysis => <SectionContent event={event} analysis={analysis} />}
        </AnalysisLoader>
      )}
    </>
  );
}

export function AnalysisScreen({ route }: ScreenProps<'Analysis'>): ReactNode {
  const { t } = useTranslation();
  // The account holds every event, so a change of event has no loading state that unmounts the screen.
  const { isError, refetch } = useAccountQuery();
  const data = useEvent(route.params.eventId);
  return (
    <RecordLoader
      title={t('analysis.title')}
      query={{ data, isError, refetch }}
    >
      {event => (
        <Screen>
          <AnalysisHeader event={event} />
          <AnalysisSections event={event} />
        </Screen>
      )}
    </RecordLoader>
  );
}
