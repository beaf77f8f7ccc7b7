import type { Position } from '@standfast/domain';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { MapViewProps } from '../../device/map-view';
import { ScreenFooter } from '../layout/ScreenFooter';
import { CoordinateFields } from './CoordinateFields';
import { MapPanel } from './MapPanel';
import { createPositionMarker } from './markers';

interface PositionPickerProps extends Pick<
  MapViewProps,
  'ref' | 'initialBounds' | 'markers' | 'circle'
> {
  position: Position | null;
  onChange: (position: Position | null) => void;
}

/** A map to tap, above a footer with coordinates to type and then `children`. */
export function PositionPicker({
  position,
  onChange,
  markers,
  children,
  ...mapProps
}: PropsWithChildren<PositionPickerProps>): ReactNode {
  const { t } = useTranslation();
  // Each tap remounts the fields with its coordinates; typing leaves their text alone.
  const [tapCount, setTapCount] = useState(0);

  function selectPosition(tappedPosition: Position): void {
    Keyboard.dismiss();
    onChange(tappedPosition);
    setTapCount(count => count + 1);
  }

  return (
    <>
      <MapPanel
        {...mapProps}
        accessibilityLabel={t('position.pickerMap')}
        markers={
          position ? [...markers, createPositionMarker(t, position)] : markers
        }
        onPress={selectPosition}
        unavailableMessage={t('position.typeCoordinates')}
      />
      <ScreenFooter>
        <CoordinateFields
          key={tapCount}
          initialPosition={position}
          onChange={onChange}
        />
        {children}
      </ScreenFooter>
    </>
  );
}
