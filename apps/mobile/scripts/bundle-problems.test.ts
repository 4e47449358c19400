import { bundleProblems } from './bundle-problems';

const good = [
  '/apps/mobile/lib/device/ble-transport.ts',
  '/node_modules/react-native-ble-plx/src/BleManager.js',
  '/node_modules/some-library/dev/index.js',
];

test('a bundle with the real adapter and no stand-in passes', () => {
  expect(bundleProblems(good)).toEqual([]);
});

test.each([
  '/dev/web/src/radio.ts',
  '/node_modules/@liftbar/stand-ins/src/fake-api.ts',
  '/apps/mobile/test/world.ts',
])('a bundle that holds %s fails', (file) => {
  expect(bundleProblems([...good, file])).toEqual([`holds ${file}`]);
});

test('a bundle without the real adapter fails', () => {
  expect(bundleProblems(good.slice(1))).toEqual([
    'lacks /lib/device/ble-transport.ts',
  ]);
});
