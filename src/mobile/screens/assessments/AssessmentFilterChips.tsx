import { RATINGS } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../components/filters/FilterChip';
import { Chip } from '../../components/selection/Chip';
import {
  listAssessmentTypeOptions,
  listRatingOptions,
} from '../../components/selection/option-lists';
import type { AssessmentFilter } from '../../database/assessment-filter';
import { useAssessorIds } from '../../hooks/assessments';
import { useUsers } from '../../hooks/people';
import { formatDate } from '../../locales/formatters';

export function AssessmentFilterChips({
  filter,
  onChange,
}: {
  filter: AssessmentFilter;
  onChange: (changes: AssessmentFilter) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { data: users = [] } = useUsers();
  const { data: eventAssessorIds = [] } = useAssessorIds(filter.eventId);
  const assessorOptions = users
    .filter(user => eventAssessorIds.includes(user.id))
    .map(user => ({ value: user.id, label: user.displayName }));
  return (
    <>
      {filter.date !== undefined && (
        <Chip
          role="checkbox"
          icon="close"
          label={formatDate(filter.date)}
          isSelected
          onPress={() => onChange({ date: undefined })}
        />
      )}
      <FilterChip
        title={t('assets.rating')}
        options={listRatingOptions(t, RATINGS)}
        values={filter.ratings}
        onChange={ratings => onChange({ ratings })}
      />
      <FilterChip
        title={t('assessmentList.type')}
        options={listAssessmentTypeOptions(t)}
        values={filter.types}
        onChange={types => onChange({ types })}
      />
      {assessorOptions.length > 0 && (
        <FilterChip
          title={t('roles.assessor')}
          options={assessorOptions}
          values={filter.assessorIds}
          onChange={assessorIds => onChange({ assessorIds })}
        />
      )}
    </>
  );
}
