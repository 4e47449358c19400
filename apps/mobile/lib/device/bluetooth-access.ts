import * as Linking from 'expo-linking';
import { PermissionsAndroid, Platform } from 'react-native';
import type { BleManager, State } from 'react-native-ble-plx';
import type { BluetoothAccess, BluetoothStatus } from '../ports';
import { watchForeground } from './foreground';

const STATUS_OF_STATE: Record<`${State}`, BluetoothStatus> = {
  Unknown: 'checking',
  Resetting: 'checking',
  Unsupported: 'unsupported',
  Unauthorized: 'denied',
  PoweredOff: 'off',
  PoweredOn: 'ready',
};

const ANDROID_PAGES = {
  off: 'android.settings.BLUETOOTH_SETTINGS',
  locationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export function createBluetoothAccess(
  manager: () => BleManager
): BluetoothAccess {
  const isAndroid = Platform.OS === 'android';
  const needsLocation = isAndroid && Number(Platform.Version) <= 30;
  const permissions = needsLocation
    ? (['android.permission.ACCESS_FINE_LOCATION'] as const)
    : ([
        'android.permission.BLUETOOTH_SCAN',
        'android.permission.BLUETOOTH_CONNECT',
      ] as const);
  let state: `${State}` = 'Unknown';
  let listener: ((status: BluetoothStatus) => void) | undefined;

  async function report() {
    // Android says PoweredOn even when the permission is denied.
    const granted = isAndroid
      ? await Promise.all(
          permissions.map((name) => PermissionsAndroid.check(name))
        )
      : [];
    listener?.(
      granted.includes(false) && state !== 'Unsupported'
        ? 'denied'
        : STATUS_OF_STATE[state]
    );
  }

  return {
    needsLocation,

    watch(onStatus) {
      listener = onStatus;
      manager().onStateChange((newState) => {
        state = newState;
        void report();
      }, true);
      watchForeground((foreground) => foreground && void report());
    },

    async fix(problem) {
      // iOS lets an app open only its own page.
      if (!isAndroid) return Linking.openSettings();
      if (problem !== 'denied')
        return Linking.sendIntent(ANDROID_PAGES[problem]);
      const answers = await PermissionsAndroid.requestMultiple([
        ...permissions,
      ]);
      await report();
      if (Object.values(answers).includes('never_ask_again'))
        await Linking.openSettings();
    },
  };
}
