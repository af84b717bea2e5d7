import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import {
  getItemId,
  loadNextPage,
  NextPageStatus,
  type PagedQueryStatus,
} from '../common/PagedList';
import type { MessageItem } from './messageItems';
import { MessageRow } from './MessageRow';

/** The list follows new messages while its end is within a fifth of its height. */
const SCROLL_POSITION = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

/** Moves the messages with the keyboard, by the same distance as the composer's StickyFooter. */
function MessageScrollView(props: ComponentProps<typeof KeyboardChatScrollView>): ReactElement {
  return <KeyboardChatScrollView {...props} offset={useSafeAreaInsets().bottom} />;
}

function renderItem({ item }: { item: MessageItem }): ReactElement {
  return <MessageRow {...item} />;
}

interface MessageListProps {
  items: MessageItem[];
  /** Its next page holds older messages. */
  query: PagedQueryStatus;
}

export function MessageList({ items, query }: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<MessageItem>>(null);
  const lastItem = items.at(-1);
  const sendingItemId = lastItem?.status === 'sending' ? lastItem.id : null;

  useEffect(() => {
    if (sendingItemId) listRef.current?.scrollToEnd({ animated: true });
  }, [sendingItemId]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemId}
      renderItem={renderItem}
      renderScrollComponent={MessageScrollView}
      ListHeaderComponent={<NextPageStatus query={query} />}
      onStartReached={() => loadNextPage(query)}
      maintainVisibleContentPosition={SCROLL_POSITION}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
