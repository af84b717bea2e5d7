import type { ReactElement } from 'react';
import { LabelButton } from '../components/common/LabelButton';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { StateView } from '../components/common/StateView';
import { BlockedUserCard } from '../components/safety/BlockedUserCard';
import { usePagedItems } from '../hooks/usePagedItems';
import { usePolicyLinks } from '../hooks/usePolicyLinks';
import { pagedApi } from '../services/api/pagedApi';

export function BlockedUsersScreen(): ReactElement {
  const query = pagedApi.useListBlockedUserPagesInfiniteQuery(undefined);
  const blockedUsers = usePagedItems(query);
  const { openCommunityRules } = usePolicyLinks();
  return (
    <Screen>
      <StackHeader title="Blocked people" />
      <OfflineBanner detail="Connect to unblock someone." />
      <PagedList
        query={query}
        items={blockedUsers}
        renderItem={({ item }) => <BlockedUserCard user={item} />}
        emptyState={
          <StateView
            illustration="stones"
            title="Nobody is blocked"
            message="You can block someone from their profile or from your chat with them."
          >
            <LabelButton label="Community rules" variant="tint" onPress={openCommunityRules} />
          </StateView>
        }
        errorTitle="We couldn’t load this list"
      />
    </Screen>
  );
}
