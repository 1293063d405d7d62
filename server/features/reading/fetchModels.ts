import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { reasonOf } from '../../outage';
import { StartError } from '../../settings';

export interface Download {
  /** Its name in the folder. */
  name: string;
  /** Its address on the hub. */
  path: string;
  sha256: string;
}

const HANDWRITING = 'Rebeccaaaaaaaa/korean-handwriting-rec/resolve/e28b61b77df91aa024f9bbf5af962289ad0a8fa8/model';

export const KOREAN_MODELS: Download[] = [
  {
    name: 'ppocrv5_mobile_det.onnx',
    path: 'PaddlePaddle/PP-OCRv5_mobile_det_onnx/resolve/e6f4fa85f00e168c862bc462aebca69eef9b3d3d/inference.onnx',
    sha256: 'a431985659dc921974177a95adcfbb90fd9e51989a5e04d70d0b75f597b6e61d',
  },
  {
    name: 'rec_korean_hw.onnx',
    path: `${HANDWRITING}/rec_korean_hw.onnx`,
    sha256: '30b50029ba534c22ee34b4a250f7cd79b6a74ff1439e6487835520710fbb314b',
  },
  {
    name: 'ppocrv5_korean_dict.yml',
    path: `${HANDWRITING}/ppocrv5_korean_dict.yml`,
    sha256: '65a89ddc425eecb0e5495e6533edbb5531ba52112db80f423624f3a7c9076bee',
  },
];

const MB = 2 ** 20;
const MAX_BYTES = 200 * MB;

const sha256Of = (bytes: Buffer): string => createHash('sha256').update(bytes).digest('hex');

async function download(url: string, onProgress: (text: string) => void): Promise<Buffer> {
  const response = await fetch(url);
  if (!response.ok || !response.body) throw new Error(`the reply was ${response.status}`);
  const expected = Math.ceil(Number(response.headers.get('content-length')) / MB);
  const parts: Uint8Array[] = [];
  let size = 0;
  for await (const part of response.body) {
    const megabytes = Math.floor((size + part.length) / MB);
    if (megabytes > size / MB) onProgress(expected ? `${megabytes} of ${expected} MB` : `${megabytes} MB`);
    size += part.length;
    if (size > MAX_BYTES) throw new Error('it is far larger than any of the models');
    parts.push(part);
  }
  return Buffer.concat(parts);
}

/** Downloads the files that the folder lacks. One gets its name only when it is whole and its SHA-256 is right. */
export async function fetchModels(
  hub: string,
  folder: string,
  say: (line: string) => void,
  files = KOREAN_MODELS,
): Promise<void> {
  await mkdir(folder, { recursive: true });
  for (const { name, path, sha256 } of files) {
    const [file, url] = [join(folder, name), `${hub.replace(/\/$/, '')}/${path}`];
    if (!existsSync(file) || sha256Of(await readFile(file)) !== sha256) {
      const bytes = await download(url, (progress) => say(`${name}: ${progress}`)).catch((error: unknown) => {
        throw new StartError(`Could not download ${url} (${reasonOf(error)}). Run the command again to go on.`);
      });
      if (sha256Of(bytes) !== sha256)
        throw new StartError(`${url} does not have the SHA-256 ${sha256}, so it was not kept.`);
      await writeFile(`${file}.part`, bytes, { flush: true });
      await rename(`${file}.part`, file);
    }
    say(`${name}: checked`);
  }
}
