import type { Photo } from '@standfast/domain';
import type { Insertable } from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import { matchVisiblePhotos, type Reader } from './visibility';

export type NewPhoto = Insertable<Tables['photos']>;

export const PHOTO_COLUMNS = [
  'id',
  'changeSequence',
  'ownerType',
  'ownerId',
  'authorId',
  'width',
  'height',
  'lat',
  'lng',
  'takenAt',
  'element',
  'revision',
  'taskUpdateId',
  'authorContractorId',
] as const;

export function findPhoto(
  database: Database,
  id: string,
): Promise<Photo | undefined> {
  return database
    .selectFrom('photos')
    .select(PHOTO_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function findVisiblePhotoFile(
  database: Database,
  reader: Reader,
  id: string,
): Promise<Pick<NewPhoto, 'storageKey' | 'contentType'> | undefined> {
  return database
    .selectFrom('photos')
    .select(['storageKey', 'contentType'])
    .where(matchVisiblePhotos(reader))
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Omits the photos of voided assessments. */
export async function listAssessmentPhotoIds(
  database: Database,
  assetId: string,
): Promise<string[]> {
  const photos = await database
    .selectFrom('photos')
    .innerJoin('assessments', 'assessments.id', 'photos.ownerId')
    .select('photos.id')
    .where('ownerType', '=', 'assessment')
    .where('assetId', '=', assetId)
    .where('voidedAt', 'is', null)
    .orderBy('takenAt')
    .execute();
  return photos.map(photo => photo.id);
}

export async function countPhotos(
  database: Database,
  { ownerType, ownerId }: Pick<Photo, 'ownerType' | 'ownerId'>,
): Promise<number> {
  const { photoCount } = await database
    .selectFrom('photos')
    .select(database.fn.countAll<number>().as('photoCount'))
    .where(builder => builder.and({ ownerType, ownerId }))
    .executeTakeFirstOrThrow();
  return photoCount;
}

/** Returns undefined when the id exists. */
export function insertPhoto(
  database: Database,
  photo: NewPhoto,
): Promise<Photo | undefined> {
  return database
    .insertInto('photos')
    .values(photo)
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning(PHOTO_COLUMNS)
    .executeTakeFirst();
}
