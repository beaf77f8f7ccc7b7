import type { PhotoSize } from '@standfast/domain';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import type { LocalPhoto } from '../database/assessment-drafts';
import {
  capturePhotos,
  type PhotoProblem,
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

export interface PhotoCapture {
  startCapture: (source: PhotoSource) => void;
  isCapturing: boolean;
  /** Why the last capture added fewer photos than the user intended. */
  problem: PhotoProblem | null;
}

export function usePhotoCapture(
  maxCount: number,
  onPhoto: (photo: LocalPhoto) => Promise<void>,
): PhotoCapture {
  const session = useSession();
  const { mutate, isPending, data } = useMutation({
    mutationFn: (source: PhotoSource) =>
      capturePhotos(session, { source, maxCount, onPhoto }),
  });
  return {
    startCapture: mutate,
    isCapturing: isPending,
    problem: data ?? null,
  };
}
