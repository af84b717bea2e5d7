import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';
import { ToastHost } from './src/components/common/Toast';
import { EnvironmentContext, type AppEnvironment } from './src/contexts/EnvironmentContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { startSocketService } from './src/services/chat/socketService';
import { createAppStore } from './src/store/createAppStore';
import { subscribeToDeviceEvents } from './src/store/deviceEvents';
import { ThemeProvider } from './src/theme/ThemeProvider';

export function App(environment: AppEnvironment): ReactElement {
  const [store] = useState(() => createAppStore(environment));
  const { networkStatus } = environment.adapters;

  useEffect(() => subscribeToDeviceEvents(store.dispatch, networkStatus), [store, networkStatus]);
  useEffect(() => startSocketService(store, environment.apiUrl), [store, environment.apiUrl]);

  return (
    <GestureHandlerRootView>
      <EnvironmentContext value={environment}>
        <Provider store={store}>
          <KeyboardProvider>
            <ThemeProvider>
              <ToastHost>
                <RootNavigator />
              </ToastHost>
            </ThemeProvider>
          </KeyboardProvider>
        </Provider>
      </EnvironmentContext>
    </GestureHandlerRootView>
  );
}
