export function createMemoryKeyValueStore() {
  const values = new Map();
  return {
    values,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

export function createMemorySecretStore() {
  const secrets = new Map();
  return {
    secrets,
    getItem: async name => secrets.get(name) ?? null,
    setItem: async (name, value) => void secrets.set(name, value),
    removeItem: async name => void secrets.delete(name),
  };
}

export function createMemoryFileStore() {
  const files = new Map();
  return {
    files,
    put: async (key, uri) => void files.set(key, uri),
    get: async key => files.get(key),
    delete: async key => void files.delete(key),
    listKeys: async uid => [...files.keys()].filter(key => key.startsWith(`${uid}/`)),
  };
}

export function createMemoryNotifier() {
  const scheduled = new Map();
  return {
    scheduled,
    schedule: async (id, at, body) => void scheduled.set(id, { at, body }),
    cancel: async id => void scheduled.delete(id),
    dismissDelivered: async () => {},
    listScheduledIds: async () => [...scheduled.keys()],
  };
}

export function createStoragePorts() {
  return { keyValueStore: createMemoryKeyValueStore(), secretStore: createMemorySecretStore() };
}
