import { QueryStatus } from '@reduxjs/toolkit/query';
import { version as appVersion } from '../../package.json';
import { pagedApi } from '../services/api/pagedApi';
import type { RootState } from './rootReducer';

type ApiState = RootState['api'];
type QueryEntry = NonNullable<ApiState['queries'][string]>;

const MAX_SAVED_PAGE_COUNT = 2;
const LAUNCH_ARGUMENT_NAMES = ['lat', 'lng', 'radiusKm'];
const UNUSED_ENTRY_LIFETIME_SECONDS = 24 * 60 * 60;

/** The endpoints that work offline, and how many of their most recent results are saved. */
const MAX_ENTRY_COUNT_BY_ENDPOINT = {
  getMe: 1,
  getPayouts: 1,
  getMyClassCounts: 1,
  listCategories: 1,
  listMyBookingPages: 2,
  listMyWaitlistPages: 1,
  getPracticeSummary: 1,
  listMyClassPages: 3,
  listClassPages: 6,
  getClass: 40,
} satisfies Partial<Record<keyof typeof pagedApi.endpoints, number>>;

// An entry that left memory would also leave the saved cache.
for (const endpointName of Object.keys(MAX_ENTRY_COUNT_BY_ENDPOINT)) {
  pagedApi.enhanceEndpoints({
    endpoints: { [endpointName]: { keepUnusedDataFor: UNUSED_ENTRY_LIFETIME_SECONDS } },
  });
}

function isPagedData(data: unknown): data is { pages: unknown[]; pageParams: unknown[] } {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** An entry that was restored as `pending` would never be fetched again. */
function convertToSavedEntry({ data, ...entry }: QueryEntry): object {
  const savedData = isPagedData(data)
    ? {
        pages: data.pages.slice(0, MAX_SAVED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_SAVED_PAGE_COUNT),
      }
    : data;
  return { ...entry, data: savedData, status: QueryStatus.fulfilled, error: undefined };
}

function isBookedClass({ data }: QueryEntry): boolean {
  return (
    typeof data === 'object' && data !== null && 'myBooking' in data && data.myBooking !== null
  );
}

/** Discover starts with no filter but the distance, so its other searches rank lower. */
function isLaunchSearch({ originalArgs = {} }: { originalArgs?: object }): boolean {
  return Object.entries(originalArgs).every(
    ([name, value]) => LAUNCH_ARGUMENT_NAMES.includes(name) || [value ?? []].flat().length === 0,
  );
}

function compareByPriority(
  [, first]: [string, QueryEntry],
  [, second]: [string, QueryEntry],
): number {
  const getRank = (entry: QueryEntry): number =>
    Number(isBookedClass(entry) || isLaunchSearch(entry));
  const getFetchTime = (entry: QueryEntry): number => entry.fulfilledTimeStamp ?? 0;
  return getRank(second) - getRank(first) || getFetchTime(second) - getFetchTime(first);
}

export function serializeOfflineCache({ queries }: ApiState): string {
  const loadedEntries = Object.entries(queries).filter(
    (pair): pair is [string, QueryEntry] =>
      pair[1]?.data !== undefined && pair[1].error?.code !== 'not_found',
  );
  const savedEntries = Object.entries(MAX_ENTRY_COUNT_BY_ENDPOINT).flatMap(([name, maxCount]) =>
    loadedEntries
      .filter(([, entry]) => entry.endpointName === name)
      .sort(compareByPriority)
      .slice(0, maxCount)
      .map(([cacheKey, entry]) => [cacheKey, convertToSavedEntry(entry)] as const),
  );
  return JSON.stringify({ appVersion, queries: Object.fromEntries(savedEntries) });
}

/** Another version's cache is dropped: its responses may lack fields, and the server has them all. */
export function parseOfflineCache(text: string): Pick<ApiState, 'queries'> {
  const savedCache = JSON.parse(text) as Pick<ApiState, 'queries'> & { appVersion: string };
  return { queries: savedCache.appVersion === appVersion ? savedCache.queries : {} };
}
