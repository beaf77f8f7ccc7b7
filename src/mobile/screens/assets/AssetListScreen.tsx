import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { AssetBrowser } from './AssetBrowser';

export function AssetsTabScreen(): ReactNode {
  return <AssetBrowser exit="none" />;
}

/** The list behind a count. It leaves the filters of the Assets tab as they are. */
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
