import { getConfig } from 'expo/config';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const { exp } = getConfig(join(__dirname, '..'));

test("a phone build keeps its assets out of the web's path, where the iOS executable would be in their way", () => {
  expect(exp.experiments.baseUrl).toBeUndefined();
});

test('a phone stays upright, because iOS crops a photo to the shape of the viewfinder', () => {
  expect(exp.orientation).toBe('portrait');
});

test('an iPhone build may work in the background, backs up the queue whole, and has no push entitlement', () => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { ios } = JSON.parse(execFileSync(process.execPath, command, { cwd: join(__dirname, '..'), env }));
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(ios.entitlements).toEqual({});
});
