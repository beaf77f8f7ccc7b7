import { useNavigation } from '@react-navigation/native';
import type { ImportResult } from '@standfast/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useSession } from '../contexts/SessionContext';
import { describeImportCounts } from '../locales/import-text';
import {
  commitImport,
  openImportFile,
  previewImport,
  type ImportFile,
  type ImportInput,
} from '../services/spreadsheets/asset-import';
import { useFormAction } from './actions';

export type ImportMutation = UseMutationResult<
  ImportResult,
  Error,
  ImportInput
>;

export function useOpenImportFile(): UseMutationResult<
  ImportFile | null,
  Error,
  void
> {
  return useFormAction(openImportFile);
}

export function usePreviewImport(): ImportMutation {
  return useFormAction(previewImport);
}

/** The import continues when the user leaves the screen, and then reports its outcome in a toast. */
export function useCommitImport(): ImportMutation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  return useMutation({
    mutationFn: input => commitImport(session, input),
    onSuccess(result) {
      if (!navigation.isFocused()) {
        Toast.show({
          type: 'success',
          text1: t('assetImport.finished'),
          text2: describeImportCounts(t, result),
        });
      }
    },
    onError() {
      if (!navigation.isFocused()) {
        Toast.show({
          type: 'error',
          text1: t('assetImport.interrupted.title'),
          text2: t('assetImport.interrupted.message'),
        });
      }
    },
  });
}
