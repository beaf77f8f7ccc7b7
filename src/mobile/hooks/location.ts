import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import type { GpsFix, LocationResult } from '../device/geolocation';

const RECENT_FIX_KEY = ['recentFix'];
const RECENT_FIX_INTERVAL_MS = 120_000;

/**
 * A recent fix for showing distances, or null. It never prompts for permission,
 * and is too old to be recorded as a position: use `useLocationRequest` for that.
 */
export function useRecentFix(): GpsFix | null {
  const { geolocation } = useSession().device;
  const { data } = useQuery({
    queryKey: RECENT_FIX_KEY,
    async queryFn() {
      const result = (await geolocation.isPermissionGranted())
        ? await geolocation.requestFix()
        : null;
      return result?.status === 'located' ? result.fix : null;
    },
    refetchInterval: RECENT_FIX_INTERVAL_MS,
  });
  return data ?? null;
}

export interface LocationRequest {
  /** Prompts for permission if needed, and takes a new fix. */
  requestFix: () => void;
  status: LocationResult['status'] | 'idle' | 'locating';
}

export function useLocationRequest(
  onFix?: (fix: GpsFix) => void,
): LocationRequest {
  const { geolocation } = useSession().device;
  const queryClient = useQueryClient();
  const { mutate, isPending, data } = useMutation({
    mutationFn: () => geolocation.requestFix(),
    onSuccess(result) {
      if (result.status === 'located') {
        queryClient.setQueryData(RECENT_FIX_KEY, result.fix);
        onFix?.(result.fix);
      }
    },
  });
  return {
    requestFix: mutate,
    status: isPending ? 'locating' : (data?.status ?? 'idle'),
  };
}
