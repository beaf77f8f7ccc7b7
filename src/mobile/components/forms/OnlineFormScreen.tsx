import type { UseMutationResult } from '@tanstack/react-query';
import {
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../locales/error-text';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { SyncNotice } from '../sync/SyncNotice';
import { DiscardGuard } from './DiscardGuard';
import { FormScreen } from './FormScreen';
import { SaveErrorContext } from './SaveErrorContext';

interface OnlineFormScreenProps<Result> {
  title: string;
  subtitle?: string;
  submitLabel: string;
  isDestructive?: boolean;
  formState: { isDirty: boolean; submitCount: number };
  mutation: Pick<UseMutationResult<Result>, 'data' | 'error' | 'isPending'>;
  onSubmit: () => Promise<void>;
  /** Called once `DiscardGuard` is off, so it can navigate away. */
  onSaved: (result: Result) => void;
}

/**
 * A form that is saved by a direct call to the server. A failed save keeps the input,
 * and its error shows beside the field that it names, or otherwise in the footer.
 */
export function OnlineFormScreen<Result>({
  title,
  subtitle,
  submitLabel,
  isDestructive = false,
  formState: { isDirty, submitCount },
  mutation: { data, error, isPending },
  onSubmit,
  onSaved,
  children,
}: PropsWithChildren<OnlineFormScreenProps<Result>>): ReactNode {
  const { t } = useTranslation();
  const notifySaved = useEffectEvent(onSaved);
  const [fieldError, setFieldError] = useState<Error | null>(null);
  const isSaved = data !== undefined;

  useEffect(() => {
    if (data !== undefined) {
      notifySaved(data);
    }
  }, [data]);

  return (
    <FormScreen
      title={title}
      subtitle={subtitle}
      submitCount={submitCount}
      saveError={error}
      footer={
        <>
          {error && error !== fieldError && (
            <ErrorNotice
              title={t('common.notSaved')}
              message={describeError(t, error)}
            />
          )}
          <Button
            label={submitLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isPending || isSaved}
            onPress={() => void onSubmit()}
          />
        </>
      }
    >
      <SyncNotice concern="onlineWrite" />
      <SaveErrorContext
        value={error && { error, markErrorDisplayed: setFieldError }}
      >
        {children}
      </SaveErrorContext>
      <DiscardGuard hasUnsavedInput={isDirty && !isSaved} />
    </FormScreen>
  );
}
