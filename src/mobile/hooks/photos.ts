import type { BuildingElement, PhotoSize } from '@standfast/domain';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import type { LocalPhoto } from '../database/photos';
import {
  capturePhotos,
  type PhotoFailure,
  type PhotoSource,
} from '../services/photos/capture-photos';
import { getPhotoUri } from '../services/photos/photo-files';

const DOWNLOAD_RETRY_INTERVAL_MS = 10_000;

export function usePhotoUri(
  photoId: string,
  size: PhotoSize,
): UseQueryResult<string> {
  const session = useSession();
  return useQuery({
    queryKey: ['photoUri', photoId, size],
    queryFn: () => getPhotoUri(session, photoId, size),
    refetchInterval: query =>
      query.state.data === undefined ? DOWNLOAD_RETRY_INTERVAL_MS : false,
  });
}

interface CaptureRequest {
  source: PhotoSource;
  element: BuildingElement | undefined;
}

export interface PhotoCapture {
  startCapture: (request: CaptureRequest) => void;
  isCapturing: boolean;
  /** The `element` of the last request. */
  element: BuildingElement | undefined;
  /** Why the last capture added fewer photos than the user intended. */
  failure: PhotoFailure | null;
}

export function usePhotoCapture(
  maxCount: number,
  onPhoto: (photo: LocalPhoto) => Promise<void>,
): PhotoCapture {
  const session = useSession();
  const { mutate, isPending, data, variables } = useMutation({
    mutationFn: ({ source, element }: CaptureRequest) =>
      capturePhotos(session, {
        source,
        maxCount,
        onPhoto: photo => onPhoto({ ...photo, element }),
      }),
  });
  return {
    startCapture: mutate,
    isCapturing: isPending,
    element: variables?.element,
    failure: data ?? null,
  };
}
