/** Runs `StoreBilling` and the real JavaScript of expo-iap on a simulated store. */
import { Platform } from 'react-native';
import { StoreBilling } from '@/services/billing/StoreBilling';
import { SimulatedStore } from './SimulatedStore';

let mockStore;

jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  // expo-iap caches its module, so a proxy stands for each test's store.
  const storeProxy = new Proxy(
    {},
    { get: (_, methodName) => mockStore[methodName]?.bind(mockStore) },
  );
  return {
    ...core,
    requireNativeModule: name =>
      name === 'ExpoIap' ? storeProxy : core.requireNativeModule(name),
  };
});

export function createStore(platform) {
  Platform.OS = platform;
  mockStore = new SimulatedStore(platform);
  return mockStore;
}

export function flushEvents() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Subscribes as the app does at launch, and waits for the background query. */
export async function launchBilling(onEvent) {
  const billing = new StoreBilling();
  const events = [];
  const unsubscribe = billing.onPurchaseUpdate(event => {
    events.push(event);
    onEvent?.(event);
  });
  await flushEvents();
  return { billing, events, unsubscribe };
}
