/**
 * Where photos and PDFs are kept. Keys are ASCII paths that the server makes, and a key's bytes never change. Any file
 * but a photo is `<folder>/<uuid>.<extension>`, in a field whose name ends in "key": that is how a backup finds it.
 */
export interface Store {
  /** Resolves once the bytes would survive a power cut. */
  put: (key: string, bytes: Buffer) => Promise<void>;
  /** Rejects with `MissingFile` if there is none. */
  get: (key: string) => Promise<Buffer>;
  /** A key that is already gone is no error. */
  delete: (key: string) => Promise<void>;
  /** Every key, in no set order. */
  keys: () => AsyncIterable<string>;
}

export class MissingFile extends Error {
  constructor(key: string) {
    super(`No file is stored as ${key}`);
  }
}
