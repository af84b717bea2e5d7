import type { Database } from '../database/queries.js';
import { ApiError } from '../http/api-error.js';
import { findSeries, type SeriesRow } from './series-repository.js';

/** `seriesId` is null for a class that belongs to no series. */
export async function getOwnSeries(
  database: Database,
  userId: string,
  seriesId: string | null,
): Promise<SeriesRow> {
  const series = seriesId === null ? null : await findSeries(database, seriesId);
  if (!series) throw new ApiError('not_found', `seriesId (${String(seriesId)}) matches no series`);
  if (series.teacherId === userId) return series;
  throw new ApiError('forbidden', `User ${userId} is not the teacher of series ${series.id}`);
}
