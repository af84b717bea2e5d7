import type { ReactElement } from 'react';
import { PlaceholderScreen } from '../components/common/PlaceholderScreen';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { ExtendSeriesForm } from '../components/series/ExtendSeriesForm';
import type { MainScreenProps } from '../navigation/routeTypes';
import { useGetClassSeriesQuery } from '../services/api/generatedApi';

export function ExtendSeriesScreen({
  route,
  navigation,
}: MainScreenProps<'ExtendSeries'>): ReactElement {
  const query = useGetClassSeriesQuery(route.params);
  if (!query.currentData) {
    return (
      <PlaceholderScreen
        title="Extend Series"
        query={query}
        errorTitle="We couldn’t load this series"
      />
    );
  }
  return (
    <Screen>
      <StackHeader title="Extend Series" exit="close" />
      <ExtendSeriesForm
        series={query.currentData}
        onExtended={() => navigation.popTo('Enrollments', route.params)}
      />
    </Screen>
  );
}
