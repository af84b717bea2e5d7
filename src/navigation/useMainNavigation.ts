import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { MainParamList } from './routeTypes';

export function useMainNavigation(): NativeStackNavigationProp<MainParamList> {
  return useNavigation();
}
