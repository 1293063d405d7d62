import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { signIn } from '../support/client';
import { scratchFolder, serverProcess } from '../support/command';
import { hometaxRows } from '../support/requests';
import { ARCHIVES, unpackFolder } from './archive';

test('a row that was downloaded under b38ff65 keeps its address, and is not asked for again', async () => {
  const folder = scratchFolder();
  unpackFolder(readFileSync(join(ARCHIVES, 'b38ff65.br')), folder);
  const { handedOutInvoiceId } = JSON.parse(readFileSync(join(folder, 'story.json'), 'utf8')).unfinished;
  const operator = await signIn((await serverProcess({ DATA_DIR: join(folder, 'data') })).url);

  const { yearMonth, wholesalerId, askState } = await operator.get(`/invoices/${handedOutInvoiceId}`);
  expect([askState, await operator.post('/invoice-requests', { yearMonth })]).toEqual(['asked', { items: [] }]);
  const query = new URLSearchParams({ yearMonth, wholesalerId });
  const url = `/invoices/hometax/file?${query}&taxType=exempt&part=1`;
  expect((await operator.get(`/invoices/hometax?${query}`)).files).toMatchObject([
    { url, takenAt: expect.any(String) },
  ]);
  expect(await hometaxRows(await operator.get(url))).toMatchObject([{ totalAmount: 60_000, payment: '01' }]);
});
