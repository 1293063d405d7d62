import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { unregisterTaskAsync } from 'expo-background-task';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import {
  discardCapture,
  discardQueue,
  editCapture,
  keepCapture,
  leaveOutSheet,
  loadQueue,
  useCaptureQueueStore,
} from '@/store/captures/queue';
import { retryUploads, startUploads } from '@/store/captures/uploader';
import { beginSession, endSession } from '@/store/session';
import { describeRefusal, sheetToLeaveOut } from '@/utils/capture/refusal';
import stored from './fixtures/captures.json';
import { answer, OWNER, refusal } from './support/app';
import { cachedPhoto, receiptServer } from './support/captures';

jest.mock('expo-router/entry', () => ({}));

const DETAILS = { purchaseDate: '2025-05-01', wholesalerId: null, wholesalerName: null };
const queue = () => useCaptureQueueStore.getState();
const pass = (ms = 100) => jest.advanceTimersByTimeAsync(ms);
const shelvedFiles = (userId = 'user-1') => new Directory(Paths.document, 'captures', userId).list();
let server, requests, stop;

async function keep(content, userId = 'user-1') {
  const capturedAt = new Date().toISOString();
  const sheets = [content].flat().map((text) => ({ uri: cachedPhoto(text), sized: true }));
  await keepCapture(userId, { ...DETAILS, sheets, capturedAt });
  await pass(1);
}

async function upload(userId = 'user-1', token = 'token-1') {
  stop = startUploads(userId, token);
  await pass();
}

/** Makes the next such call wait. Returns what lets it through. */
function hold(call) {
  const reply = server.replies[call];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  server.replies[call] = async (request) => {
    server.replies[call] = reply;
    const result = reply(request);
    await held;
    return result;
  };
  return () => (release(), pass());
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = receiptServer();
  requests = answer(server.replies);
  await beginSession('token-1', OWNER);
});

afterEach(async () => {
  stop?.();
  await discardQueue('user-1');
});

test('photos upload after the app is killed, its cache wiped and its documents folder moved', async () => {
  await keep('first');
  await keep('second');
  useCaptureQueueStore.setState(useCaptureQueueStore.getInitialState());
  for (const entry of Paths.cache.list()) entry.delete();
  const moved = new Directory('file:///mock/new-container/');
  const folder = new Directory(moved, 'captures', 'user-1');
  folder.create({ intermediates: true });
  for (const file of shelvedFiles()) await file.move(new File(folder, file.name));
  const documents = jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

  await upload();
  expect(server.photos).toEqual(['first', 'second']);
  expect(server.receipts.size).toBe(2);
  expect([queue().captures, shelvedFiles()]).toEqual([[], []]);
  documents.mockRestore();
});

test('a queue stored in format 1 opens and uploads', async () => {
  const [[key, record]] = Object.entries(stored);
  await AsyncStorage.setItem(key, JSON.stringify(record));
  const photo = new File(Paths.document, 'captures', 'user-1', `${record.id}.jpg`);
  photo.create({ intermediates: true });
  photo.write('kept long ago');
  await upload();
  expect(server.photos).toEqual(['kept long ago']);
  expect(server.receipts.get(record.id)).toMatchObject({
    purchaseDate: '2025-05-01',
    wholesalerId: record.wholesalerId,
  });
});

test('a format 1 photo that was uploaded already is not sent again', async () => {
  const [[key, record]] = Object.entries(stored);
  await AsyncStorage.setItem(key, JSON.stringify({ ...record, photoUrl: '/media/9' }));
  await upload();
  expect([server.photos, server.receipts.get(record.id).photoUrl]).toEqual([[], '/media/9']);
});

test('files whose pages come to more than ten sheets wait for her', async () => {
  server.replies['POST /media'] = { url: '/media/1', pageUrls: Array(5).fill('/media/2') };
  await keep(['six pages', 'six more']);
  await upload();
  expect([queue().captures[0].refusal, server.receipts.size]).toEqual(['too_many_sheets', 0]);
  expect(sheetToLeaveOut(queue().captures[0])?.at).toBe(1);
});

