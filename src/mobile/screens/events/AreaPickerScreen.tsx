import { isInEventArea, type Position } from '@standfast/domain';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormField } from '../../components/forms/FormField';
import { NumberChoice } from '../../components/forms/NumberChoice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PositionPicker } from '../../components/map/PositionPicker';
import { getCircleViewBounds } from '../../components/map/view-bounds';
import { useAccount } from '../../contexts/AccountContext';
import type { MapViewHandle } from '../../device/map-view';
import { useAssetPins } from '../../hooks/assets';
import type { ScreenProps } from '../../navigation/routes';

const RADIUS_OPTIONS_KM = [10, 25, 50, 100, 200, 400];
const DEFAULT_RADIUS_KM = 100;

export function AreaPickerScreen({
  navigation,
  route,
}: ScreenProps<'AreaPicker'>): ReactNode {
  const { t } = useTranslation();
  const { initialCircle } = route.params;
  const { territory } = useAccount();
  const { data: pins = [] } = useAssetPins({});
  const mapRef = useRef<MapViewHandle>(null);
  const [centre, setCentre] = useState<Position | null>(initialCircle);
  const [radiusKm, setRadiusKm] = useState(
    initialCircle?.radiusKm ?? DEFAULT_RADIUS_KM,
  );
  const areaCircle = centre && { lat: centre.lat, lng: centre.lng, radiusKm };

  function changeRadius(nextRadiusKm: number): void {
    setRadiusKm(nextRadiusKm);
    if (centre) {
      mapRef.current?.showBounds(
        getCircleViewBounds({ ...centre, radiusKm: nextRadiusKm }),
      );
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('areaPicker.title')}
        subtitle={
          areaCircle
            ? t('areaPicker.assetCount', {
                count: pins.filter(pin => isInEventArea(pin, { areaCircle }))
                  .length,
              })
            : t('areaPicker.instruction')
        }
      />
      <PositionPicker
        ref={mapRef}
        initialBounds={
          initialCircle ? getCircleViewBounds(initialCircle) : territory.bounds
        }
        markers={[]}
        circle={areaCircle}
        position={centre}
        onChange={setCentre}
      >
        <FormField
          label={t('areaPicker.radius')}
          hint={t('areaPicker.kilometres', { radiusKm })}
        >
          <NumberChoice
            label={t('areaPicker.radius')}
            options={RADIUS_OPTIONS_KM}
            value={radiusKm}
            describeOption={option =>
              t('areaPicker.kilometres', { radiusKm: option })
            }
            onChange={changeRadius}
          />
        </FormField>
        <Button
          label={t(
            areaCircle ? 'areaPicker.confirm' : 'areaPicker.needsCentre',
          )}
          isDisabled={!areaCircle}
          onPress={() =>
            navigation.popTo(
              'EventForm',
              { pickedCircle: areaCircle ?? undefined },
              { merge: true },
            )
          }
        />
      </PositionPicker>
    </Screen>
  );
}
