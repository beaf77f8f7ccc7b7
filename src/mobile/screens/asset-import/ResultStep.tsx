import type { ImportResult } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { describeImportCounts } from '../../locales/import-text';
import { useAppNavigation } from '../../navigation/routes';
import { ImportReport } from './ImportReport';
import { StatusCard } from './StatusCard';

export function ResultStep({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('assetImport.title')} exit="close" />
      <ScrollBody>
        <StatusCard
          icon="check-bold"
          title={t('assetImport.finished')}
          message={describeImportCounts(t, result)}
        />
        <ImportReport result={result} />
      </ScrollBody>
      <ScreenFooter>
        <Button
          label={t('assetImport.viewAssets')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Assets' })}
        />
      </ScreenFooter>
    </Screen>
  );
}
