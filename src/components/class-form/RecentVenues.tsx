import type { ReactElement } from 'react';
import { useListRecentVenuesQuery, type Venue } from '../../services/api/generatedApi';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { OptionRow } from '../form/OptionRow';

/** The form works without this list, so it has no loading or error state. */
export function RecentVenues({
  onSelect,
}: {
  onSelect: (venue: Venue) => void;
}): ReactElement | null {
  const venues = useListRecentVenuesQuery().data?.items ?? [];
  if (venues.length === 0) return null;
  return (
    <Column>
      <AppText variant="micro" color="textSecondary">
        Recent venues
      </AppText>
      {venues.map((venue) => (
        <OptionRow
          key={venue.address}
          label={venue.address}
          icon="time-outline"
          onPress={() => onSelect(venue)}
        />
      ))}
    </Column>
  );
}
