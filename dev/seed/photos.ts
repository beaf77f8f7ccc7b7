import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { SimpleFaker } from '@faker-js/faker';
import type {
  Assessment,
  BuildingElement,
  PhotoInput,
  Timestamp,
  User,
} from '@standfast/domain';
import { createPhoto } from '../../src/backend/services/photo.service';
import {
  FRAMINGS,
  ILLUSTRATION_SIZE,
  type Illustration,
  type SceneName,
} from './illustrations/renderer';
import type { SeedContext } from './seed-context';

const PHOTO_INTERVAL_MS = 40_000;

export interface PlannedPhoto extends Illustration {
  id: string;
  element?: BuildingElement;
}

/** Plans one photo or more, all different, or none when `sceneNames` is empty. */
export function planPhotos(
  random: SimpleFaker,
  sceneNames: SceneName[],
): PlannedPhoto[] {
  return FRAMINGS.flatMap(framing =>
    sceneNames.map(sceneName => ({
      id: random.string.uuid(),
      sceneName,
      framing,
    })),
  ).slice(0, random.number.int({ min: 1, max: 4 }));
}

export async function uploadIllustration(
  { dependencies, renderIllustration }: SeedContext,
  author: User,
  receivedAt: Timestamp,
  {
    sceneName,
    framing,
    ...input
  }: Illustration & Omit<PhotoInput, 'width' | 'height' | 'revision'>,
): Promise<void> {
  const uploadPath = path.join(
    dependencies.photoStore.uploadDirectory,
    input.id,
  );
  await writeFile(uploadPath, await renderIllustration({ sceneName, framing }));
  await createPhoto(
    dependencies,
    author,
    { ...input, ...ILLUSTRATION_SIZE, revision: null, uploadPath },
    { sentAt: null, receivedAt },
  );
}

export async function uploadPhotos(
  context: SeedContext,
  assessor: User,
  assessment: Assessment,
  photos: PlannedPhoto[],
): Promise<void> {
  for (const [index, photo] of photos.entries()) {
    const takenAtMs =
      Date.parse(assessment.capturedAt) -
      (photos.length - index) * PHOTO_INTERVAL_MS;
    await uploadIllustration(context, assessor, assessment.syncedAt, {
      ...photo,
      ownerType: 'assessment',
      ownerId: assessment.id,
      lat: assessment.lat,
      lng: assessment.lng,
      takenAt: new Date(takenAtMs).toISOString(),
      element: photo.element ?? null,
      taskUpdateId: null,
    });
  }
}
