import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { REPOSITORY } from '@liftbar/stand-ins/server-process';

const scratch = mkdtempSync(join(tmpdir(), 'liftbar-prebuild-'));
const read = (file) => readFileSync(join(scratch, file), 'utf8');
let manifest, plist;

beforeAll(() => {
  for (const file of ['app.json', 'package.json', 'assets']) {
    cpSync(join(__dirname, '..', file), join(scratch, file), {
      recursive: true,
    });
  }
  symlinkSync(
    join(REPOSITORY, 'node_modules'),
    join(scratch, 'node_modules'),
    'junction'
  );
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: scratch,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: 'pipe',
    }
  );
  manifest = read('android/app/src/main/AndroidManifest.xml');
  plist = read('ios/Liftbar/Info.plist');
});
afterAll(() => rmSync(scratch, { recursive: true }));

test('Android asks only for what the app uses', () => {
  const asked = manifest
    .match(/<uses-permission[^>]*>/g)
    .filter((tag) => !tag.includes('tools:node="remove"'));
  expect(asked.map((tag) => tag.match(/permission\.(\w+)/)[1]).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'INTERNET',
    'VIBRATE',
  ]);
  for (const tag of asked.filter((each) => each.includes('_LOCATION')))
    expect(tag).toContain('maxSdkVersion="30"');
  expect(manifest).toMatch(/BLUETOOTH_SCAN"[^>]*neverForLocation/);
});

test('iOS explains Bluetooth, and asks for nothing else', () => {
  expect(plist.match(/NS\w+UsageDescription/g)).toEqual([
    'NSBluetoothAlwaysUsageDescription',
  ]);
  expect(plist).toContain('Liftbar uses Bluetooth');
  expect(plist).toContain('BGTaskSchedulerPermittedIdentifiers');
});

test('neither allows plain HTTP, and Android makes no backup', () => {
  expect(manifest).not.toContain('usesCleartextTraffic');
  expect(manifest).toContain('allowBackup="false"');
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
});

test('both take a CSV file from another app', () => {
  const forCsv = manifest
    .match(/<intent-filter.*?<\/intent-filter>/gs)
    .filter((filter) => filter.includes('"text/csv"'));
  expect(
    forCsv.map((filter) => filter.match(/action\.(\w+)/)[1]).sort()
  ).toEqual(['SEND', 'VIEW']);
  expect(plist).toContain('public.comma-separated-values-text');
});

test('both carry Liftbar’s ids, scheme, icon and splash screen', () => {
  expect(read('android/app/build.gradle')).toContain(
    "applicationId 'app.liftbar.mobile'"
  );
  expect(read('ios/Liftbar.xcodeproj/project.pbxproj')).toContain(
    'app.liftbar.mobile'
  );
  expect(manifest).toContain('scheme="liftbar"');
  expect(plist).toContain('<string>liftbar</string>');
  const pictures = [
    'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml',
    'android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png',
    'ios/Liftbar/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'ios/Liftbar/Images.xcassets/SplashScreenLogo.imageset',
  ];
  expect(pictures.filter((file) => !existsSync(join(scratch, file)))).toEqual(
    []
  );
});