test('refused sheets can be left out one by one, and the rest go as the same receipt', async () => {
  const accept = server.replies['POST /media'];
  server.replies['POST /media'] = (request) =>
    server.contentOf(request) === 'bad' ? refusal(415, 'file_damaged') : accept(request);
  await keep(['bad', 'front', 'bad', 'back']);
  await upload();
  const { id } = queue().captures[0];
  for (const named of ['Sheet 1 of 4', 'Sheet 2 of 3']) {
    const [capture] = queue().captures;
    expect(describeRefusal(capture)).toBe(`${named}: The file is damaged or incomplete.`);
    await leaveOutSheet(capture, sheetToLeaveOut(capture).at);
    await pass();
  }
  expect(server.photos).toEqual(['front', 'back']);
  expect(server.receipts.get(id)).toMatchObject({ photoUrl: '/media/1', pageUrls: ['/media/2'] });
  expect(shelvedFiles()).toEqual([]);
});

test('with no screen, the background task gives up while offline, and sends everything on a later run', async () => {
  await keep(['sheet 1', 'sheet 2']);
  await endSession();
  // The sign-in as the previous version stored it.
  await Promise.all([setItemAsync('token', 'token-1'), AsyncStorage.setItem('me', JSON.stringify(OWNER))]);
  require('../index');
  const [[name, task]] = defineTask.mock.calls;
  const run = async () => (await Promise.all([task(), pass(30_000)]))[0];
  answer({});
  expect(await run()).toBe(1);
  expect(unregisterTaskAsync).not.toHaveBeenCalled();
  expect(await getItemAsync('token')).toBeNull();

  answer(server.replies);
  expect(await run()).toBe(1);
  expect(server.photos).toEqual(['sheet 1', 'sheet 2']);
  expect([...server.receipts.values()]).toMatchObject([{ photoUrl: '/media/1', pageUrls: ['/media/2'] }]);
  expect(shelvedFiles()).toEqual([]);
  expect(unregisterTaskAsync).toHaveBeenCalledWith(name);
});

test('newer and damaged records are counted and left as they are', async () => {
  const strange = [
    ['capture:user-1:newer', JSON.stringify({ ...Object.values(stored)[0], id: 'newer', format: 3 })],
    ['capture:user-1:cut', '{"format":1,"id":"cu'],
  ];
  await AsyncStorage.multiSet(strange);
  await keep('ordinary');
  await upload();
  expect(await discardCapture({ userId: 'user-1', id: 'newer' })).toBe(false);
  expect([server.photos, queue().unreadable]).toEqual([['ordinary'], 2]);
  expect(await AsyncStorage.multiGet(strange.map(([key]) => key))).toEqual(strange);
});

test('photos that are refused, lost or failing hold up no other', async () => {
  for (const content of ['refused', 'lost', 'failing', 'failing', 'good']) await keep(content);
  shelvedFiles()
    .find((file) => file.textSync() === 'lost')
    .delete();
  const accept = server.replies['POST /media'];
  const trouble = { refused: refusal(415, 'photo_damaged'), failing: refusal(500, 'server_error') };
  server.replies['POST /media'] = (request) => trouble[server.contentOf(request)] ?? accept(request);
  await upload();
  expect(server.photos).toEqual(['good']);
  expect(queue().captures.map((capture) => capture.refusal)).toEqual([null, null, 'photo_lost', 'photo_damaged']);

  server.replies['POST /media'] = accept;
  await pass(2000);
  expect(server.photos).toEqual(['good', 'failing', 'failing']);
  await retryUploads();
  await pass();
  expect(server.photos.at(-1)).toBe('refused');
});

test('with no signal it asks ever more rarely, sends no photo in vain, and never gives up', async () => {
  requests = answer({});
  await keep('patient');
  await upload();
  await pass(600_000);
  const calls = (url) => requests.filter((request) => request.url === url).length;
  expect(calls('/media')).toBe(1);
  expect(calls('/health')).toBeLessThan(30);
  expect(queue().offline).toBe(true);
  answer(server.replies);
  await pass(30_000);
  expect([server.photos, queue().offline]).toEqual([['patient'], false]);
});

