import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { usePagedItems } from '../../hooks/usePagedItems';
import type { MapPin } from '../../services/api/generatedApi';
import { pagedApi } from '../../services/api/pagedApi';
import { sizes, spacing } from '../../theme/metrics';
import type { FilterArgs } from '../../utils/classFilters';
import { ClassListItem } from '../classes/ClassListItem';
import { EntranceView } from '../common/EntranceView';
import { getItemId, loadNextPage } from '../common/PagedList';
import { MapStatusPill } from './MapStatusPill';

const CARD_MARGIN = spacing.xs;

interface PinClassCardsProps {
  pin: MapPin;
  filterArgs: FilterArgs;
}

/** One card for each class of a pin. The edge of the next card shows that the row scrolls. */
export function PinClassCards({ pin, filterArgs }: PinClassCardsProps): ReactElement {
  const { width } = useWindowDimensions();
  const query = pagedApi.useListMapClassPagesInfiniteQuery({ ...filterArgs, ...pin.bounds });
  const classes = usePagedItems(query);
  if (!classes) return <MapStatusPill query={query} text={undefined} />;

  const listPadding = sizes.screenPadding - CARD_MARGIN;
  const itemWidth = width - 2 * listPadding;
  return (
    <EntranceView>
      <FlashList
        horizontal
        data={classes}
        keyExtractor={getItemId}
        renderItem={({ item }) => (
          <View style={{ width: itemWidth, padding: CARD_MARGIN }}>
            <ClassListItem yogaClass={item} variant="map" />
          </View>
        )}
        onEndReached={() => loadNextPage(query)}
        snapToInterval={itemWidth}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: listPadding }}
      />
    </EntranceView>
  );
}
