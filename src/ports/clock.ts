export interface Clock {
  now(): Date;
  /** Calls `listener` at least once a minute and whenever the time may have jumped. */
  subscribe(listener: () => void): () => void;
}
