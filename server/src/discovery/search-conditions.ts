import sql, { join, type Sql } from 'sql-template-tag';
import type { PageQuery } from '../http/pagination.js';
import { normalizeSearchText } from '../text/normalize-search-text.js';
import type { ClassFilters } from './class-filter-schemas.js';
import type { Bounds } from './map-schemas.js';

/** Selects rows of `class_search`. Classes that start at or before `now` never match. */
export interface ClassSearch extends ClassFilters {
  now: Date;
  cursor?: PageQuery['cursor'];
  /** Absent on a public page. */
  viewerId?: string;
  teacherId?: string;
  /** Set when `following` is true. Given the ids, PostgreSQL can estimate how many classes match. */
  followedTeacherIds?: string[];
  bounds?: Bounds;
}

export function listSearchTerms({ searchText = '' }: ClassFilters): string[] {
  return normalizeSearchText(searchText)
    .split(' ')
    .filter((term) => term !== '');
}

function buildTextCondition(terms: string[]): Sql {
  const patterns = terms.map((term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`search_text LIKE ALL(${patterns})`;
}

function buildPriceCondition({ currency, minPriceMinor = 0 }: ClassFilters): Sql {
  return minPriceMinor === 0
    ? sql`(currency = ${currency} OR price_minor = 0)`
    : sql`currency = ${currency} AND price_minor >= ${minPriceMinor}`;
}

export function buildBoundsCondition({ south, west, north, east }: Bounds): Sql {
  const crossesAntimeridian = west > east;
  const lngCondition = crossesAntimeridian
    ? sql`(lng >= ${west} OR lng <= ${east})`
    : sql`lng BETWEEN ${west} AND ${east}`;
  return sql`lat BETWEEN ${south} AND ${north} AND ${lngCondition}`;
}

/** The part of a search that is one range of an index on (starts_at, class_id). */
export function buildTimeCondition({ now, startsAfter, startsBefore, cursor }: ClassSearch): Sql {
  const conditions = [sql`starts_at > ${now}`];
  if (startsAfter) conditions.push(sql`starts_at >= ${startsAfter}`);
  if (startsBefore) conditions.push(sql`starts_at < ${startsBefore}`);
  if (cursor) {
    // Among several lower bounds, an index scan starts at the highest plain comparison.
    conditions.push(sql`starts_at >= ${cursor.timestamp}`);
    conditions.push(sql`(starts_at, class_id) > (${cursor.timestamp}, ${cursor.id})`);
  }
  return join(conditions, ' AND ');
}

/** The conditions of a search on every column but `starts_at`. */
export function listAttributeConditions(search: ClassSearch): Sql[] {
  const { categoryIds, format, level, currency, maxPriceMinor, teacherId, bounds } = search;
  const terms = listSearchTerms(search);
  const conditions = [];
  if (categoryIds) conditions.push(sql`category_id = ANY(${categoryIds})`);
  if (format) conditions.push(sql`format = ${format}`);
  if (level) conditions.push(sql`level IN (${level}, 'all_levels')`);
  if (currency) conditions.push(buildPriceCondition(search));
  if (maxPriceMinor !== undefined) conditions.push(sql`price_minor <= ${maxPriceMinor}`);
  if (teacherId) conditions.push(sql`teacher_id = ${teacherId}`);
  if (search.followedTeacherIds) {
    conditions.push(sql`teacher_id = ANY(${search.followedTeacherIds})`);
  }
  if (bounds) conditions.push(buildBoundsCondition(bounds));
  if (terms.length > 0) conditions.push(buildTextCondition(terms));
  return conditions;
}

export function buildSearchCondition(search: ClassSearch): Sql {
  return join([buildTimeCondition(search), ...listAttributeConditions(search)], ' AND ');
}
