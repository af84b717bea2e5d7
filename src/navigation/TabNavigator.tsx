import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Icon } from '../components/common/Icon';
import { DiscoverScreen } from '../screens/DiscoverScreen';
import { MyYogaSpaceScreen } from '../screens/MyYogaSpaceScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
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

export function TabNavigator(): ReactElement {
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
      <Tab.Screen
        name="MySpace"
        component={MyYogaSpaceScreen}
        options={createTabOptions('My Space', 'leaf')}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions('Profile', 'person')}
      />
    </Tab.Navigator>
  );
}
