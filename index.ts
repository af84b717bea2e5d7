import 'expo';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import { nativeAdapters } from './src/native/nativeAdapters';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

AppRegistry.registerComponent(
  appName,
  () => () =>
    createElement(
      SafeAreaProvider,
      { initialMetrics: initialWindowMetrics },
      createElement(App, { apiUrl, adapters: nativeAdapters }),
    ),
);
