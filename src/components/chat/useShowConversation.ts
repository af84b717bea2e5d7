import { useMainNavigation } from '../../navigation/useMainNavigation';
import { api, type Conversation } from '../../services/api/generatedApi';
import { useAppDispatch } from '../../store/hooks';

/** Caches the conversation before navigating, so that its screen opens at once, also offline. */
export function useShowConversation(): (conversation: Conversation) => void {
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  return (conversation) => {
    const params = { conversationId: conversation.id };
    dispatch(
      api.util.upsertQueryEntries([
        { endpointName: 'getConversation', arg: params, value: conversation },
      ]),
    );
    navigation.navigate('Conversation', params);
  };
}
