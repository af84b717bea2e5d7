import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CodeEntryScreen } from '../screens/CodeEntryScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import type { SignInParamList } from './routeTypes';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<SignInParamList>();

export function SignInNavigator(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
