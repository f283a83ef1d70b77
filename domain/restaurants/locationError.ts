import { DisplayableError } from '../errors';

const PERMISSION_DENIED_CODE = 1;

export class LocationError extends DisplayableError {
  /** `code` is a Geolocation API error code: 1 denied, 2 unavailable, 3 timeout. */
  constructor(code: number) {
    super(
      `Geolocation failed with code ${code}`,
      code === PERMISSION_DENIED_CODE
        ? "Evengut isn't allowed to use your location. Type a city, or allow it in your phone's settings."
        : "Couldn't find your location. Check that location is on, or type a city.",
    );
  }
}
