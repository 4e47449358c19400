import { createHttpClient } from '@liftbar/api-client';
import { getRandomValues } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';
import { BleManager } from 'react-native-ble-plx';
import type { Ports } from '../ports';
import { createBleTransport } from './ble-transport';
import { createBluetoothAccess } from './bluetooth-access';
import { files } from './files';
import { watchForeground } from './foreground';
import { secrets, storage } from './stores';

const HAPTICS = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  danger: NotificationFeedbackType.Error,
};

const watchOnline: Ports['watchOnline'] = (listener) => {
  const report = ({ isConnected }: NetworkState) =>
    listener(isConnected !== false);
  addNetworkStateListener(report);
  // A suspended app misses changes, so it asks again on its return.
  watchForeground(() => getNetworkStateAsync().then(report, () => {}));
};

export function createDevicePorts(baseUrl: string): Ports {
  // Creating the manager raises iOS's permission prompt, so it waits for first use.
  let created: BleManager | undefined;
  const manager = () => (created ??= new BleManager());
  return {
    createApi: (auth) => createHttpClient({ baseUrl, auth }),
    transport: createBleTransport(manager),
    bluetooth: createBluetoothAccess(manager),
    storage,
    secrets,
    files,
    watchOnline,
    watchForeground,
    now: Date.now,
    random: (length) => getRandomValues(new Uint8Array(length)),
    haptic: (feel) => void notificationAsync(HAPTICS[feel]).catch(() => {}),
  };
}
