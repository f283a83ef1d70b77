export interface SecretStore {
  /** Resolves to null only when the secret does not exist; rejects when the store is unavailable. */
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}
