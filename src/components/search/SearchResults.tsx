import type { ReactElement } from 'react';
import { useClassFilters, useFilterArgs } from '../../hooks/useClassFilters';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSavedRadiusSearch } from '../../store/savedSearchSelectors';
import { searchTextChanged } from '../../store/searchSlice';
import { EMPTY_FILTERS, getActiveRadiusKm } from '../../utils/classFilters';
import { ClassesByDayList } from '../classes/ClassesByDayList';
import { LabelButton } from '../common/LabelButton';
import { ScrollContent } from '../common/ScrollContent';
import { SkeletonList } from '../common/SkeletonList';
import { StateView } from '../common/StateView';

interface SearchResultsProps {
  onEditFilters: () => void;
  onEditOrigin: () => void;
}

function MissingOriginState({
  onEditOrigin,
}: Pick<SearchResultsProps, 'onEditOrigin'>): ReactElement {
  const [, changeFilters] = useClassFilters();
  const isLocating = useAppSelector((state) => state.location.isLocating);
  return (
    <ScrollContent>
      {isLocating ? (
        <SkeletonList />
      ) : (
        <StateView
          illustration={{ icon: 'location-outline', tone: 'warning' }}
          title="Where should we look?"
          message="We don’t have your location. Choose a city, or search without a distance."
        >
          <LabelButton label="Choose a city" onPress={onEditOrigin} />
          <LabelButton
            label="Anywhere"
            variant="tint"
            onPress={() => changeFilters({ radiusKm: null })}
          />
        </StateView>
      )}
    </ScrollContent>
  );
}

export function SearchResults({ onEditFilters, onEditOrigin }: SearchResultsProps): ReactElement {
  const dispatch = useAppDispatch();
  const [filters, changeFilters] = useClassFilters();
  const filterArgs = useFilterArgs();
  const origin = useSearchOrigin();
  const radiusKm = getActiveRadiusKm(filters);
  const savedSearch = useAppSelector((state) => selectSavedRadiusSearch(state, radiusKm));
  const center = origin?.source === 'city' ? origin.point : (savedSearch ?? origin?.point);
  if (radiusKm && !center) return <MissingOriginState onEditOrigin={onEditOrigin} />;

  function clearFilters(): void {
    changeFilters(EMPTY_FILTERS);
    dispatch(searchTextChanged(''));
  }

  return (
    <ClassesByDayList
      // Other filters start a new list. A new text or device position updates this one in place.
      key={JSON.stringify([filters, radiusKm && origin?.cityName])}
      queryArgs={
        radiusKm ? { ...filterArgs, lat: center?.lat, lng: center?.lng, radiusKm } : filterArgs
      }
      emptyState={
        <StateView
          illustration="stones"
          title="No classes match — widen filters"
          message={
            filters.following
              ? 'You’re only seeing teachers you follow. Follow more from their profiles.'
              : 'Try another day or a longer distance, or join a class online.'
          }
        >
          <LabelButton label="Clear filters" onPress={clearFilters} />
          <LabelButton label="Edit filters" variant="tint" onPress={onEditFilters} />
        </StateView>
      }
    />
  );
}
