import type { ExportSelection } from '../../database/export-counts';
import type { SaveStatus } from '../../device/document-picker';
import type { SessionResources } from '../session/session-resources';

export async function saveExport(
  { apiClient, device }: SessionResources,
  selection: ExportSelection,
): Promise<SaveStatus> {
  const document = await apiClient.downloadCsv({
    url:
      selection.kind === 'assets'
        ? '/exports/assets.csv'
        : `/events/${selection.eventId}/exports/${selection.kind}.csv`,
    params: Object.fromEntries(
      Object.entries(selection.filter)
        .filter(([, values]) => values.length > 0)
        .map(([name, values]) => [name, values.join(',')]),
    ),
  });
  return device.documentPicker.saveCsv(document);
}
