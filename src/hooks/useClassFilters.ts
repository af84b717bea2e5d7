import { createSelector } from '@reduxjs/toolkit';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { RootState } from '../store/rootReducer';
import { filtersChanged } from '../store/searchSlice';
import type { ClassFilters } from '../types/classFilters';
import { convertToFilterArgs, EMPTY_FILTERS, type FilterArgs } from '../utils/classFilters';
import { useDebouncedValue } from './useDebouncedValue';

const selectFilters = createSelector(
  [
    (state: RootState) => state.searchPreferences.radiusKm,
    (state: RootState) => state.search.filters,
  ],
  (radiusKm, filters): ClassFilters => ({ ...EMPTY_FILTERS, radiusKm, ...filters }),
);

export function useClassFilters(): [ClassFilters, (changes: Partial<ClassFilters>) => void] {
  const dispatch = useAppDispatch();
  return [useAppSelector(selectFilters), (changes) => dispatch(filtersChanged(changes))];
}

/** The search text applies once the user pauses typing. */
export function useFilterArgs(): FilterArgs {
  const searchText = useDebouncedValue(useAppSelector((state) => state.search.text.trim()));
  return convertToFilterArgs(useAppSelector(selectFilters), searchText);
}
