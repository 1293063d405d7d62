import { File } from 'expo-file-system';

export async function byteSize(uri: string): Promise<number> {
  return new File(uri).size;
}

export async function firstBytes(uri: string, count: number): Promise<Uint8Array> {
  const handle = new File(uri).open();
  try {
    return handle.readBytes(count);
  } finally {
    handle.close();
  }
}
