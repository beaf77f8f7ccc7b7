import type { Asset } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsset } from '../../hooks/assets';
import { RecordLoader } from '../layout/RecordLoader';

export function AssetLoader({
  assetId,
  children,
}: {
  assetId: string;
  children: (asset: Asset) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const assetQuery = useAsset(assetId);
  return (
    <RecordLoader title={t('assets.asset')} query={assetQuery}>
      {children}
    </RecordLoader>
  );
}
