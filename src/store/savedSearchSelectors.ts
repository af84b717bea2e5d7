import { pagedApi } from '../services/api/pagedApi';
import type { ListClassesApiArg } from '../services/api/generatedApi';
import type { RootState } from './rootReducer';

function listSavedSearches(state: RootState): { args: ListClassesApiArg; savedAtMs: number }[] {
  return pagedApi.util
    .selectCachedArgsForQuery(state, 'listClassPages')
    .flatMap((args) => {
      const { fulfilledTimeStamp } = pagedApi.endpoints.listClassPages.select(args)(state);
      return fulfilledTimeStamp === undefined ? [] : [{ args, savedAtMs: fulfilledTimeStamp }];
    })
    .sort((first, second) => second.savedAtMs - first.savedAtMs);
}

/** Undefined while online. */
export function selectLastSearchTimeMs(state: RootState): number | undefined {
  return state.api.config.online ? undefined : listSavedSearches(state)[0]?.savedAtMs;
}

/** Offline, the latest saved search within `radiusKm`. The device has usually moved since. */
export function selectSavedRadiusSearch(
  state: RootState,
  radiusKm: number | null,
): ListClassesApiArg | undefined {
  if (state.api.config.online) return undefined;
  return listSavedSearches(state).find(({ args }) => args.radiusKm === radiusKm)?.args;
}
