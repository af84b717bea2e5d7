import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LabelButton } from '../components/common/LabelButton';
import { ListCardItem } from '../components/common/ListCardItem';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { StackHeader } from '../components/common/StackHeader';
import { StateView } from '../components/common/StateView';
import { MarkAllReadLink } from '../components/notifications/MarkAllReadLink';
import { NotificationRow } from '../components/notifications/NotificationRow';
import { usePagedItems } from '../hooks/usePagedItems';
import type { MainScreenProps } from '../navigation/routeTypes';
import type { Notification } from '../services/api/generatedApi';
import { pagedApi } from '../services/api/pagedApi';
import { spacing } from '../theme/metrics';
import { getDeviceDate } from '../utils/dateFormat';

function getSectionTitle({ createdAt }: Notification): string {
  return getDeviceDate(createdAt) >= getDeviceDate() ? 'Today' : 'Earlier';
}

function isSameSection(notification: Notification, adjacentNotification?: Notification): boolean {
  if (!adjacentNotification) return false;
  return getSectionTitle(notification) === getSectionTitle(adjacentNotification);
}

export function NotificationsScreen({
  navigation,
}: MainScreenProps<'Notifications'>): ReactElement {
  const query = pagedApi.useListNotificationPagesInfiniteQuery(undefined);
  const notifications = usePagedItems(query);

  function renderItem({ item, index }: { item: Notification; index: number }): ReactElement {
    const isFirst = !isSameSection(item, notifications?.[index - 1]);
    return (
      <>
        {isFirst && (
          <View style={[styles.heading, index > 0 && styles.laterHeading]}>
            <Section title={getSectionTitle(item)} action={index === 0 && <MarkAllReadLink />} />
          </View>
        )}
        <ListCardItem isFirst={isFirst} isLast={!isSameSection(item, notifications?.[index + 1])}>
          <NotificationRow notification={item} />
        </ListCardItem>
      </>
    );
  }

  return (
    <Screen>
      <StackHeader title="Notifications" />
      <OfflineBanner />
      <PagedList
        query={query}
        items={notifications}
        ItemSeparatorComponent={null}
        renderItem={renderItem}
        emptyState={
          <StateView
            illustration="stones"
            title="No notifications yet"
            message="Reminders, messages and changes to your classes will appear here."
          >
            <LabelButton
              label="Find a class"
              icon="compass-outline"
              onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })}
            />
          </StateView>
        }
        errorTitle="We couldn’t load your notifications"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  laterHeading: { paddingTop: spacing.xl },
});
