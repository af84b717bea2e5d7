import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

/** Applies only while its screen is focused, because tabs and earlier screens stay mounted. */
export function ScreenStatusBar({ content }: { content: 'light' | 'dark' }): ReactElement | null {
  return useIsFocused() ? <StatusBar barStyle={`${content}-content`} /> : null;
}
