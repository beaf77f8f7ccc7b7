import {
  EXPORT_ONLY_IMPORT_FIELDS,
  IMPORT_FIELDS,
  type ImportField,
  type ImportLayout,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/forms/FormField';
import { useControlledField } from '../../components/forms/useControlledField';
import { ListCard } from '../../components/layout/ListCard';
import { ColumnRow } from './ColumnRow';
import type { ImportForm } from './useImportForm';

export function ColumnMappingField({
  control,
  layout,
}: {
  control: ImportForm['control'];
  layout: ImportLayout;
}): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, error } = useControlledField({
    control,
    name: 'columnMapping',
  });
  const hiddenFields: ImportField[] = EXPORT_ONLY_IMPORT_FIELDS.filter(
    field => layout.columnMapping[field] === null,
  );
  return (
    <FormField
      label={t('assetImport.columns.title')}
      hint={t('assetImport.columns.hint', {
        rowNumber: layout.headerRowNumber,
      })}
      error={error}
    >
      <ListCard>
        {IMPORT_FIELDS.filter(field => !hiddenFields.includes(field)).map(
          field => (
            <ColumnRow
              key={field}
              field={field}
              columns={layout.columns}
              selectedHeader={value[field]}
              onSelect={header => onChange({ ...value, [field]: header })}
            />
          ),
        )}
      </ListCard>
    </FormField>
  );
}
