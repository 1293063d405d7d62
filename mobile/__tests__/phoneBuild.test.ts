import { getConfig } from 'expo/config';
import { join } from 'node:path';

const { exp } = getConfig(join(__dirname, '..'));

test("a phone build keeps its assets out of the web's path, where the iOS executable would be in their way", () => {
  expect(exp.experiments.baseUrl).toBeUndefined();
});

test('a phone stays upright, because iOS crops a photo to the shape of the viewfinder', () => {
  expect(exp.orientation).toBe('portrait');
});
