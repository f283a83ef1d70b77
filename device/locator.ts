import Geolocation from '@react-native-community/geolocation';
import { roundCoordinates } from '../domain/restaurants/coordinates';
import { LocationError } from '../domain/restaurants/locationError';
import type { Locator } from '../src/ports/locator';

const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 15_000, maximumAge: 600_000 };

export const locator: Locator = {
  getCoarseCoordinates() {
    // The library enables background updates unless told otherwise.
    Geolocation.setRNConfiguration({
      skipPermissionRequests: false,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
    return new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve(roundCoordinates(coords)),
        ({ code }) => reject(new LocationError(code)),
        POSITION_OPTIONS,
      ),
    );
  },
};
