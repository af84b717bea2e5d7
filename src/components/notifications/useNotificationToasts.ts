import { addListener, removeListener, type UnknownAction } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { notificationReceived } from '../../services/chat/serverEvents';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../common/Toast';
import { getNotificationContent } from './notificationContent';
import { useOpenNotification } from './useOpenNotification';

/** Shows each live notification as a toast, except a message of the conversation on screen. */
export function useNotificationToasts(): void {
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const openNotification = useOpenNotification();

  useEffect(() => {
    function isConversationOpen(conversationId: string): boolean {
      const params = navigation.getState().routes.at(-1)?.params ?? {};
      return 'conversationId' in params && params.conversationId === conversationId;
    }

    function showNotificationToast(action: UnknownAction): void {
      if (!notificationReceived.match(action)) return;
      const notification = action.payload;
      if (notification.read || isConversationOpen(notification.refId)) return;
      const { title, text } = getNotificationContent(notification);
      showToast('info', title, text, () => openNotification(notification));
    }

    const listener = { type: notificationReceived.type, effect: showNotificationToast };
    dispatch(addListener(listener));
    return () => {
      dispatch(removeListener(listener));
    };
  }, [dispatch, navigation, openNotification]);
}
