import { roundCoordinates } from '../../../domain/restaurants/coordinates';
import { LocationError } from '../../../domain/restaurants/locationError';
import type { Locator } from '../../../src/ports/locator';

export const locator: Locator = {
  getCoarseCoordinates: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        position => resolve(roundCoordinates(position.coords)),
        error => reject(new LocationError(error.code)),
        { timeout: 15_000 },
      ),
    ),
};
