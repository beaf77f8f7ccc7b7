import {
  ASSESSMENT_TYPES,
  ASSET_CATEGORIES,
  CRITICALITIES,
  DISPLAY_RATINGS,
  RATINGS,
  TASK_PRIORITIES,
  TASK_STATUSES,
  type ExportKind,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasCriteria } from '../../components/has-criteria';
import { TitleRow } from '../../components/layout/TitleRow';
import { WrappingRow } from '../../components/layout/WrappingRow';
import { FilterChip } from '../../components/sheets/FilterChip';
import type { Option } from '../../components/sheets/OptionList';
import { TextButton } from '../../components/TextButton';
import {
  CATEGORY_ICONS,
  CRITICALITY_ICONS,
  RATING_ICONS,
} from '../../config/icons';
import { RATING_TONES, spacing } from '../../config/theme';
import type {
  ExportFilter,
  ExportFilterName,
} from '../../database/export-counts';

const FILTER_NAMES: Record<ExportKind, ExportFilterName[]> = {
  assets: ['rating', 'category', 'criticality'],
  assessments: ['rating', 'type'],
  tasks: ['status', 'priority'],
  lessons: [],
};

interface ExportFiltersProps {
  kind: ExportKind;
  filter: ExportFilter;
  onChange: (filter: ExportFilter) => void;
}

export function ExportFilters({
  kind,
  filter,
  onChange,
}: ExportFiltersProps): ReactNode {
  const { t } = useTranslation();
  const options: Record<ExportFilterName, Option<string>[]> = {
    rating: (kind === 'assets' ? DISPLAY_RATINGS : RATINGS).map(value => ({
      value,
      label: t(`ratings.${value}.label`),
      icon: RATING_ICONS[value],
      tone: RATING_TONES[value],
    })),
    category: ASSET_CATEGORIES.map(value => ({
      value,
      label: t(`categories.${value}`),
      icon: CATEGORY_ICONS[value],
    })),
    criticality: CRITICALITIES.map(value => ({
      value,
      label: t(`criticalities.${value}`),
      icon: CRITICALITY_ICONS[value],
    })),
    type: ASSESSMENT_TYPES.map(value => ({
      value,
      label: t(`assessment.types.${value}.short`),
    })),
    status: TASK_STATUSES.map(value => ({
      value,
      label: t(`taskStatuses.${value}`),
    })),
    priority: TASK_PRIORITIES.map(value => ({
      value,
      label: t(`priorities.${value}`),
    })),
  };

  if (FILTER_NAMES[kind].length === 0) {
    return null;
  }
  return (
    <View style={styles.filters}>
      <TitleRow variant="label" title={t('exports.filters')}>
        {hasCriteria(filter) && (
          <TextButton
            label={t('common.clearFilters')}
            onPress={() => onChange({})}
          />
        )}
      </TitleRow>
      <WrappingRow>
        {FILTER_NAMES[kind].map(name => (
          <FilterChip
            key={name}
            title={t(`exports.filterTitles.${name}`)}
            options={options[name]}
            values={filter[name]}
            onChange={values => onChange({ ...filter, [name]: values })}
          />
        ))}
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm },
});
