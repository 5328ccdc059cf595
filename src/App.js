import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { PhotoAccessContext } from '@/components/atoms';
import { RootNavigator } from '@/navigators/RootNavigator';
import { Launch, UnexpectedError, UpdateRequired } from '@/screens';
import { hasNewerSchema } from '@/services/storage/migrations';
import { StoreProvider } from '@/store';
import { createStores } from '@/store/createStores';
import { ThemeProvider } from '@/theme';
import '@/translations';

function useLifecycle({ lifecycle, purchase }) {
  useEffect(() => {
    lifecycle.launch();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') lifecycle.handleForeground();
    });
    return () => subscription.remove();
  }, [lifecycle]);

  useEffect(() => purchase.subscribe(), [purchase]);
}

const StoreRoot = observer(function StoreRoot({ services }) {
  const [stores] = useState(() => createStores(services));
  useLifecycle(stores);
  if (!stores.lifecycle.isReady) return <Launch />;

  return (
    <StoreProvider value={stores}>
      <PhotoAccessContext value={stores.permission.status}>
        <ErrorBoundary
          FallbackComponent={UnexpectedError}
          onError={() => stores.scan.cancel()}
        >
          <RootNavigator />
        </ErrorBoundary>
      </PhotoAccessContext>
    </StoreProvider>
  );
});

/** @param {{ services: import('@/services/interfaces').Services }} props */
export function App({ services }) {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <StatusBar style="auto" />
          {hasNewerSchema(services.storage) ? (
            <UpdateRequired />
          ) : (
            <StoreRoot services={services} />
          )}
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
