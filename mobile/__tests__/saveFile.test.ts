import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, ToastAndroid } from 'react-native';
import { usePreferences } from '@/store/preferences';
import { useToast } from '@/store/toast';
import { forgetDownloads } from '@/utils/device/leftovers';
import { saveFile } from '@/store/files';
import { shareFile } from '@/utils/device/saveFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const form = (name) => ({ name, mimeType: 'application/pdf', bytes: new Uint8Array([37, 80, 68, 70]) });

test('a shared file has a safe name, and is gone after sign-out', async () => {
  await shareFile(form('../장미/상회.pdf'));
  const file = new File(shareAsync.mock.lastCall[0]);
  expect(decodeURIComponent(file.uri)).toMatch(/\/shared\/\.\._장미_상회\.pdf$/);
  expect([...(await file.bytes())]).toEqual([37, 80, 68, 70]);
  await forgetDownloads();
  expect(file.exists).toBe(false);
});

test("a name with brackets makes an address that Android's java.net.URI accepts", async () => {
  await shareFile(form('[양재] 장미^^ {상회}.pdf'));
  expect(shareAsync.mock.lastCall[0]).toMatch(/^file:[\w/.%-]+$/);
});

if (Platform.OS === 'android') {
  test('saving asks for a folder once, and again only when that folder has gone', async () => {
    const folder = new Directory(Paths.document, 'tax');
    folder.create();
    const hint = jest.spyOn(ToastAndroid, 'show');
    const pick = jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(folder);
    await saveFile(form('a.pdf'));
    await saveFile(form('b.pdf'));
    expect(folder.list().map(({ name }) => name)).toEqual(['a.pdf', 'b.pdf']);
    expect(usePreferences.getState().saveFolder).toBe(folder.uri);

    folder.delete();
    pick.mockRejectedValueOnce(Object.assign(new Error('cancelled'), { code: 'ERR_PICKER_CANCELLED' }));
    await saveFile(form('c.pdf'));
    expect(pick).toHaveBeenCalledTimes(2);
    expect(useToast.getState().toast.message).toMatch(/^Nothing was saved/);
    expect(hint).toHaveBeenCalledTimes(2);
  });
} else {
  test('saving opens the share sheet', async () => {
    await saveFile(form('a.pdf'));
    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/a\.pdf$/), { mimeType: 'application/pdf' });
  });
}
