import { ImageManipulator } from 'expo-image-manipulator';
import { encode } from 'jpeg-js';
import { samplePixels } from '@/utils/device/photoPixels';
import { cachedPhoto } from './support/captures';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));

test('the small copy is shrunk by halves, read band by band, and leaves nothing in memory', async () => {
  const widths = [];
  let held = 0;
  const native = (object) => (held++, Object.assign(object, { release: () => held-- }));
  // Each band is as light as it is far down.
  const save = async ({ width, height, originY }) => {
    const { data } = encode({ width, height, data: new Uint8Array(width * height * 4).fill(originY / 2) }, 100);
    return { width, height, uri: cachedPhoto(new Uint8Array(data)) };
  };
  ImageManipulator.manipulate.mockImplementation(() => {
    let size = { width: 2000, height: 2000 };
    const context = native({
      resize: (next) => (widths.push((size = next).width), context),
      crop: (next) => ((size = next), context),
      renderAsync: async () => native({ ...size, saveAsync: () => save(size) }),
    });
    return context;
  });

  const { width, height, data } = await samplePixels('photo');
  expect(widths).toEqual([1000, 500, 400]);
  expect([width, height, data[0], data[200 * 400 * 4], data.at(-2), held]).toEqual([400, 400, 0, 96, 192, 0]);
});
