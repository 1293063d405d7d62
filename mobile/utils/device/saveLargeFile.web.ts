import { signedRequest } from '@/utils/api/client';
import { DeviceError } from '@/utils/api/errors';
import type { LargeFile, LargeOutcome } from './fileTypes';
import { i18n } from '@/utils/format/i18n';
import { saveBlob } from './saveFile.web';

/** A browser keeps a large blob on disk, where it would hold an array buffer in memory. */
export async function writeLargeFile({ path, name, mimeType, signal, tailBytes }: LargeFile): Promise<LargeOutcome> {
  const { url, headers } = signedRequest(path);
  const blob = await fetch(url, { headers, signal })
    .then((response) => response.blob())
    .catch(() => undefined);
  if (blob?.type !== mimeType) throw new DeviceError(i18n.t('reports:export.failed'));
  saveBlob(blob, name);
  return { outcome: 'handedOver', tail: new Uint8Array(await blob.slice(-tailBytes).arrayBuffer()) };
}
