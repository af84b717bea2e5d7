import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  type Database,
} from '../database/queries.js';
import type { Photo } from './photo-schemas.js';

export function insertPhoto(
  database: Database,
  ownerId: string,
  jpegBytes: Buffer,
  now: Date,
): Promise<Photo> {
  return queryRow(
    database,
    `INSERT INTO photos (owner_id, jpeg_bytes, created_at)
     VALUES ($1, $2, $3)
     RETURNING id, '/photos/' || id AS url`,
    [ownerId, jpegBytes, now],
  );
}

export async function findPhotoBytes(database: Database, photoId: string): Promise<Buffer | null> {
  const row = await queryOptionalRow<{ jpegBytes: Buffer }>(
    database,
    'SELECT jpeg_bytes AS "jpegBytes" FROM photos WHERE id = $1',
    [photoId],
  );
  return row?.jpegBytes ?? null;
}

export async function isPhotoOwner(
  database: Database,
  photoId: string,
  userId: string,
): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    'SELECT id FROM photos WHERE id = $1 AND owner_id = $2',
    [photoId, userId],
  );
  return row !== null;
}

export async function deleteUnusedPhotos(database: Database, createdBefore: Date): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM photos
     WHERE created_at < $1
       AND NOT EXISTS (SELECT FROM users WHERE users.photo_id = photos.id)
       AND NOT EXISTS (SELECT FROM classes WHERE classes.cover_photo_id = photos.id)`,
    [createdBefore],
  );
}
