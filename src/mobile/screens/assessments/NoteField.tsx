import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import type { DraftFieldProps } from './field-props';

export function NoteField({
  draft,
  errors,
  onChange,
}: DraftFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('assessment.note')}
      hint={t('common.optional')}
      placeholder={t('assessment.notePlaceholder')}
      multiline
      value={draft.note}
      error={errors.note}
      onChangeText={note => onChange({ note })}
    />
  );
}
