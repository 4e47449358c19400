import * as Linking from 'expo-linking';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { createBluetoothAccess } from './bluetooth-access';

jest.mock('expo-linking', () => ({
  openSettings: jest.fn(),
  sendIntent: jest.fn(),
}));
beforeEach(() => jest.clearAllMocks());

function phoneWith(OS, Version) {
  jest.replaceProperty(Platform, 'OS', OS);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Version);
  const phone = { granted: false, answer: 'granted' };
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async () => phone.granted);
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) => {
      phone.asked = names.map((name) => name.split('.').at(-1));
      phone.granted = phone.answer === 'granted';
      return { [names[0]]: phone.answer };
    });
  phone.access = createBluetoothAccess(() => ({
    onStateChange: (listener) => (phone.radioIs = listener),
  }));
  const listener = jest.fn();
  phone.access.watch(listener);
  phone.status = () =>
    new Promise(setImmediate).then(() => listener.mock.lastCall[0]);
  return phone;
}

test('iOS reports through the radio’s state, and opens only the app’s page', async () => {
  const phone = phoneWith('ios', '18.0');
  expect(await phone.status()).toBe('checking');
  for (const [state, status] of [
    ['Unauthorized', 'denied'],
    ['PoweredOff', 'off'],
    ['PoweredOn', 'ready'],
  ]) {
    phone.radioIs(state);
    expect(await phone.status()).toBe(status);
  }
  await phone.access.fix('off');
  expect([
    Linking.openSettings.mock.calls.length,
    phone.access.needsLocation,
  ]).toEqual([1, false]);
});

test.each([
  [30, ['ACCESS_FINE_LOCATION']],
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])('Android API %i asks for %j', async (version, permissions) => {
  const phone = phoneWith('android', version);
  phone.radioIs('PoweredOn');
  expect(await phone.status()).toBe('denied');
  await phone.access.fix('denied');
  expect([phone.asked, await phone.status()]).toEqual([permissions, 'ready']);
  expect(Linking.openSettings).not.toHaveBeenCalled();
});

test('Android leads to the right page, and notices the change on return', async () => {
  const phone = phoneWith('android', 34);
  phone.radioIs('PoweredOff');
  phone.answer = 'never_ask_again';
  await phone.access.fix('denied');
  expect(Linking.openSettings).toHaveBeenCalled();
  phone.granted = true;
  AppState.addEventListener.mock.lastCall[1]('active');
  expect(await phone.status()).toBe('off');
  await phone.access.fix('off');
  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.BLUETOOTH_SETTINGS'
  );
});
