import { CommonActions, getStateFromPath, type NavigationAction } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAdapters } from '../contexts/EnvironmentContext';
import type { MainParamList } from './routeTypes';

const LINK_PATTERN = /^tadasa:\/\/([\w/-]+)/;

const PATH_BY_SCREEN: Partial<Record<keyof MainParamList, string>> = {
  ClassDetail: 'classes/:classId',
  TeacherProfile: 'teachers/:teacherId',
  Booking: 'bookings/:bookingId',
  Conversation: 'conversations/:conversationId',
  Notifications: 'notifications',
  Payouts: 'payouts',
};

/** Returns null for a link that names no screen. A query string is ignored. */
export function getLinkAction(url: string): NavigationAction | null {
  const path = LINK_PATTERN.exec(url)?.[1];
  const route = path && getStateFromPath(path, { screens: PATH_BY_SCREEN })?.routes[0];
  return route ? CommonActions.navigate(route.name, route.params) : null;
}

export interface PendingLink {
  url: string | null;
  clearUrl: () => void;
}

/** Holds the latest incoming link until it is cleared, so that it can open after sign-in. */
export function usePendingLink(): PendingLink {
  const { urlHandler } = useAdapters();
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => {
    void urlHandler
      .getInitialUrl()
      .then((initialUrl) => setUrl((laterUrl) => laterUrl ?? initialUrl));
    return urlHandler.subscribeToUrls(setUrl);
  }, [urlHandler]);
  return { url, clearUrl: useCallback(() => setUrl(null), []) };
}
