/** A file on the device. In a browser, `uri` is a blob or data address. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** A file in memory, ready to be saved or shared. */
export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Replaces what a file system would read as a path, or refuses. Android also throws on `[`, `]` or `^` in a file's URI. */
export function safeFileName(name: string): string {
  return name.replace(/[\\/:*?"<>|%#[\]^\p{Cc}]/gu, '_');
}

/** A file on the server that may be too large to hold in memory. */
export interface LargeFile {
  /** From a reply, or from `filePath`. */
  path: string;
  name: string;
  mimeType: string;
  signal?: AbortSignal;
  /** How many of its last bytes to give back. */
  tailBytes: number;
}

/** Where the address of Android's save folder is remembered. */
export interface FolderMemory {
  recall: () => string | null;
  remember: (uri: string) => void;
}

/** `handedOver` is to the share sheet or the browser, which shows her the rest. */
export type SaveOutcome = 'saved' | 'handedOver' | 'cancelled';

export interface LargeOutcome {
  outcome: SaveOutcome;
  /** The file's last bytes. */
  tail: Uint8Array;
}
