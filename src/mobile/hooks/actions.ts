import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useSession } from '../contexts/SessionContext';
import { describeError } from '../locales/error-text';
import type { UserSession } from '../services/session/user-session';

/** A mutation whose failure is shown by the form that runs it. */
export function useFormAction<Result, Input = void>(
  runAction: (session: UserSession, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const session = useSession();
  return useMutation({ mutationFn: input => runAction(session, input) });
}

/** A mutation that has no form to show its failure in, and so reports it in a toast. */
export function useAction<Result, Input = void>(
  runAction: (session: UserSession, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { t } = useTranslation();
  const session = useSession();
  return useMutation({
    mutationFn: input => runAction(session, input),
    onError: error =>
      Toast.show({
        type: 'error',
        text1: t('common.actionFailed'),
        text2: describeError(t, error),
      }),
  });
}
