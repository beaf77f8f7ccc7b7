import type { Photo } from '@standfast/domain';
import { sql, type Insertable } from 'kysely';
import type { Database } from '../database/database';
import { prepareInsert, prepareQuery } from '../database/prepared-query';
import type { Tables } from '../database/tables';
import { matchVisiblePhotos, type Reader } from './visibility';

export type NewPhoto = Insertable<Tables['photos']>;

const PUBLIC_COLUMNS = [
  'id',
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
export const PHOTO_COLUMNS = [...PUBLIC_COLUMNS, 'changeSequence'] as const;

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

export const listOwnerPhotoIds = prepareQuery<
  [ownerType: Photo['ownerType'], ownerId: string],
  string
>(
  'listOwnerPhotoIds',
  sql`select id as record from photos where owner_type = $1 and owner_id = $2`,
);

export const insertPhoto = prepareInsert<NewPhoto, Photo>(
  'photos',
  [
    ...PUBLIC_COLUMNS,
    'storageKey',
    'contentType',
    'deviceTakenAt',
    'contractorId',
    'isGovernmentOnly',
  ],
  PHOTO_COLUMNS,
);
