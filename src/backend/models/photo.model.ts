import type { Photo } from '@standfast/domain';
import type { Insertable } from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';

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

export function findPhotoFile(
  database: Database,
  id: string,
): Promise<Pick<NewPhoto, 'storageKey' | 'contentType'> | undefined> {
  return database
    .selectFrom('photos')
    .select(['storageKey', 'contentType'])
    .where('id', '=', id)
    .executeTakeFirst();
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
