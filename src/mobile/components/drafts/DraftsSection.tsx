import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTerritoryCalendar } from '../../hooks/account';
import { useAssessmentDrafts } from '../../hooks/assessments';
import { useTaskDrafts } from '../../hooks/tasks';
import { formatTimestamp, joinDetails } from '../../locales/formatters';
import { ASSESSMENT_FORM_ROUTES } from '../../navigation/assessment-form-routes';
import { useAppNavigation } from '../../navigation/routes';
import { IconTile } from '../IconTile';
import { ListCard } from '../layout/ListCard';
import { Section } from '../layout/Section';
import { ListRow } from '../ListRow';

export function DraftsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const calendar = useTerritoryCalendar();
  const { data: drafts = [] } = useAssessmentDrafts();
  const { data: taskDrafts = [] } = useTaskDrafts();

  if (drafts.length + taskDrafts.length === 0) {
    return null;
  }
  return (
    <Section title={t('drafts.title')}>
      <ListCard>
        {drafts.map(
          ({ draft: { id, assetId, eventId, type }, assetName, updatedAt }) => (
            <ListRow
              key={id}
              title={assetName ?? t('assets.unknown')}
              subtitle={joinDetails(
                t(`assessment.types.${type}.label`),
                formatTimestamp(t, updatedAt, calendar),
              )}
              leading={<IconTile icon="pencil-outline" tone="violet" />}
              onPress={() =>
                navigation.navigate(ASSESSMENT_FORM_ROUTES[type], {
                  assetId,
                  eventId,
                })
              }
            />
          ),
        )}
        {taskDrafts.map(({ draft: { id, task, purpose }, updatedAt }) => (
          <ListRow
            key={id}
            title={task.title}
            subtitle={joinDetails(
              t(`taskNote.${purpose}.title`),
              formatTimestamp(t, updatedAt, calendar),
            )}
            leading={<IconTile icon="pencil-outline" tone="violet" />}
            onPress={() =>
              navigation.navigate('TaskNote', { taskId: task.id, purpose })
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
