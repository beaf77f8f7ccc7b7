import type { DisplayRating, Position } from '@standfast/domain';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RATING_PIN_ICONS, type IconName } from '../../config/icons';
import {
  colors,
  radii,
  RATING_TONES,
  shadows,
  tones,
  type Tone,
} from '../../config/theme';
import type { AssetPin } from '../../database/assets';
import type { MapMarker } from '../../device/map-view';
import { Icon } from '../Icon';

/** Exceeds `PIN_SIZE`, to contain the pin's shadow and to enlarge the touch target. */
const MARKER_SIZE = 44;
const PIN_SIZE = 32;
const DEVICE_DOT_SIZE = 18;

/** Where markers overlap, the more severe rating is on top. */
export const RATING_Z_INDEXES: Record<DisplayRating, number> = {
  green: 1,
  unassessed: 2,
  yellow: 3,
  red: 4,
};

function Pin({ icon, tone }: { icon: IconName; tone: Tone }): ReactNode {
  return (
    <View style={styles.frame}>
      <View style={[styles.pin, { backgroundColor: tones[tone].fill }]}>
        <Icon name={icon} color={tones[tone].onSolid} size="sm" />
      </View>
    </View>
  );
}

export function createAssetMarker(t: TFunction, pin: AssetPin): MapMarker {
  return {
    key: `${pin.id}-${pin.rating}`,
    position: pin,
    element: (
      <Pin
        icon={RATING_PIN_ICONS[pin.rating]}
        tone={RATING_TONES[pin.rating]}
      />
    ),
    size: MARKER_SIZE,
    zIndex: RATING_Z_INDEXES[pin.rating],
    accessibilityLabel: `${pin.name}: ${t(`ratings.${pin.rating}.label`)}`,
  };
}

/** Marks a position that a user chose or recorded. */
export function createPositionMarker(
  t: TFunction,
  position: Position,
): MapMarker {
  return {
    key: 'position',
    position,
    element: <Pin icon="crosshairs" tone="blue" />,
    size: MARKER_SIZE,
    zIndex: RATING_Z_INDEXES.red + 1,
    accessibilityLabel: t('position.pin'),
  };
}

export function createDeviceMarker(
  t: TFunction,
  position: Position,
): MapMarker {
  return {
    key: 'device',
    position,
    element: (
      <View style={[styles.frame, styles.deviceHalo]}>
        <View style={[styles.pin, styles.deviceDot]} />
      </View>
    ),
    size: MARKER_SIZE,
    zIndex: 0,
    accessibilityLabel: t('map.you'),
  };
}

const styles = StyleSheet.create({
  frame: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.card,
    boxShadow: shadows.floating,
  },
  deviceHalo: { borderRadius: radii.full, backgroundColor: colors.areaFill },
  deviceDot: {
    width: DEVICE_DOT_SIZE,
    height: DEVICE_DOT_SIZE,
    backgroundColor: colors.primary,
  },
});
