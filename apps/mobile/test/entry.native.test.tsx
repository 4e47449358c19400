import { createFakeSite } from '@liftbar/stand-ins/fake-site';
import { createMemoryDisk } from '@liftbar/stand-ins/memory-ports';
import { ScriptedBleManager } from '@liftbar/stand-ins/scripted-ble-manager';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { registerTaskAsync } from 'expo-background-task';
import { notificationAsync } from 'expo-haptics';
import { setItemAsync } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { AccessibilityInfo } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { UnconfiguredApp } from '../components/shell/App';

const mockSite = createFakeSite();
const mockSecrets = createMemoryDisk().secrets;

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => {}),
  BackgroundTaskResult: { Success: 1 },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener() {},
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device',
  getItemAsync: (key) => mockSecrets.get(key),
  setItemAsync: jest.fn((key, value) => mockSecrets.set(key, value)),
  deleteItemAsync: (key) => mockSecrets.remove(key),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock'
  )
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-ble-plx', () => ({ BleManager: jest.fn() }));
jest.mock('@liftbar/api-client', () => ({
  ...jest.requireActual('@liftbar/api-client'),
  createHttpClient: ({ auth }) => mockSite.server.createApi(auth),
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `liftbar://${path}`,
}));
// Only Metro has require.context.
jest.mock('../components/shell/routes', () => ({
  routes: jest
    .requireActual('expo-router/testing-library')
    .getMockContext('app'),
}));

jest.useFakeTimers();

test('the production entry signs in, refreshes in the background and opens a gate', async () => {
  mockSite.server.addMember({ inviteEmail: 'ann@example.org' });
  BleManager.mockImplementation(() =>
    Object.assign(new ScriptedBleManager(mockSite.units), {
      onStateChange: (listener) => listener('PoweredOn'),
    })
  );
  process.env.EXPO_PUBLIC_API_URL = 'https://gates.example.org';
  jest.requireActual('../index');
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);

  fireEvent.changeText(
    await screen.findByLabelText('E-mail'),
    'Ann@example.org'
  );
  fireEvent.press(screen.getByText('Sign in with e-mail'));
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '123 456');
  fireEvent.press(screen.getByText('Sign in'));
  const site = await screen.findByText('North Lot');
  expect(setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: 'this device',
  });

  const [name, task] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 60 });
  mockSite.server.calls.length = 0;
  await act(task);
  expect(mockSite.server.calls).toContain('refreshCredentials');
  expect(BleManager).not.toHaveBeenCalled();

  fireEvent.press(site);
  await screen.findByText('In range');
  fireEvent.press(screen.getByRole('button', { name: 'Open Gate 1' }));
  expect(screen.getByText('Connecting…')).toBeTruthy();
  await screen.findByText('Opened', {}, { timeout: 5000 });
  expect(mockSite.units[0].pulses).toHaveLength(1);
  expect(notificationAsync).toHaveBeenCalledWith('success');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Opened. Gate 1'
  );
});

test('a build without a server address says so', () => {
  render(<UnconfiguredApp problem="missing" />);
  expect(screen.getByText(/without EXPO_PUBLIC_API_URL/)).toBeTruthy();
});
