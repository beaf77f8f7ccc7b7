import { useEffect, useRef } from 'react';
import type { GpsFix } from '../../device/geolocation';
import { useLocationRequest, type LocationRequest } from '../../hooks/location';

/**
 * Ignores a fix that arrives after the form has closed. The closed form's editor would
 * store its outdated draft over the edits made since the form was reopened.
 */
export function useDraftLocationRequest(
  onFix: (fix: GpsFix) => void,
): LocationRequest {
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useLocationRequest(fix => {
    if (isMountedRef.current) {
      onFix(fix);
    }
  });
}
