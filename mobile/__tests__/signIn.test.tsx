import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { useSession } from '@/store/session';
import { api } from '@/utils/api/client';
import { answer, openApp, OWNER, refusal, SHOP } from './support/app';
import { cachedPhoto } from './support/captures';

jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn(), launchCameraAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate() {
      let size = { width: 6000, height: 8000 };
      const saveAsync = async ({ format }) => ({
        ...size,
        uri: `file:///cache/${size.width}x${size.height}.${format}`,
      });
      return {
        release() {},
        renderAsync: async () => ({ ...size, saveAsync, release() {} }),
        resize(next) {
          size = next;
          return this;
        },
      };
    },
  },
}));

const SIGNED_IN = { token: 'fresh-token', role: 'owner' };
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('signing in keeps the token in the keychain alone, and sends it as a Bearer header', async () => {
  const replies = {};
  const requests = answer(replies);
  await openApp('/');
  await type('E-mail', 'Owner@Example.com ');
  await type('Password', 'a password');
  await press('Sign in');
  await screen.findByText(/could not be reached/);

  Object.assign(replies, { 'POST /auth/login': SIGNED_IN, 'GET /me': OWNER });
  await press('Sign in');
  await waitFor(() => expect(screen).toHavePathname('/home'));
  expect(requests[1].data).toEqual({ email: 'owner@example.com', password: 'a password' });
  expect(requests.at(-1).headers.Authorization).toBe('Bearer fresh-token');
  expect(await SecureStore.getItemAsync('session')).toBe('fresh-token');
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('fresh-token');
});

test('a 401 returns to Sign-in, unless it was for an earlier token', async () => {
  answer({ 'GET /me': OWNER, 'GET /probe': refusal(401, 'unauthorized') });
  await openApp('/settings', OWNER);
  await screen.findByText(SHOP.name);
  await expect(api.get('/probe', { token: 'earlier' })).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().token).not.toBeNull();

  await act(() => expect(api.get('/probe')).rejects.toMatchObject({ status: 401 }));
  await screen.findByText(/You were signed out/);
  expect(await SecureStore.getItemAsync('session')).toBeNull();
});

test('sign-up explains a denied camera and a photo over 5 MB, then uploads a 48 MP certificate at 2000 px', async () => {
  const appended = jest.spyOn(FormData.prototype, 'append').mockImplementation();
  const replies = {
    'POST /auth/signup': SIGNED_IN,
    'GET /me': { ...OWNER, shop: null },
    'POST /media': { url: SHOP.certPhotoUrl },
    'POST /shops': ({ data }) =>
      (replies['GET /me'] = { ...OWNER, shop: { ...SHOP, ...data, status: 'pending' } }).shop,
  };
  answer(replies);
  await openApp('/sign-up');
  await type('E-mail', 'owner@example.com');
  await type('Password', 'a password');
  await type('Shop name', SHOP.name);
  await type('Representative', SHOP.representative);
  await type('Business registration number', '123-45-67891');
  await type('Invoice e-mail', SHOP.invoiceEmail);

  ImagePicker.requestCameraPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockImplementation(async () => ({ assets: [{ uri: cachedPhoto('shot') }] }));
  await press('Take photo');
  await screen.findByText(/camera is turned off/);
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(5_000_001).mockReturnValue(5_000_000);
  await press('Take photo');
  await screen.findByText(/over 5 MB/);
  await press('Take photo');
  await screen.findByLabelText('Business registration certificate');
  fireEvent.press(screen.getByRole('checkbox'));
  await press('Submit');

  await screen.findByText('pending');
  expect(appended).toHaveBeenCalledWith('file', {
    uri: 'file:///cache/1500x2000.jpeg',
    name: 'certificate.jpg',
    type: 'image/jpeg',
  });
});
