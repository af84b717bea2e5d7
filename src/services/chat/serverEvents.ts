import { createAction } from '@reduxjs/toolkit';
import type { AppStore } from '../../store/createAppStore';
import { messageDequeued } from '../../store/sendQueueSlice';
import { api, type Notification } from '../api/generatedApi';
import type { ChatSocket } from './chatSocket';
import { addCachedMessage, applyReadReceipt } from './messageCache';

export const notificationReceived = createAction<Notification>('notifications/received');

/** Applies the server's events to the API cache, and refetches after a disconnect. */
export function subscribeToServerEvents(store: AppStore, socket: ChatSocket): void {
  const { dispatch } = store;
  const { invalidateTags } = api.util;
  const isCurrentUser = (userId: string): boolean => userId === store.getState().ownerId;

  socket.on('connect', () => {
    dispatch(invalidateTags(['Conversations', 'Messages', 'Notifications']));
  });
  socket.io.on('reconnect', () => {
    dispatch(invalidateTags(['Bookings', 'Classes']));
  });
  socket.on('message:new', (message) => {
    void addCachedMessage(dispatch, message);
    if (isCurrentUser(message.senderId)) dispatch(messageDequeued(message.tempId));
    dispatch(invalidateTags(['Conversations', 'Notifications']));
  });
  socket.on('message:read', (receipt) => {
    void applyReadReceipt(dispatch, receipt);
    if (isCurrentUser(receipt.readerId)) {
      dispatch(invalidateTags(['Conversations', 'Notifications']));
    }
  });
  socket.on('notification:new', (notification) => {
    dispatch(notificationReceived(notification));
    dispatch(
      invalidateTags(
        notification.type === 'message'
          ? ['Notifications']
          : ['Notifications', 'Bookings', 'Classes'],
      ),
    );
  });
}
