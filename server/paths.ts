import { fileURLToPath } from 'node:url';

/** A path from the package's root, which is one folder above both this file and the bundles in dist/. */
export function packagePath(relative: string): string {
  return fileURLToPath(new URL(`../${relative}`, import.meta.url));
}
