import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { hasCriteria } from '../../components/filters/has-criteria';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import type { ExportSelection } from '../../database/export-counts';
import { useExportRowCount, useSaveExport } from '../../hooks/csv-exports';

/** `selection` is null while an export that needs an event has none. */
export function ExportFooter({
  selection,
}: {
  selection: ExportSelection | null;
}): ReactNode {
  const { t } = useTranslation();
  const rowCount = useExportRowCount(selection).data;
  const saveExport = useSaveExport();

  function describeRowCount(count: number): string {
    if (!selection) {
      return t('exports.noEvent');
    }
    if (count > 0) {
      return t('exports.rowCount', { count });
    }
    return t(
      hasCriteria(selection.filter) ? 'exports.noMatches' : 'exports.noRows',
    );
  }

  return (
    <ScreenFooter>
      {rowCount !== undefined && (
        <AppText aria-live="polite" variant="caption" isCentred>
          {describeRowCount(rowCount)}
        </AppText>
      )}
      <Button
        icon="tray-arrow-down"
        label={t('exports.save')}
        isDisabled={!selection || rowCount === 0}
        isBusy={saveExport.isPending}
        onPress={() => selection && saveExport.mutate(selection)}
      />
    </ScreenFooter>
  );
}
