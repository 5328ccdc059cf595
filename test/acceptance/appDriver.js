/** Drives the real `App` by role and label. Importing this module turns on fake timers. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';
import { App } from '@/App';
import { createTestServices } from '../createTestStores';

const SETTLE_TIME_MS = 150;

/** Replaces `emitter.addEventListener`, and returns the live set of listeners. */
function captureListeners(emitter) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

const appStateListeners = captureListeners(AppState);
const backButtonListeners = captureListeners(BackHandler);

jest.useFakeTimers();

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `change`, then lets the stores, navigation and lists settle. */
export async function applyChange(change) {
  await act(async () => {
    change();
  });
  await advanceTime(SETTLE_TIME_MS);
  await advanceTime(SETTLE_TIME_MS);
}

/** Takes the options of `createTestServices`, and returns the services. */
export async function launchApp(options) {
  const services = createTestServices(options);
  render(<App services={services} />);
  await applyChange(() => {});
  return services;
}

export function restartApp({ mediaLibrary, billing, storage }) {
  const snapshot = storage.createSnapshot();
  screen.unmount();
  return launchApp({ mediaLibrary, billing, storage: snapshot });
}

export function getControl(name, role = 'button') {
  return screen.getByRole(role, { name });
}

export function getHeading(name) {
  return getControl(name, 'heading');
}

export function getCheckbox(id) {
  return getControl(new RegExp(`^Select ${id}\\.jpg `), 'checkbox');
}

export function tap(name, role) {
  const control = getControl(name, role);
  return applyChange(() => fireEvent.press(control));
}

export function tapCheckbox(id) {
  const checkbox = getCheckbox(id);
  return applyChange(() => fireEvent.press(checkbox));
}

export function typeText(label, text) {
  return applyChange(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export function pressBackButton() {
  return applyChange(() =>
    [...backButtonListeners].reverse().some(listener => listener()),
  );
}

export function returnToForeground() {
  return applyChange(() =>
    appStateListeners.forEach(listener => listener('active')),
  );
}

/** Launches the app and scans, which ends on Results. */
export async function launchAndScan(options) {
  const services = await launchApp(options);
  await tap('Start scan');
  if (options.isPremium) await tap('Start scan');
  return services;
}

export function openGroup(bestId) {
  return tap(new RegExp(`^${bestId}\\.jpg: `));
}

export function tapDelete() {
  return tap(/^Delete [\d,]+ files?$/);
}

export async function deleteSelection() {
  await tap('Review deletion');
  await tapDelete();
}
