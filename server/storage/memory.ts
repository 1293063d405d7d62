import { MissingFile, type Store } from './store';

export function memoryStore(): Store {
  const files = new Map<string, Buffer>();
  return {
    put: async (key, bytes) => void files.set(key, bytes),
    get: async (key) => files.get(key) ?? Promise.reject(new MissingFile(key)),
    delete: async (key) => void files.delete(key),
    keys: async function* () {
      yield* files.keys();
    },
  };
}
