import type { ReactElement } from 'react';
import { ConversationRow } from '../components/chat/ConversationRow';
import { LabelButton } from '../components/common/LabelButton';
import { ListCardItem } from '../components/common/ListCardItem';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { StateView } from '../components/common/StateView';
import { TabHeader } from '../components/common/TabHeader';
import { usePagedItems } from '../hooks/usePagedItems';
import type { TabScreenProps } from '../navigation/routeTypes';
import { pagedApi } from '../services/api/pagedApi';

export function ChatsScreen({ navigation }: TabScreenProps<'Chats'>): ReactElement {
  const query = pagedApi.useListConversationPagesInfiniteQuery(undefined);
  const conversations = usePagedItems(query);
  return (
    <Screen>
      <TabHeader title="Chats" />
      <OfflineBanner detail="New messages will arrive when you’re back." />
      <PagedList
        query={query}
        items={conversations}
        ItemSeparatorComponent={null}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={item === conversations?.at(-1)}>
            <ConversationRow conversation={item} />
          </ListCardItem>
        )}
        emptyState={
          <StateView
            illustration="lotus"
            title="No chats yet"
            message="Have a question about a class? Open it and tap Chat."
          >
            <LabelButton
              label="Find a class"
              icon="compass-outline"
              onPress={() => navigation.navigate('Discover')}
            />
          </StateView>
        }
        errorTitle="We couldn’t load your chats"
      />
    </Screen>
  );
}
