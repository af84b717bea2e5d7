import type { ClassSummary } from '../classes/class-summary.js';
import type { Database } from '../database/queries.js';
import { createPage, type Page } from '../http/pagination.js';
import type { ClassListQuery } from './class-filter-schemas.js';
import { listSoonestClasses, listSoonestClassesInRadius } from './class-search-repository.js';
import type { ClassSearch } from './search-conditions.js';
import { listFollowedTeacherIds } from './teacher-repository.js';

export async function createClassSearch(
  database: Database,
  query: Omit<ClassSearch, 'now'>,
): Promise<ClassSearch> {
  const followedTeacherIds = query.following
    ? await listFollowedTeacherIds(database, query.viewerId)
    : undefined;
  return { ...query, followedTeacherIds, now: new Date() };
}

/** Lists the published classes that have not started, the soonest first. */
export async function searchClasses(
  database: Database,
  query: ClassListQuery & Omit<ClassSearch, 'now'>,
): Promise<Page<ClassSummary>> {
  const { lat, lng, radiusKm, format, limit } = query;
  const search = await createClassSearch(database, query);
  const hasRadius = radiusKm !== undefined && lat !== undefined && lng !== undefined;
  const summaries =
    hasRadius && format !== 'online'
      ? await listSoonestClassesInRadius(database, { ...search, lat, lng, radiusKm }, limit + 1)
      : await listSoonestClasses(database, search, limit + 1);
  return createPage(summaries, limit, ({ startsAt, id }) => [startsAt, id]);
}
