import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { AssetBrowser } from './AssetBrowser';

export function AssetsTabScreen(): ReactNode {
  return <AssetBrowser exit="none" />;
}

/** Opened from a count. Its filter state is independent of the Assets tab. */
export function AssetListScreen({
  route,
}: ScreenProps<'AssetList'>): ReactNode {
  return (
    <AssetBrowser
      exit="back"
      title={route.params.title}
      initialCriteria={route.params.criteria}
      isInitiallyNearestFirst={route.params.isNearestFirst}
    />
  );
}

export function AssetPickerScreen({
  navigation,
  route,
}: ScreenProps<'AssetPicker'>): ReactNode {
  return (
    <AssetBrowser
      exit="back"
      onPick={assetId =>
        navigation.replace(route.params.nextScreen, { assetId })
      }
    />
  );
}
