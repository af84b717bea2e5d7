import type { ReactElement } from 'react';
import { ClassesByDayList } from '../components/classes/ClassesByDayList';
import { Screen } from '../components/common/Screen';
import { StateView } from '../components/common/StateView';
import { TabHeader } from '../components/common/TabHeader';

export function DiscoverScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Find your practice" />
      <ClassesByDayList
        queryArgs={{}}
        emptyState={
          <StateView
            illustration="stones"
            title="No classes match — widen filters"
            message="Try another day or a longer distance, or join a class online."
          />
        }
      />
    </Screen>
  );
}
