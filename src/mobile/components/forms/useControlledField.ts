import { use, useLayoutEffect, useState } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeFieldError } from '../../locales/error-text';
import { SaveErrorContext } from './SaveErrorContext';

export interface ControlProps<
  Values extends FieldValues,
  Output,
  Name = FieldPath<Values>,
> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

interface ControlledField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends Pick<ControllerRenderProps<Values, Name>, 'ref' | 'value'> {
  onChange: (value: unknown) => void;
  error: string | undefined;
}

/** `error` is the field's validation error, or else a server error that names it, until its next edit. */
export function useControlledField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>({
  control,
  name,
}: ControlProps<Values, Output, Name>): ControlledField<Values, Name> {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const saveError = use(SaveErrorContext);
  const [outdatedError, setOutdatedError] = useState<Error>();
  const serverMessage =
    saveError && saveError.error !== outdatedError
      ? describeFieldError(t, saveError.error, name)
      : undefined;

  useLayoutEffect(() => {
    if (serverMessage !== undefined) {
      saveError?.markErrorDisplayed(saveError.error);
    }
  }, [saveError, serverMessage]);

  return {
    ref,
    value,
    onChange(nextValue) {
      setOutdatedError(saveError?.error);
      onChange(nextValue);
    },
    error: fieldState.error?.message ?? serverMessage,
  };
}
