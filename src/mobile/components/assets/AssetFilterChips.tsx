import {
  ASSET_CATEGORIES,
  CRITICALITIES,
  DISPLAY_RATINGS,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CATEGORY_ICONS,
  CRITICALITY_ICONS,
  RATING_ICONS,
} from '../../config/icons';
import { RATING_TONES } from '../../config/theme';
import type { AssetCriteria } from '../../hooks/assets';
import { EventFilterChip } from '../events/EventFilterChip';
import { FilterChip } from '../sheets/FilterChip';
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
      <AssessorFilterChip
        assessorId={criteria.assessorId}
        onChange={assessorId => onChange({ ...criteria, assessorId })}
      />
      <FilterChip
        title={t('assets.rating')}
        options={DISPLAY_RATINGS.map(value => ({
          value,
          label: t(`ratings.${value}.label`),
          icon: RATING_ICONS[value],
          tone: RATING_TONES[value],
        }))}
        values={criteria.ratings}
        onChange={ratings => onChange({ ...criteria, ratings })}
      />
      <FilterChip
        title={t('assets.category')}
        options={ASSET_CATEGORIES.map(value => ({
          value,
          label: t(`categories.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        values={criteria.categories}
        onChange={categories => onChange({ ...criteria, categories })}
      />
      <FilterChip
        title={t('assets.criticality')}
        options={CRITICALITIES.map(value => ({
          value,
          label: t(`criticalities.${value}`),
          icon: CRITICALITY_ICONS[value],
        }))}
        values={criteria.criticalities}
        onChange={criticalities => onChange({ ...criteria, criticalities })}
      />
    </>
  );
}
