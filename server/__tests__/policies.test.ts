import { POLICY_PAGES, POLICY_VERSION } from '@flower/domain/policies';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { readOwnTexts } from '../features/policies/ownTexts';
import { client, newEmail, PASSWORD, uploadedReceipt, verifiedOwner } from './support/client';
import { useServer } from './support/server';

const root = mkdtempSync(join(tmpdir(), 'flower-policies-'));
afterAll(() => rmSync(root, { recursive: true }));

function folderWith(name, content) {
  const folder = mkdtempSync(join(root, 'texts-'));
  writeFileSync(join(folder, name), content);
  return folder;
}

const server = useServer({
  SERVICE_NAME: '꽃 <b>& 장부',
  SERVICE_CONTACT: 'care@example.com',
  POLICY_DIR: folderWith('terms.ko.html', '\uFEFF<h2>우리 약관</h2>\r\n'),
});
const read = async (path, headers?) => String((await server.stranger.send('GET', path, undefined, headers)).body);
const signUp = (fields) =>
  server.stranger.send('POST', '/auth/signup', { email: newEmail(), password: PASSWORD, ...fields });

test.each(POLICY_PAGES)("/%s is public, in the language asked for or else the browser's", async (page) => {
  const korean = { 'accept-language': 'ko-KR' };
  expect(await read(`/${page}`, korean)).toContain('<html lang="ko">');
  const english = await read(`/${page}?lang=en`, korean);
  expect(english).toContain('<html lang="en">');
  expect(english).toContain('꽃 &lt;b&gt;&amp; 장부');
  expect(english).not.toContain('<b>');
});

test("the service's own text replaces that page alone, in both languages", async () => {
  for (const lang of ['ko', 'en']) {
    expect((await read(`/terms?lang=${lang}`)).match(/<h2>.*?</g)).toEqual(['<h2>우리 약관<']);
    expect(await read(`/privacy?lang=${lang}`)).toContain('care@example.com');
  }
});

test('own texts that would not show are refused by name', () => {
  expect(() => readOwnTexts(folderWith('terms.html', '약관'))).toThrow(/POLICY_DIR must be.*terms\.ko\.html/);
  expect(() => readOwnTexts(folderWith('terms.ko.html', Buffer.from('bee0b0fc', 'hex')))).toThrow(/UTF-8/);
  expect(() => readOwnTexts(folderWith('privacy.en.html', '\n'))).toThrow(/privacy\.en\.html.*empty/);
});

test('sign-up records the version agreed to, and when; it records none that was not given', async () => {
  const me = async (fields) => client(server.url, (await signUp(fields)).body.token).get('/me');
  const agreed = await me({ agreed: true });
  expect(agreed).toMatchObject({ needsAgreement: false, agreement: { version: POLICY_VERSION } });
  expect(Date.parse(agreed.agreement.agreedAt)).toBeGreaterThanOrEqual(Date.parse(agreed.user.createdAt));
  expect(await me({})).toMatchObject({ needsAgreement: true, agreement: null });
  expect((await signUp({ agreed: false })).body.fields).toEqual({ agreed: expect.stringContaining('Agree to') });
  expect((await server.operator.get('/me')).needsAgreement).toBe(false);
});

test('a new version is asked for once, and withholds nothing meanwhile', async () => {
  const owner = await verifiedOwner(server.operator);
  const { settings } = server.services;
  settings.POLICY_VERSION = '2';
  onTestFinished(() => void (settings.POLICY_VERSION = POLICY_VERSION));
  expect(await owner.get('/me')).toMatchObject({ needsAgreement: true, agreement: { version: POLICY_VERSION } });
  expect((await uploadedReceipt(owner)).status).toBe('uploaded');

  const agreed = await owner.post('/account/agreement');
  expect(agreed).toMatchObject({ needsAgreement: false, agreement: { version: '2' } });
  expect(await owner.post('/account/agreement')).toEqual(agreed);
});
