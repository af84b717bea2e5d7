import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useSearchPlacesQuery, type Place } from '../../services/api/generatedApi';
import { AppText } from '../common/AppText';
import { ErrorText } from '../common/ErrorText';
import { Column } from '../common/Layout';
import { OptionRow } from './OptionRow';

const MIN_SEARCH_TEXT_LENGTH = 2;

interface PlaceSuggestionsProps {
  text: string;
  /** The next step when no town matches. */
  noMatchHint: string;
  onSelect: (town: Place) => void;
}

/** The towns that match what is being typed in the field above. */
export function PlaceSuggestions({
  text,
  noMatchHint,
  onSelect,
}: PlaceSuggestionsProps): ReactElement | null {
  const searchText = useDebouncedValue(text.trim());
  const skip = searchText.length < MIN_SEARCH_TEXT_LENGTH;
  const { data, error } = useSearchPlacesQuery({ searchText }, { skip });

  if (skip) return null;
  if (error) return <ErrorText message={getErrorMessage(error)} />;
  if (!data?.items.length) {
    return (
      <AppText variant="footnote" color="textSecondary">
        {data ? `No town matches. ${noMatchHint}` : 'Searching…'}
      </AppText>
    );
  }
  return (
    <Column gap="xs">
      <View>
        {data.items.map((town) => (
          <OptionRow
            key={town.placeId}
            icon="location-outline"
            label={town.label}
            onPress={() => onSelect(town)}
          />
        ))}
      </View>
      <AppText variant="micro" color="textSecondary" align="right">
        Place names from GeoNames
      </AppText>
    </Column>
  );
}
