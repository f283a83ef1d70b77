import type { Coordinates } from '../../domain/restaurants/coordinates';

export interface Locator {
  /** Asks for permission if needed. The result is rounded. Rejects with `LocationError`. */
  getCoarseCoordinates(): Promise<Coordinates>;
}
