import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ListRow } from '../../components/ListRow';
import { ConnectionNotice } from '../../components/sync/ConnectionNotice';
import { useSaveImportTemplate } from '../../hooks/csv-exports';
import { describeImportError } from '../../locales/import-text';
import { StatusCard } from './StatusCard';
import { useStepHeader } from './useStepHeader';

const HINTS = [
  { name: 'required', icon: 'map-marker-outline' },
  { name: 'optional', icon: 'pound' },
  { name: 'repeatable', icon: 'shield-sync-outline' },
] as const;

interface FileStepProps {
  error: Error | null;
  isOpening: boolean;
  onChooseFile: () => void;
}

export function FileStep({
  error,
  isOpening,
  onChooseFile,
}: FileStepProps): ReactNode {
  const { t } = useTranslation();
  const header = useStepHeader('file');
  const saveTemplate = useSaveImportTemplate();
  return (
    <Screen>
      <ScreenHeader {...header} />
      <ScrollBody>
        <ConnectionNotice message={t('assetImport.needsConnection')} />
        <StatusCard
          icon="file-table-outline"
          title={t('assetImport.file.title')}
          message={t('assetImport.file.message')}
        />
        <ListCard>
          {HINTS.map(({ name, icon }) => (
            <ListRow
              key={name}
              title={t(`assetImport.file.${name}.title`)}
              subtitle={t(`assetImport.file.${name}.message`)}
              leading={<IconTile icon={icon} />}
            />
          ))}
        </ListCard>
        <Button
          variant="secondary"
          icon="tray-arrow-down"
          label={t('assetImport.file.saveTemplate')}
          isBusy={saveTemplate.isPending}
          onPress={saveTemplate.mutate}
        />
      </ScrollBody>
      <ScreenFooter>
        {error && (
          <ErrorNotice
            icon="file-alert-outline"
            title={t('assetImport.file.failed')}
            message={describeImportError(t, error)}
          />
        )}
        <Button
          icon="folder-open-outline"
          label={t(`assetImport.file.${isOpening ? 'opening' : 'choose'}`)}
          isBusy={isOpening}
          onPress={onChooseFile}
        />
      </ScreenFooter>
    </Screen>
  );
}
