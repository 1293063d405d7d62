import { crashFacts, crashReportSchema } from '@flower/domain/crashes';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { noteScreen, reportCrash, watchForCrashes } from '@/store/crashes';
import { answer } from './support/app';

function thrownAt(frame) {
  const message = 'owner@example.com\n    at typed.js:1:2';
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${frame}` });
}

test.each([
  ['    at save (address at index.android.bundle:1:20431)', 'index.android.bundle:1:20431'],
  ['    at save (/var/containers/Bundle/Application/0A1B/app.app/main.jsbundle:310:22)', 'main.jsbundle:310:22'],
  ['save@https://example.com/app/_expo/static/js/web/index-0a1b.js:12:345', 'index-0a1b.js:12:345'],
])('only the place in the code is taken from %s', (line, frame) => {
  expect(crashFacts(thrownAt(line))).toEqual({ errorName: 'TypeError', frames: [frame] });
});

test('an error that closes the app is reported at the first start that has a signal', async () => {
  const closeApp = jest.fn();
  ErrorUtils.setGlobalHandler(closeApp);
  const unanswered = answer({});
  watchForCrashes();
  noteScreen('(tabs)/capture');
  const error = thrownAt('at main.jsbundle:1:2');
  ErrorUtils.getGlobalHandler()(error, true);
  await waitFor(() => expect(closeApp).toHaveBeenCalledWith(error, true));

  watchForCrashes();
  await waitFor(() => expect(unanswered).toHaveLength(1));
  const sent = answer({ 'POST /crash-reports': { ok: true } });
  watchForCrashes();
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  expect(sent.map(({ data }) => crashReportSchema.strict().parse(data))).toMatchObject([
    { kind: 'fatal', lastScreen: '(tabs)/capture', frames: ['main.jsbundle:1:2'] },
  ]);
});

test('a repeated error is reported once, and a run reports only a few', async () => {
  const sent = answer({ 'POST /crash-reports': { ok: true } });
  for (const line of [1, 1, 2, 3, 4, 5]) {
    await reportCrash('uncaught', thrownAt(`at main.jsbundle:${line}:1`));
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  }
  expect(sent.slice(0, 2).map(({ data }) => data.frames[0])).toEqual(['main.jsbundle:1:1', 'main.jsbundle:2:1']);
  expect(sent.length).toBeLessThanOrEqual(3);
});
