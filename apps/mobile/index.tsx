import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App, UnconfiguredApp } from './components/shell/App';
import { scheduleBackgroundRefresh } from './lib/device/background-refresh';
import { createDevicePorts } from './lib/device/device-ports';
import { readServerAddress } from './lib/device/server-address';

void preventAutoHideAsync();

const { url, problem } = readServerAddress(
  process.env.EXPO_PUBLIC_API_URL,
  __DEV__
);
if (problem) {
  registerRootComponent(() => <UnconfiguredApp problem={problem} />);
} else {
  const ports = createDevicePorts(url);
  scheduleBackgroundRefresh(ports);
  registerRootComponent(() => <App ports={ports} />);
}
