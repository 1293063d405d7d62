import { lostFilesComment } from '@flower/domain/exports';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { beginSession, endSession } from '@/store/session';
import { SHARED_FOLDER } from '@/utils/device/leftovers';
import { startExport, useExporting } from '@/store/exporting';
import { saveLargeFile } from '@/store/files';
import { filePath } from '@/utils/api/client';
import { OWNER } from './support/app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ZIP = {
  path: filePath('/reports/export', { params: { year: 2026, half: undefined } }),
  name: '매입.zip',
  mimeType: 'application/zip',
  tailBytes: 2,
};
const cached = () => new File(Paths.cache, SHARED_FOLDER, ZIP.name);
let download, folder;
beforeEach(async () => {
  await beginSession('token-1', OWNER);
  folder = new Directory(Paths.document, 'chosen');
  folder.create({ idempotent: true, intermediates: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  jest.spyOn(File, 'createDownloadTask').mockImplementation((...call) => ({ downloadAsync: () => download(...call) }));
  download = jest.fn(async (_url, file) => {
    file.create({ overwrite: true });
    file.write('zip');
    return file;
  });
});
afterEach(() => endSession());

test('the archive is fetched with her sign-in, then put in her folder or shared', async () => {
  await saveLargeFile(ZIP);
  const [url, , { headers }] = download.mock.lastCall;
  expect(url).toMatch(/^http.*\/reports\/export\?year=2026$/);
  expect(headers.Authorization).toBe('Bearer token-1');
  if (Platform.OS === 'android') expect(await new File(folder, ZIP.name).text()).toBe('zip');
  else expect(shareAsync).toHaveBeenCalledWith(cached().uri, { mimeType: ZIP.mimeType });
});

if (Platform.OS === 'android') {
  test('an earlier file of the same name is kept', async () => {
    const earlier = new File(folder, 'books.zip');
    earlier.create();
    earlier.write('earlier');
    await saveLargeFile({ ...ZIP, name: 'books.zip' });
    expect([await earlier.text(), await new File(folder, 'books (2).zip').text()]).toEqual(['earlier', 'zip']);
  });
}

test.each([
  [0, null],
  [3, expect.stringContaining('could not find: 3')],
])('an export that lacks %i files says so only if it lacks any', async (count, failure) => {
  download.mockImplementation(async (_url, file) => {
    file.create({ overwrite: true });
    file.write('zip'.repeat(50) + lostFilesComment(count));
  });
  await startExport({ year: 2026, format: 'zip' });
  expect(useExporting.getState()).toEqual({ running: null, failure });
});

test('a download that breaks off says so and leaves no part behind', async () => {
  download.mockImplementation(async (_url, file) => {
    file.create({ overwrite: true });
    throw new Error('connection reset');
  });
  await expect(saveLargeFile(ZIP)).rejects.toThrow('The download did not finish');
  expect(cached().exists).toBe(false);
});
