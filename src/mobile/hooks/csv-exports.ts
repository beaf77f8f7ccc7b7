import {
  keepPreviousData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import {
  countExportRows,
  type ExportSelection,
} from '../database/export-counts';
import type { SaveStatus } from '../device/document-picker';
import type { UserSession } from '../services/session/user-session';
import { saveImportTemplate } from '../services/spreadsheets/asset-import';
import { saveExport } from '../services/spreadsheets/csv-exports';
import { useAction } from './actions';
import { useLocalQuery } from './local-queries';

/** Reports the outcome in a toast, unless the user cancelled the dialog. */
function useSaveFile<Input = void>(
  saveFile: (session: UserSession, input: Input) => Promise<SaveStatus>,
): UseMutationResult<void, Error, Input> {
  const { t } = useTranslation();
  return useAction(async (session, input: Input) => {
    const status = await saveFile(session, input);
    if (status !== 'cancelled') {
      Toast.show({
        type: status === 'saved' ? 'success' : 'error',
        text1: t(`exports.${status}.title`),
        text2: t(`exports.${status}.message`),
      });
    }
  });
}

export function useSaveExport(): UseMutationResult<
  void,
  Error,
  ExportSelection
> {
  return useSaveFile(saveExport);
}

export function useSaveImportTemplate(): UseMutationResult<void, Error, void> {
  return useSaveFile(saveImportTemplate);
}

/** Zero when `selection` is null. */
export function useExportRowCount(
  selection: ExportSelection | null,
): UseQueryResult<number> {
  return useLocalQuery(
    ['exportRowCount', selection],
    async ({ database }) =>
      selection ? countExportRows(database, selection) : 0,
    { placeholderData: keepPreviousData },
  );
}
