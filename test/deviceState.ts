import { AppState, Dimensions } from 'react-native';

const appStateListeners = new Set();
let deviceLocale = { languageCode: 'en', regionCode: 'US', languageTag: 'en-US' };

export function setDeviceLocale(languageTag) {
  const [languageCode, regionCode] = languageTag.split('-');
  deviceLocale = { languageCode, regionCode, languageTag };
}

export function getLocales() {
  return [deviceLocale];
}

/** firstWeekday counts from 1 for Sunday. */
export function getCalendars() {
  const isUnitedStates = deviceLocale.regionCode === 'US';
  return [{ uses24hourClock: !isUnitedStates, firstWeekday: isUnitedStates ? 1 : 2 }];
}

export function setWindowSize(width, height, fontScale = 1) {
  const metrics = { width, height, fontScale, scale: 2 };
  Dimensions.set({ window: metrics, screen: metrics });
}

export function addAppStateListener(eventName, listener) {
  if (eventName === 'change') {
    appStateListeners.add(listener);
  }
  return { remove: () => appStateListeners.delete(listener) };
}

export function emitAppState(status) {
  AppState.currentState = status;
  [...appStateListeners].forEach((listener) => listener(status));
}

export function resetDeviceState() {
  AppState.currentState = 'active';
  setDeviceLocale('en-US');
  setWindowSize(390, 844);
}
