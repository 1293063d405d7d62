import type { Page } from '@flower/domain/reading/page';
import { loadNetworks, type ModelFiles, type Networks } from './engine/networks';
import { readPhoto } from './engine/readPhoto';
import { Piscina } from 'piscina';

let networks: Networks | undefined;

export default async function read(photo: Uint8Array): Promise<Page> {
  networks ??= await loadNetworks(Piscina.workerData as ModelFiles);
  return readPhoto(networks, photo);
}
