import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';

/** Only Android reports `approximate`; iOS reduces the accuracy of its fixes instead. */
export type LocationAccess = 'precise' | 'approximate' | 'denied';

/** Android 12 and later ignore a request for the fine permission without the coarse one. */
function listLocationPermissions(): Permission[] {
  return Platform.OS === 'android'
    ? [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ]
    : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];
}

function getLocationAccess(statuses: PermissionStatus[]): LocationAccess {
  if (statuses.every(status => status === RESULTS.GRANTED)) {
    return 'precise';
  }
  return statuses.includes(RESULTS.GRANTED) ? 'approximate' : 'denied';
}

export async function checkLocationAccess(): Promise<LocationAccess> {
  const statuses = await checkMultiple(listLocationPermissions());
  return getLocationAccess(Object.values(statuses));
}

/** Prompts only without any access, so a user who chose `approximate` is not asked again. */
export async function requestLocationAccess(): Promise<LocationAccess> {
  const currentAccess = await checkLocationAccess();
  if (currentAccess !== 'denied') {
    return currentAccess;
  }
  const statuses = await requestMultiple(listLocationPermissions());
  return getLocationAccess(Object.values(statuses));
}
