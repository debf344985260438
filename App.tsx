import { useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { SnackbarProvider } from './src/components/Snackbar';
import AppNavigator from './src/navigation/AppNavigator';
import { ServicesContext } from './src/platform/ServicesContext';
import type { AppServices } from './src/platform/types';
import { createAppStore } from './src/store';
import { startStore } from './src/store/startStore';

export default function App({ services }: { services: AppServices }) {
  const [store] = useState(() => createAppStore(services));
  const isDark = useColorScheme() === 'dark';
  useEffect(() => startStore(store, services), [store, services]);
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <SnackbarProvider>
            <AppNavigator />
          </SnackbarProvider>
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