test('an upload too slow for its first try is given longer, and gets through', async () => {
  const accept = server.replies['POST /media'];
  server.replies['POST /media'] = (request) =>
    new Promise((resolve, reject) => {
      setTimeout(() => request.signal.aborted || resolve(accept(request)), 100_000);
      request.signal.addEventListener('abort', () => reject(new Error('aborted')));
    });
  await keep('slow');
  await upload();
  await pass(200_000);
  expect([server.photos, server.receipts.size]).toEqual([['slow'], 1]);
});

test('a photo in flight at sign-out goes nowhere as the next account', async () => {
  await keep('hers');
  const release = hold('POST /media');
  await upload();
  stop();
  await endSession();
  await beginSession('token-2', { ...OWNER, user: { ...OWNER.user, id: 'user-2' } });
  await upload('user-2', 'token-2');
  await release();
  await pass(60_000);
  expect(queue().captures).toEqual([]);
  expect(requests.map(({ url, headers }) => [url, headers.Authorization])).toEqual([['/media', 'Bearer token-1']]);

  stop();
  await beginSession('token-3', OWNER);
  await upload('user-1', 'token-3');
  expect([server.photos, server.receipts.size]).toEqual([['hers'], 1]);
});

test('an edit made while the receipt is being registered reaches the server', async () => {
  await keep('edited');
  const release = hold('POST /receipts');
  await upload();
  const [capture] = queue().captures;
  server.replies[`PATCH /receipts/${capture.id}`] = ({ data }) => Object.assign(server.receipts.get(capture.id), data);
  await editCapture(capture, { ...DETAILS, purchaseDate: '2025-04-28' });
  await release();
  expect(server.receipts.get(capture.id).purchaseDate).toBe('2025-04-28');
  expect(queue().captures).toEqual([]);
});

test('a note reaches a receipt that was entered before her edit, and its date stays', async () => {
  await keep('noted');
  const register = server.replies['POST /receipts'];
  server.replies['POST /receipts'] = (request) => Object.assign(register(request), { status: 'entered' });
  const release = hold('POST /receipts');
  await upload();
  const [capture] = queue().captures;
  server.replies[`PATCH /receipts/${capture.id}`] = ({ data }) => Object.assign(server.receipts.get(capture.id), data);
  await editCapture(capture, { ...DETAILS, purchaseDate: '2025-04-28', note: '카드' });
  await release();
  expect(server.receipts.get(capture.id)).toMatchObject({ purchaseDate: DETAILS.purchaseDate, note: '카드' });
  expect(queue().captures).toEqual([]);
});

test.each([
  ['POST /media', 0],
  ['POST /receipts', 1],
])('discarding during %s leaves nothing on either side', async (call, deletions) => {
  await keep('unwanted');
  const release = hold(call);
  await upload();
  const [capture] = queue().captures;
  server.replies[`DELETE /receipts/${capture.id}`] = () => server.receipts.delete(capture.id);
  await discardCapture(capture);
  await release();
  expect(requests.filter(({ method }) => method === 'delete')).toHaveLength(deletions);
  expect([server.receipts.size, queue().captures, shelvedFiles()]).toEqual([0, [], []]);
});

test('a record that cannot be written fails the keep and leaves no file', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(keep('no room')).rejects.toThrow('full');
  expect(shelvedFiles()).toEqual([]);
});

test('erasing one account’s queue spares another whose id begins the same', async () => {
  await keep('hers');
  await keep('theirs', 'user-10');
  await discardQueue('user-1');
  expect(queue().captures).toEqual([]);
  await beginSession('token-2', { ...OWNER, user: { ...OWNER.user, id: 'user-10' } });
  await loadQueue();
  expect(queue().captures.map(({ localUri }) => new File(localUri).textSync())).toEqual(['theirs']);
});
