import { DISPLAY_RATINGS, RATINGS, type ExportKind } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterChip } from '../../components/filters/FilterChip';
import { hasCriteria } from '../../components/filters/has-criteria';
import { TitleRow } from '../../components/layout/TitleRow';
import { WrappingRow } from '../../components/layout/WrappingRow';
import {
  listAssessmentTypeOptions,
  listCategoryOptions,
  listCriticalityOptions,
  listPriorityOptions,
  listRatingOptions,
  listTaskStatusOptions,
} from '../../components/selection/option-lists';
import type { Option } from '../../components/selection/OptionList';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../config/theme';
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
    rating: listRatingOptions(t, kind === 'assets' ? DISPLAY_RATINGS : RATINGS),
    category: listCategoryOptions(t),
    criticality: listCriticalityOptions(t),
    type: listAssessmentTypeOptions(t),
    status: listTaskStatusOptions(t),
    priority: listPriorityOptions(t),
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
