import type { FileContent } from './fileTypes';

export async function readPhoto(uri: string): Promise<FileContent['bytes']> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

// A browser has no gallery, and downloads the photo.
export { writeFile as addToGallery } from './saveFile';
