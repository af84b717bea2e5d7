import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Icon } from '../components/common/Icon';
import { useNotificationToasts } from '../components/notifications/useNotificationToasts';
import { usePushRegistration } from '../components/notifications/usePushRegistration';
import { useLocationRefresh } from '../hooks/useLocationRefresh';
import { ChatsScreen } from '../screens/ChatsScreen';
import { DiscoverScreen } from '../screens/DiscoverScreen';
import { MapScreen } from '../screens/MapScreen';
import { MyYogaSpaceScreen } from '../screens/MyYogaSpaceScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { useGetUnreadMessageCountQuery } from '../services/api/generatedApi';
import { BottomTabBar } from './BottomTabBar';
import type { TabParamList } from './routeTypes';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: 'compass' | 'map' | 'leaf' | 'chatbubbles' | 'person',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) =>
      focused ? (
        <Icon name={icon} size={size} color="brandForeground" />
      ) : (
        <Icon name={`${icon}-outline`} size={size} />
      ),
  };
}

/** Stays mounted under every other signed-in screen. */
export function TabNavigator(): ReactElement {
  const unreadMessageCount = useGetUnreadMessageCountQuery().data?.unreadCount;
  useNotificationToasts();
  usePushRegistration();
  useLocationRefresh();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <BottomTabBar {...props} />}
    >
      <Tab.Screen
        name="Discover"
        component={DiscoverScreen}
        options={createTabOptions('Discover', 'compass')}
      />
      <Tab.Screen name="Map" component={MapScreen} options={createTabOptions('Map', 'map')} />
      <Tab.Screen
        name="MySpace"
        component={MyYogaSpaceScreen}
        options={createTabOptions('My Space', 'leaf')}
      />
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={{ ...createTabOptions('Chats', 'chatbubbles'), tabBarBadge: unreadMessageCount }}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions('Profile', 'person')}
      />
    </Tab.Navigator>
  );
}
