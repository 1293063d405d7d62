import { MAX_PHOTO_BYTES } from '@flower/domain/media';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { client, newEmail, newPhoto, PASSWORD } from '../server/__tests__/support/client';
import { scratchFolder, serverProcess } from '../server/__tests__/support/command';

const [ACCOUNTS, UPLOADS] = [10, 300];
const MB = 2 ** 20;

test.runIf(process.platform === 'linux')(`${UPLOADS} uploads of the largest size at once`, async () => {
  const server = await serverProcess({ DATA_DIR: scratchFolder() });
  const memory = (field) =>
    Number(new RegExp(`${field}:\\s+(\\d+)`).exec(readFileSync(`/proc/${server.child.pid}/status`, 'utf8'))[1]) * 1024;
  const signUp = () => client(server.url).post('/auth/signup', { email: newEmail(), password: PASSWORD });
  const accounts = await Promise.all(Array.from({ length: ACCOUNTS }, signUp));
  const body = Buffer.concat([
    Buffer.from('--x\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'),
    Buffer.concat([await newPhoto(300, 400)], MAX_PHOTO_BYTES),
    Buffer.from('\r\n--x--\r\n'),
  ]);
  const upload = async ({ token }) => {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=x' };
    const [response] = await once(request(`${server.url}/media`, { method: 'POST', headers }).end(body), 'response');
    return response.resume().statusCode;
  };

  const before = memory('VmRSS');
  let peak = before;
  const watch = setInterval(() => (peak = Math.max(peak, memory('VmRSS'))), 20);
  const statuses = await Promise.all(
    Array.from({ length: UPLOADS }, (_, index) => upload(accounts[index % ACCOUNTS])),
  ).finally(() => clearInterval(watch));
  console.log({
    sentMB: (UPLOADS * MAX_PHOTO_BYTES) / MB,
    beforeMB: Math.round(before / MB),
    peakMB: Math.round(peak / MB),
  });
  expect(new Set(statuses)).toEqual(new Set([200]));
  expect(peak - before).toBeLessThan(1000 * MB);
});
