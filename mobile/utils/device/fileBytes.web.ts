const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export async function byteSize(uri: string): Promise<number> {
  return (await blobAt(uri)).size;
}

export async function firstBytes(uri: string, count: number): Promise<Uint8Array> {
  return new Uint8Array(await (await blobAt(uri)).slice(0, count).arrayBuffer());
}
