import { getConfig } from 'expo/config';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import withQuickActionLinks from '../withQuickActionLinks';
import withUploadKey from '../withUploadKey';

const { exp } = getConfig(join(__dirname, '..'));
const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const native = JSON.parse(execFileSync(process.execPath, command, { cwd: join(__dirname, '..'), env }));
const { ios } = native;

test("a phone build keeps its assets out of the web's path, where the iOS executable would be in their way", () => {
  expect(exp.experiments.baseUrl).toBeUndefined();
});

test('a phone stays upright, because iOS crops a photo to the shape of the viewfinder', () => {
  expect(exp.orientation).toBe('portrait');
});

test('an iPhone build may work in the background, backs up the queue whole, and has no push entitlement', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(ios.entitlements).toEqual({});
});

test('an iPhone build has the scene manifest that it needs to start, and what the store asks for', () => {
  const [scene] = ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(scene.UISceneDelegateClassName).toBe('EXExpoAppSceneDelegate');
  expect(ios.infoPlist).toMatchObject({ ITSAppUsesNonExemptEncryption: false, CFBundleVersion: ios.buildNumber });
  expect(native.android.versionCode).toBe(Number(ios.buildNumber));
});

test('every permission prompt is worded in Korean and in English', () => {
  const prompts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const inEnglish = prompts.map(([key]) => [key, expect.stringMatching(/^[ -~]+$/)]);
  expect(native.locales.ko.ios).toEqual(Object.fromEntries(prompts));
  expect(native.locales.en.ios).toEqual(Object.fromEntries(inEnglish));
});

test.each(['SYSTEM_ALERT_WINDOW', 'READ_MEDIA_VISUAL_USER_SELECTED', 'RECORD_AUDIO'])(
  'Android never asks for %s',
  (name) => {
    const listed = native._internal.modResults.android.manifest.manifest['uses-permission'].map(({ $ }) => $);
    const entries = listed.filter((entry) => entry['android:name'] === `android.permission.${name}`);
    expect(entries.map((entry) => entry['tools:node'])).toEqual(['remove']);
  },
);

test("an Android release takes the team's key in place of the debug key, however often the project is generated", async () => {
  const { appBuildGradle } = withUploadKey({}).mods.android;
  const generate = async (contents) =>
    (await appBuildGradle({ modResults: { contents }, modRequest: {} })).modResults.contents;
  const generated = await generate('release { signingConfig signingConfigs.debug }');
  expect(exp.plugins).toContain('./withUploadKey');
  expect(generated).toMatch(/signingConfigs\.debug.*release\.signingConfig = signingConfigs\.findByName\('upload'\)/s);
  expect(await generate(generated)).toBe(generated);
});

test("an iPhone's delegate opens a quick action as a link, once however often the project is generated", async () => {
  const { appDelegate } = withQuickActionLinks({ scheme: exp.scheme }).mods.ios;
  const generate = async (contents) =>
    (await appDelegate({ modResults: { contents }, modRequest: {} })).modResults.contents;
  const generated = await generate('class AppDelegate {\n  // Linking API\n}');
  expect(exp.plugins).toContain('./withQuickActionLinks');
  expect(generated).toMatch(/performActionFor.*"flowerreceipts:\/\/" \+ href.*open: url/s);
  expect(await generate(generated)).toBe(generated);
  await expect(generate('class AppDelegate {}')).rejects.toThrow('AppDelegate');
});
