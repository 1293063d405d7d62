import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { signIn } from '../support/client';
import { scratchFolder, serverProcess } from '../support/command';
import { finishedReading } from '../support/slip';
import { ARCHIVES, unpackFolder } from './archive';

test('a receipt that was waiting in b38ff65 is read after the upgrade', { timeout: 240_000 }, async () => {
  const folder = scratchFolder();
  unpackFolder(readFileSync(join(ARCHIVES, 'b38ff65.br')), folder);
  const server = await serverProcess({ DATA_DIR: join(folder, 'data'), READER_MODELS: '' });
  const operator = await signIn(server.url);
  const [waiting] = (await operator.get('/receipts?status=uploaded')).items;
  expect(await finishedReading(operator, waiting.id)).toMatchObject({ status: 'done' });
  expect(await server.stop()).toBe(0);
});
