import { ASSESSMENT_TYPES, RATINGS } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { FilterChip } from '../../components/sheets/FilterChip';
import { RATING_ICONS } from '../../config/icons';
import { RATING_TONES } from '../../config/theme';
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
        options={RATINGS.map(value => ({
          value,
          label: t(`ratings.${value}.label`),
          icon: RATING_ICONS[value],
          tone: RATING_TONES[value],
        }))}
        values={filter.ratings}
        onChange={ratings => onChange({ ratings })}
      />
      <FilterChip
        title={t('assessmentList.type')}
        options={ASSESSMENT_TYPES.map(value => ({
          value,
          label: t(`assessment.types.${value}.short`),
        }))}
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
