import type { Observable } from '../../../src/helpers/observable.helper';
import type { Connectivity } from '../../../src/ports/connectivity';
import { pageSettings } from '../pageSettings';
import { createPersistedValue } from './persistedValue';

const isOnline = createPersistedValue('isOnline', true);
const { auth, firestore, functions } = pageSettings.ports;
const browserFetch = window.fetch.bind(window);

// The offline switch fails real requests to the emulators, while the page itself still reloads.
window.fetch = (input, options) => {
  const { port } = new URL(input instanceof Request ? input.url : input, location.href);
  const isBlocked = !isOnline.get() && [auth, firestore, functions].includes(Number(port));
  return isBlocked
    ? Promise.reject(new TypeError('Network request failed'))
    : browserFetch(input, options);
};

export const connectivity: Connectivity & { isOnline: Observable<boolean> } = {
  isOnline,
  subscribe(listener) {
    listener(isOnline.get());
    return isOnline.subscribe(listener);
  },
};
