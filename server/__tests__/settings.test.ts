import { expect, test } from 'vitest';
import { readSettings } from '../settings';

test('with nothing set, the server keeps to loopback and trusts no proxy', () => {
  const settings = readSettings({ PORT: '', DATABASE_URL: '' });
  expect(settings).toMatchObject({ HOST: '127.0.0.1', PORT: 4000, DATA_DIR: './data' });
  expect(settings.TRUST_PROXY).toBeUndefined();
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PORT: '70000' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ DATABASE_URL: 'mysql://db/flowers' }, 'DATABASE_URL must be an address such as postgres://'],
  [{ S3_ENDPOINT: 'https://files.example.com' }, 'S3_BUCKET must be set, because S3_ENDPOINT is.'],
  [{ OPERATOR_EMAIL: 'team@example.com' }, 'OPERATOR_PASSWORD must be set, because OPERATOR_EMAIL is.'],
  [{ OPERATOR_EMAIL: 'team', OPERATOR_PASSWORD: 'long enough' }, 'OPERATOR_EMAIL: Check the e-mail address.'],
  [{ SMTP_URL: 'smtps://mail.example.com' }, 'MAIL_FROM must be set'],
  [{ SMTP_URL: 'smtp://127.0.0.1.example.com' }, 'MAIL_FROM must be set'],
  [{ MAIL_FROM: '꽃장부' }, 'MAIL_FROM must be an address'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list the addresses of your proxies'],
])('%j is refused', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

test.each([
  { SMTP_URL: 'smtp://127.0.0.1:2525' },
  { SMTP_URL: 'smtp://localhost:2525' },
  { SMTP_URL: 'smtp://[::1]:2525' },
  { SMTP_URL: 'smtps://mail.example.com', MAIL_FROM: 'care@example.com' },
  { SMTP_URL: 'smtps://mail.example.com', MAIL_FROM: '꽃장부 <care@example.com>' },
])('%j is taken', (env) => {
  expect(readSettings(env)).toMatchObject(env);
});

test('every fault is named at once, and no value is repeated', () => {
  const read = () => readSettings({ PORT: 'x', SMTP_URL: 'http://user:hunter2@mail.example.com' });
  expect(read).toThrow(/PORT must.*\nSMTP_URL must/);
  expect(read).not.toThrow('hunter2');
});
