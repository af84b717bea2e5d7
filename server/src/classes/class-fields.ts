import type { Database } from '../database/queries.js';
import { findPlace } from '../geocoding/place-repository.js';
import { createValidationError } from '../http/api-error.js';
import { isPhotoOwner } from '../photos/photo-repository.js';
import { hasCategory } from './category-repository.js';
import type { StoredClassFields } from './class-repository.js';
import type { ClassFields, NewClass } from './class-schemas.js';

const EMPTY_LOCATION = { address: null, lat: null, lng: null, placeId: null, city: null };

const DEFAULT_FIELDS = {
  ...EMPTY_LOCATION,
  description: '',
  level: null,
  language: '',
  whatToBring: '',
  coverPhotoId: null,
  paymentMethods: [],
  meetingUrl: null,
};

async function assertValidReferences(
  database: Database,
  teacherId: string,
  { categoryId, coverPhotoId }: ClassFields,
): Promise<void> {
  if (!(await hasCategory(database, categoryId))) {
    throw createValidationError({ categoryId: 'invalid' });
  }
  if (coverPhotoId && !(await isPhotoOwner(database, coverPhotoId, teacherId))) {
    throw createValidationError({ coverPhotoId: 'invalid' });
  }
}

async function findCity(database: Database, placeId: string | null): Promise<string | null> {
  if (placeId === null) return null;
  const place = await findPlace(database, placeId);
  if (!place) throw createValidationError({ placeId: 'invalid' });
  return place.name;
}

/** Applies the defaults, checks the ids, clears the fields of other formats and looks up `city`. */
export async function resolveClassFields(
  database: Database,
  teacherId: string,
  input: NewClass,
): Promise<StoredClassFields> {
  const fields = { ...DEFAULT_FIELDS, ...input };
  await assertValidReferences(database, teacherId, fields);
  if (fields.format === 'online') return { ...fields, ...EMPTY_LOCATION };

  if (fields.lat === null && fields.lng !== null) throw createValidationError({ lat: 'required' });
  if (fields.lng === null && fields.lat !== null) throw createValidationError({ lng: 'required' });
  return { ...fields, meetingUrl: null, city: await findCity(database, fields.placeId) };
}
