import { isAccuracyPoor, type Position } from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormField } from '../../components/forms/FormField';
import { SelectBox } from '../../components/forms/SelectBox';
import { LocationNotice } from '../../components/LocationNotice';
import { Notice } from '../../components/Notice';
import type { GpsFix } from '../../device/geolocation';
import { useLocationRequest } from '../../hooks/location';
import { formatCoordinates, formatDistance } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';

interface AssetPositionFieldProps {
  position: Position | undefined;
  error: string | undefined;
  onChange: (position: Position) => void;
}

export function AssetPositionField({
  position,
  error,
  onChange,
}: AssetPositionFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [fix, setFix] = useState<GpsFix | null>(null);
  const locationRequest = useLocationRequest(newFix => {
    setFix(newFix);
    onChange({ lat: newFix.lat, lng: newFix.lng });
  });
  const isPositionFromFix =
    fix !== null && fix.lat === position?.lat && fix.lng === position.lng;

  return (
    <FormField label={t('position.label')} error={error}>
      <SelectBox
        label={t('position.label')}
        icon="map-marker-outline"
        value={position ? formatCoordinates(position) : t('assets.pickOnMap')}
        description={position && t('assets.tapToMovePin')}
        isInvalid={error !== undefined}
        onPress={() =>
          navigation.navigate('PinPicker', {
            returnTo: 'AssetForm',
            initialPosition: position ?? null,
          })
        }
      />
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t('position.useGps')}
        isBusy={locationRequest.status === 'locating'}
        onPress={locationRequest.requestFix}
      />
      <LocationNotice
        request={locationRequest}
        message={t('position.manualHint')}
      />
      {isPositionFromFix && isAccuracyPoor(fix.accuracyMetres) && (
        <Notice
          tone="yellow"
          icon="crosshairs-question"
          title={t('position.poorAccuracy.title')}
          message={t('position.poorAccuracy.message', {
            distance: formatDistance(fix.accuracyMetres),
          })}
        />
      )}
    </FormField>
  );
}
