import { StackActions } from '@react-navigation/native';
import type { Asset } from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetLoader } from '../../components/assets/AssetLoader';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PositionPicker } from '../../components/map/PositionPicker';
import {
  getDistrictViewBounds,
  getSiteViewBounds,
} from '../../components/map/view-bounds';
import { useAccount } from '../../contexts/AccountContext';
import { useSession } from '../../contexts/SessionContext';
import type { MapMarker } from '../../device/map-view';
import { useRecentFix } from '../../hooks/location';
import type { ScreenProps } from '../../navigation/routes';
import { useAssetMarker } from './useAssetMarker';

type PinPickerProps = ScreenProps<'PinPicker'>;

function PinPicker({
  navigation,
  route,
  markers,
}: PinPickerProps & { markers: MapMarker[] }): ReactNode {
  const { t } = useTranslation();
  const { returnTo, initialPosition } = route.params;
  const { territory } = useAccount();
  const { MapView } = useSession().device;
  const recentFix = useRecentFix();
  const [position, setPosition] = useState(initialPosition);

  return (
    <Screen>
      <ScreenHeader
        title={t('pinPicker.title')}
        subtitle={MapView ? t('pinPicker.instruction') : undefined}
      />
      <PositionPicker
        initialBounds={
          initialPosition
            ? getSiteViewBounds(initialPosition)
            : getDistrictViewBounds(recentFix, territory)
        }
        markers={markers}
        position={position}
        onChange={setPosition}
      >
        <Button
          label={t(position ? 'pinPicker.confirm' : 'pinPicker.needsPin')}
          isDisabled={!position}
          // A copy, so that the form sees a new value even when the pin did not move.
          onPress={() =>
            navigation.dispatch(
              StackActions.popTo(
                returnTo,
                { pickedPosition: { ...position } },
                { merge: true },
              ),
            )
          }
        />
      </PositionPicker>
    </Screen>
  );
}

function SitePinPicker({
  asset,
  ...props
}: PinPickerProps & { asset: Asset }): ReactNode {
  const assetMarker = useAssetMarker(asset);
  return <PinPicker {...props} markers={[assetMarker]} />;
}

export function PinPickerScreen(props: PinPickerProps): ReactNode {
  const { assetId } = props.route.params;
  if (assetId === undefined) {
    return <PinPicker {...props} markers={[]} />;
  }
  return (
    <AssetLoader assetId={assetId}>
      {asset => <SitePinPicker {...props} asset={asset} />}
    </AssetLoader>
  );
}
