import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { encode } from 'jpeg-js';
import { AppState } from 'react-native';
import { discardQueue, useCaptureQueueStore } from '@/store/captures/queue';
import { saveToGallery } from '@/store/files';
import { redrawAsJpeg } from '@/utils/device/jpeg';
import { sampleSize } from '@/utils/capture/photoFlaw';
import { answer, openApp, OWNER } from './support/app';
import { cachedPhoto, receiptServer } from './support/captures';

const mockCamera = { granted: true, take: jest.fn() };

jest.mock('expo-camera', () => {
  const { createPermissionHook } = require('expo');
  const { Component } = require('react');
  const { jsx } = require('react/jsx-runtime');
  const permission = async () => ({ granted: mockCamera.granted });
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
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));
jest.mock('@/utils/device/jpeg');

const DARK_JPEG = new Uint8Array(encode({ width: 16, height: 16, data: new Uint8Array(1024).fill(30) }).data);
const press = async (name) => {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
};
const redraw = async (uri, fit) => ({
  uri: cachedPhoto(fit === sampleSize ? DARK_JPEG : `sized ${new File(uri).textSync()}`),
});
let server;

beforeEach(() => {
  server = receiptServer();
  answer(server.replies);
  mockCamera.granted = true;
  mockCamera.take.mockImplementation(async () => ({ uri: cachedPhoto('shot') }));
  redrawAsJpeg.mockImplementation(redraw);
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
