import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { stringify } from 'yaml';
import { fetchModels, KOREAN_MODELS } from '../features/reading/fetchModels';
import { chooseModels, modelsFolder, PACKAGED_MODELS } from '../features/reading/models';
import { createReader } from '../features/reading/reader';
import { readSettings } from '../settings';
import { runCommand, scratchFolder } from './support/command';
import { printedSlip } from './support/slip';

const { detector, recogniser, dictionary } = PACKAGED_MODELS;
const BODIES = [
  readFileSync(detector),
  readFileSync(recogniser),
  stringify({ PostProcess: { character_dict: readFileSync(dictionary, 'utf8').split('\n') } }),
];
const STAND_INS = KOREAN_MODELS.map((file, index) => ({
  ...file,
  sha256: createHash('sha256').update(BODIES[index]).digest('hex'),
}));
const slip = () => printedSlip({ lines: [{ itemName: '장미', amount: 24_000 }] });

/** Serves the packaged models on loopback, at the Korean ones' addresses. It breaks off the file at `cutOff`. */
async function startHub() {
  const hub = { asked: [], cutOff: undefined };
  const server = createServer(({ url }, response) => {
    const index = KOREAN_MODELS.findIndex(({ path }) => url === `/${path}`);
    hub.asked.push(index);
    if (index === hub.cutOff) response.write(BODIES[index].subarray(0, 1000), () => response.destroy());
    else response.end(BODIES[index]);
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return Object.assign(hub, { url: `http://127.0.0.1:${server.address().port}` });
}

test(
  'a broken download goes on where it stopped, and only then do the fetched models read',
  { timeout: 180_000 },
  async () => {
    const [hub, settings, said] = [await startHub(), readSettings({ DATA_DIR: scratchFolder() }), []];
    const fetchAll = () => fetchModels(hub.url, modelsFolder(settings), (line) => said.push(line), STAND_INS);
    hub.cutOff = 1;
    await expect(fetchAll()).rejects.toThrow('Run the command again');
    expect(chooseModels(settings)).toBe(PACKAGED_MODELS);

    hub.cutOff = undefined;
    await fetchAll();
    expect(hub.asked).toEqual([0, 1, 1, 2]);
    expect(said).toContain('rec_korean_hw.onnx: 10 of 11 MB');
    const models = chooseModels(settings);
    expect(Object.values(models)).toEqual(KOREAN_MODELS.map(({ name }) => join(modelsFolder(settings), name)));
    const { words } = await createReader(models)(await slip());
    expect(words.map(({ text }) => text).join()).toMatch(/24.000/);
  },
);

test('the command keeps no file whose checksum is wrong', async () => {
  const env = { READER_MODELS: scratchFolder(), MODEL_HUB_URL: (await startHub()).url };
  expect(await runCommand(['fetch-models'], env)).toMatchObject({ code: 1, output: expect.stringMatching('SHA-256') });
  expect(readdirSync(env.READER_MODELS)).toEqual([]);
  expect(() => chooseModels(readSettings(env))).toThrow('must hold one detector');
});

test('a photo that takes too long is given up', async () => {
  await expect(createReader(PACKAGED_MODELS, { patienceMs: 1 })(await slip())).rejects.toThrow('aborted');
});
