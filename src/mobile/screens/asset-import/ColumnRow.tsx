import {
  REQUIRED_IMPORT_FIELDS,
  type ImportField,
  type ImportLayout,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import type { Option } from '../../components/selection/OptionList';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useSheetState } from '../../components/sheets/useSheetState';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../config/theme';

interface ColumnRowProps {
  field: ImportField;
  columns: ImportLayout['columns'];
  selectedHeader: string | null;
  onSelect: (header: string | null) => void;
}

/** Shows the column that `field` is read from, and opens a sheet to change it. */
export function ColumnRow({
  field,
  columns,
  selectedHeader,
  onSelect,
}: ColumnRowProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheetState();
  const label = t(`assetImport.fields.${field}`);
  const column = columns.find(({ header }) => header === selectedHeader);
  const isRequired = REQUIRED_IMPORT_FIELDS.some(name => name === field);
  const options: Option<string | null>[] = [
    ...(isRequired
      ? []
      : [{ value: null, label: t('assetImport.columns.ignore') }]),
    ...columns.map(({ header, example }) => ({
      value: header,
      label: header,
      description: example || undefined,
    })),
  ];

  return (
    <>
      <Touchable onPress={sheet.openSheet} style={styles.row}>
        <AppText color={colors.textSecondary} style={styles.label}>
          {label}
        </AppText>
        <View style={styles.value}>
          {column && (
            <>
              <AppText variant="label" style={styles.valueText}>
                {column.header}
              </AppText>
              <AppText
                variant="caption"
                numberOfLines={1}
                style={styles.valueText}
              >
                {column.example}
              </AppText>
            </>
          )}
          {!column && isRequired && (
            <Pill tone="red" label={t('assetImport.columns.choose')} />
          )}
          {!column && !isRequired && (
            <Pill tone="grey" label={t('assetImport.columns.ignored')} />
          )}
        </View>
        <Icon name="chevron-down" color={colors.iconSecondary} />
      </Touchable>
      <OptionSheet
        state={sheet}
        title={label}
        options={options}
        selectedValue={selectedHeader}
        onSelect={onSelect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1, alignItems: 'flex-end' },
  valueText: { alignSelf: 'stretch', textAlign: 'right' },
});
