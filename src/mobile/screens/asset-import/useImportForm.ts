import {
  columnMappingSchema,
  getDefaultRegisterName,
  importOptionsSchema,
  listUnmappedRequiredFields,
} from '@standfast/domain';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useValidatedForm } from '../../hooks/forms';
import type { ImportFile } from '../../services/spreadsheets/asset-import';

/** The phone sends a complete mapping, so the server imports exactly the columns on screen. */
const formSchema = importOptionsSchema.extend({
  columnMapping: columnMappingSchema,
});

export type ImportForm = UseFormReturn<
  z.input<typeof formSchema>,
  unknown,
  z.output<typeof formSchema>
>;

export function useImportForm({ document, layout }: ImportFile): ImportForm {
  const { t } = useTranslation();
  return useValidatedForm(
    formSchema.refine(
      ({ columnMapping }) =>
        listUnmappedRequiredFields(columnMapping).length === 0,
      { path: ['columnMapping'], error: t('assetImport.columns.missing') },
    ),
    {
      ...importOptionsSchema.omit({ registerName: true }).parse({}),
      registerName: getDefaultRegisterName(document.name),
      columnMapping: layout.columnMapping,
    },
  );
}
