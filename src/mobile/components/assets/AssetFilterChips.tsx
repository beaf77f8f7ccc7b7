import { DISPLAY_RATINGS } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssetCriteria } from '../../hooks/assets';
import { EventFilterChip } from '../events/EventFilterChip';
import { FilterChip } from '../filters/FilterChip';
import {
  listCategoryOptions,
  listCriticalityOptions,
  listRatingOptions,
} from '../selection/option-lists';
import { AssessorFilterChip } from './AssessorFilterChip';

interface AssetFilterChipsProps {
  criteria: AssetCriteria;
  onChange: (criteria: AssetCriteria) => void;
}

export function AssetFilterChips({
  criteria,
  onChange,
}: AssetFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EventFilterChip
        eventId={criteria.eventId}
        onChange={eventId => onChange({ ...criteria, eventId })}
      />
      <FilterChip
        title={t('assets.rating')}
        options={listRatingOptions(t, DISPLAY_RATINGS)}
        values={criteria.ratings}
        onChange={ratings => onChange({ ...criteria, ratings })}
      />
      <AssessorFilterChip
        assessorId={criteria.assessorId}
        onChange={assessorId => onChange({ ...criteria, assessorId })}
      />
      <FilterChip
        title={t('assets.category')}
        options={listCategoryOptions(t)}
        values={criteria.categories}
        onChange={categories => onChange({ ...criteria, categories })}
      />
      <FilterChip
        title={t('assets.criticality')}
        options={listCriticalityOptions(t)}
        values={criteria.criticalities}
        onChange={criticalities => onChange({ ...criteria, criticalities })}
      />
    </>
  );
}
