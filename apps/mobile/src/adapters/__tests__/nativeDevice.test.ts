import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, Platform } from 'react-native';
import { nativeDevice } from '../nativeDevice';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

it("plays the platform's own success feedback", () => {
  nativeDevice.playHaptic('success');

  const calls = [
    Haptics.notificationAsync.mock.calls,
    Haptics.performAndroidHapticsAsync.mock.calls,
  ];
  expect(calls).toEqual(
    Platform.select({ ios: [[['success']], []], android: [[], [['confirm']]] }),
  );
});

it.each([
  ['dark', 'dark'],
  ['system', 'auto'],
])('applies the theme %s as the colour scheme %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  nativeDevice.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

it('releases only the keep-awake lock of its caller', async () => {
  const releaseFirstLock = nativeDevice.keepAwake();
  nativeDevice.keepAwake();

  releaseFirstLock();
  await Promise.resolve();

  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
  expect(secondTag).not.toBe(firstTag);
});
