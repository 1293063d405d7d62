import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerTaskAsync } from 'expo-background-task';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { encode } from 'jpeg-js';
import { AppState, Platform } from 'react-native';
import { discardQueue, useCaptureQueueStore } from '@/store/captures/queue';
import { saveToGallery } from '@/store/files';
import { redrawAsBands, redrawAsJpeg } from '@/utils/device/jpeg';
import { takePhoto } from '@/utils/device/systemCamera';
import { answer, openApp, OWNER } from './support/app';
import { cachedPhoto, receiptServer } from './support/captures';

const mockCamera = { granted: true, take: jest.fn() };

jest.mock('expo-camera', () => {
  const { createPermissionHook } = require('expo');
  const { Component } = require('react');
  const { jsx } = require('react/jsx-runtime');
  const permission = async () => ({ granted: mockCamera.granted, canAskAgain: mockCamera.canAskAgain });
  class CameraView extends Component {
    takePictureAsync = mockCamera.take;
    componentDidMount = () => void setTimeout(this.props.onCameraReady);
    render = () => jsx('Camera', { ...this.props, testID: 'camera' });
  }
  return {
    CameraView,
    useCameraPermissions: createPermissionHook({ getMethod: permission, requestMethod: permission }),
  };
});
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: () => new Promise(() => {}),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));
jest.mock('@/utils/device/jpeg');

const DARK_JPEG = new Uint8Array(encode({ width: 16, height: 16, data: new Uint8Array(1024).fill(30) }).data);
const press = async (name) => {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
};
const redraw = async (uri, _fit, _quality, degrees) => ({
  uri: cachedPhoto(`${degrees ? 'turned' : 'sized'} ${new File(uri).textSync()}`),
});
let server;

beforeEach(() => {
  server = receiptServer();
  answer(server.replies);
  mockCamera.granted = true;
  mockCamera.canAskAgain = false;
  mockCamera.take.mockImplementation(async () => ({ uri: cachedPhoto('shot') }));
  redrawAsJpeg.mockImplementation(redraw);
  redrawAsBands.mockImplementation(async () => [{ uri: cachedPhoto(DARK_JPEG), width: 16, height: 16 }]);
});
afterEach(() => act(() => discardQueue('user-1')));

test('two taps register a receipt despite the hint, and leaving stops the camera and frees the cache', async () => {
  await openApp('/capture', OWNER);
  await press('Turn the torch on');
  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  await press('Take photo');
  await screen.findByText(/looks too dark/);
  await press('Keep');
  await waitFor(() => expect(server.receipts.size).toBe(1));
  expect(server.photos).toEqual(['sized shot']);
  await press('Done');
  expect(screen).toHavePathname('/receipts');
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  expect(Paths.cache.list()).toEqual([]);
});

test('Keep does not wait for sizing, which the queue then does', async () => {
  redrawAsJpeg.mockImplementationOnce(() => new Promise(() => {}));
  await openApp('/capture', OWNER);
  await press('Take photo');
  await press('Keep');
  await screen.findByText('1/10');
  await waitFor(() => expect(server.photos).toEqual(['sized shot']));
});

test('a finger that lands twice keeps one photo', async () => {
  answer({});
  await openApp('/capture', OWNER);
  await press('Take photo');
  const keep = await screen.findByRole('button', { name: 'Keep' });
  await act(async () => [keep, keep].forEach((control) => fireEvent.press(control)));
  await screen.findByText('1/10');
  expect(useCaptureQueueStore.getState().captures).toHaveLength(1);
});

test('a denied camera offers settings and the library, and starts when she comes back having allowed it', async () => {
  mockCamera.granted = false;
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: cachedPhoto('heic') }] });
  AppState.addEventListener.mockClear();
  await openApp('/capture', OWNER);
  await press('Choose from library');
  await press('Keep');
  await waitFor(() => expect(server.photos).toEqual(['sized heic']));

  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  mockCamera.granted = true;
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener('active')));
  await screen.findByTestId('camera');
});

test('after one refusal the camera is asked for again, not sent to Settings', async () => {
  Object.assign(mockCamera, { granted: false, canAskAgain: true });
  await openApp('/capture', OWNER);
  await screen.findByText(/^The camera is needed/);
  mockCamera.granted = true;
  await press('Retry');
  await screen.findByTestId('camera');
});

test('a turned photo and a PDF become the sheets of one receipt, and no copy stays in the cache', async () => {
  const pdf = cachedPhoto('%PDF-1.7');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: pdf, name: '명세서.pdf' }] });
  await openApp('/capture', OWNER);
  await press('Zoom in');
  expect(screen.getByTestId('camera').props.zoom).toBeGreaterThan(0);
  for (const name of ['Take photo', 'Turn the photo', 'Add a sheet', 'Choose a PDF or file', 'Keep', 'Done'])
    await press(name);
  await waitFor(() => expect(server.receipts.size).toBe(1));
  expect(server.photos).toEqual(['turned shot', '%PDF-1.7']);
  expect(mockCamera.take).toHaveBeenLastCalledWith(expect.objectContaining({ shutterSound: false }));
  expect(new File(pdf).exists).toBe(false);
});

test('leaving in mid-shot leaves the shutter working', async () => {
  mockCamera.take.mockImplementationOnce(() => new Promise(() => {}));
  await openApp('/capture', OWNER);
  await press('Take photo');
  for (const path of ['/home', '/capture']) await act(async () => router.navigate(path));
  await press('Take photo');
  await press('Keep');
  await waitFor(() => expect(server.receipts.size).toBe(1));
});

test('stuck photos bring the background task and, once she leaves the camera, a reminder for half a day on', async () => {
  answer({});
  Notifications.requestPermissionsAsync.mockClear();
  registerTaskAsync.mockClear();
  await openApp('/capture', OWNER);
  await press('Take photo');
  await press('Keep');
  await waitFor(() => expect(useCaptureQueueStore.getState().offline).toBe(true));
  expect(registerTaskAsync).toHaveBeenCalled();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  await press('Done');
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());
  const [{ identifier, trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger.date - Date.parse(useCaptureQueueStore.getState().captures[0].capturedAt)).toBe(12 * 3_600_000);

  Notifications.cancelScheduledNotificationAsync.mockClear();
  answer(server.replies);
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
});

if (Platform.OS === 'android') {
  test('sign-up comes back with its form and photo after the app was ended behind the camera', async () => {
    void takePhoto(undefined, { name: '새벽꽃집', password: 'a secret' });
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('form-behind-camera:stranger')).toBe('{"name":"새벽꽃집"}'),
    );
    getPendingResultAsync.mockResolvedValue({ assets: [{ uri: cachedPhoto('certificate') }] });
    await openApp('/sign-in');
    await screen.findByDisplayValue('새벽꽃집');
    await screen.findByLabelText('Business registration certificate');
  });
}

test('saving to the gallery asks only to write, and says so when refused', async () => {
  const photo = { name: 'receipt.jpg', mimeType: 'image/jpeg', bytes: DARK_JPEG };
  const saved = [];
  Asset.create.mockImplementation(async (uri) => saved.push(new File(uri).size));
  await saveToGallery(photo);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(saveToGallery(photo)).rejects.toThrow('Saving photos is turned off');
  expect(saved).toEqual([DARK_JPEG.length]);
  expect(new File(Paths.cache, photo.name).exists).toBe(false);
});
