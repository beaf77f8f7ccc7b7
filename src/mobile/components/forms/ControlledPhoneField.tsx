import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledTextField } from './ControlledTextField';
import type { TextFieldProps } from './TextField';
import type { ControlProps } from './useControlledField';

export function ControlledPhoneField<Values extends FieldValues, Output>(
  props: ControlProps<Values, Output> & Pick<TextFieldProps, 'autoComplete'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <ControlledTextField
      label={t('people.phone')}
      hint={t('common.optional')}
      inputMode="tel"
      autoComplete="off"
      {...props}
    />
  );
}
