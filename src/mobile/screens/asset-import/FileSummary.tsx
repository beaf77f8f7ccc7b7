import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { formatFileSize, joinDetails } from '../../locales/formatters';
import type { ImportFile } from '../../services/spreadsheets/asset-import';

export function FileSummary({
  file: { document, layout },
  onChangeFile,
}: {
  file: ImportFile;
  onChangeFile: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { rowCount, sheetName, ignoredSheetNames } = layout;
  return (
    <>
      <ListCard>
        <ListRow
          title={document.name}
          subtitle={joinDetails(
            t('assetImport.file.rowCount', { count: rowCount }),
            document.byteCount !== null && formatFileSize(document.byteCount),
          )}
          leading={<IconTile icon="file-table-outline" tone="blue" />}
          trailing={
            <IconButton
              variant="plain"
              icon="close"
              label={t('assetImport.file.change')}
              onPress={onChangeFile}
            />
          }
        />
      </ListCard>
      {ignoredSheetNames.length > 0 && (
        <Notice
          tone="blue"
          icon="table-multiple"
          title={t('assetImport.ignoredSheets.title', { sheetName })}
          message={t('assetImport.ignoredSheets.message', {
            names: ignoredSheetNames.join(', '),
          })}
        />
      )}
    </>
  );
}
