import type { ImportOptions, ImportResult } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ControlledChipField } from '../../components/forms/ControlledChipField';
import { ControlledPickerField } from '../../components/forms/ControlledPickerField';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormScreen } from '../../components/forms/FormScreen';
import {
  listCategoryOptions,
  listCriticalityOptions,
} from '../../components/selection/option-lists';
import { ConnectionNotice } from '../../components/sync/ConnectionNotice';
import { usePreviewImport } from '../../hooks/asset-import';
import { describeImportError } from '../../locales/import-text';
import type { ImportFile } from '../../services/spreadsheets/asset-import';
import { ColumnMappingField } from './ColumnMappingField';
import { FileSummary } from './FileSummary';
import { RegisterNameField } from './RegisterNameField';
import type { ImportForm } from './useImportForm';
import { useStepHeader } from './useStepHeader';

interface ColumnsStepProps {
  file: ImportFile;
  form: ImportForm;
  onChangeFile: () => void;
  onPreview: (options: ImportOptions, result: ImportResult) => void;
}

export function ColumnsStep({
  file,
  form: { control, handleSubmit },
  onChangeFile,
  onPreview,
}: ColumnsStepProps): ReactNode {
  const { t } = useTranslation();
  const header = useStepHeader('columns');
  const { isDirty, submitCount } = useFormState({ control });
  const previewImport = usePreviewImport();

  const submitForm = handleSubmit(options =>
    previewImport.mutate(
      { document: file.document, options },
      { onSuccess: result => onPreview(options, result) },
    ),
  );

  return (
    <FormScreen
      {...header}
      submitCount={submitCount}
      footer={
        <>
          {previewImport.error && (
            <ErrorNotice
              title={t('assetImport.preview.failed')}
              message={describeImportError(t, previewImport.error)}
            />
          )}
          <Button
            label={t('assetImport.preview.action')}
            isBusy={previewImport.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <ConnectionNotice message={t('assetImport.needsConnection')} />
      <FileSummary file={file} onChangeFile={onChangeFile} />
      <ColumnMappingField control={control} layout={file.layout} />
      <ControlledPickerField
        control={control}
        name="defaultCategory"
        label={t('assetImport.defaults.category')}
        options={listCategoryOptions(t)}
      />
      <ControlledChipField
        control={control}
        name="defaultCriticality"
        label={t('assetImport.defaults.criticality')}
        options={listCriticalityOptions(t).map(option => ({
          ...option,
          description: t('assetImport.defaults.hint'),
        }))}
      />
      <RegisterNameField
        control={control}
        earlierNames={file.layout.registerNames}
      />
      <DiscardGuard hasUnsavedInput={isDirty} />
    </FormScreen>
  );
}
