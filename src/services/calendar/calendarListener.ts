import { createListenerMiddleware } from '@reduxjs/toolkit';
import { showToast } from '../../components/common/Toast';
import type { AppDispatch } from '../../store/createAppStore';
import type { RootState } from '../../store/rootReducer';
import { api } from '../api/generatedApi';
import { removeCalendarEvent, syncCalendarEvent } from './calendarSync';

const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>({
  onError() {
    showToast(
      'danger',
      'Your calendar wasn’t updated',
      'Allow calendar access in your phone’s settings.',
    );
  },
});

startListening({
  matcher: api.endpoints.getClass.matchFulfilled,
  effect: (action, { dispatch }) => dispatch(syncCalendarEvent(action.payload)),
});

startListening({
  matcher: api.endpoints.getClass.matchRejected,
  async effect({ payload: error, meta }, { dispatch }) {
    if (error?.code === 'not_found') {
      await dispatch(removeCalendarEvent(meta.arg.originalArgs.classId));
    }
  },
});

/** Syncs a class's event each time the class is fetched. `BackgroundSubscriptions` fetches them. */
export const calendarListener = middleware;
