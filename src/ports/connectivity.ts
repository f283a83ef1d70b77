export interface Connectivity {
  /** Calls `listener` with the current state and again on every change. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
