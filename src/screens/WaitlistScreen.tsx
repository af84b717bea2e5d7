import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCardItem } from '../components/common/ListCardItem';
import { Notice } from '../components/common/Notice';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { StateView } from '../components/common/StateView';
import { WaitingStudentRow } from '../components/waitlist/WaitingStudentRow';
import { usePagedItems } from '../hooks/usePagedItems';
import type { MainScreenProps } from '../navigation/routeTypes';
import { pagedApi } from '../services/api/pagedApi';
import { spacing } from '../theme/metrics';

export function WaitlistScreen({ route }: MainScreenProps<'Waitlist'>): ReactElement {
  const query = pagedApi.useListWaitingStudentPagesInfiniteQuery({ classId: route.params.classId });
  const entries = usePagedItems(query);
  return (
    <Screen>
      <StackHeader title="Waitlist" />
      <OfflineBanner />
      <PagedList
        query={query}
        items={entries}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={item === entries?.at(-1)}>
            <WaitingStudentRow entry={item} />
          </ListCardItem>
        )}
        ItemSeparatorComponent={null}
        header={
          <View style={styles.header}>
            <Notice
              tone="brand"
              title="Free spots are offered in this order"
              message="To let more students in, raise the capacity of the class."
            />
          </View>
        }
        emptyState={
          <StateView
            illustration="lotus"
            title="Nobody is waiting"
            message="Students can join the waitlist while the class is full."
          />
        }
        errorTitle="We couldn’t load the waitlist"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
