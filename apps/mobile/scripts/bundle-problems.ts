const REQUIRED = [
  '/lib/device/ble-transport.ts',
  '/node_modules/react-native-ble-plx/src/BleManager.js',
];

const isOurs = (source: string) => !/node_modules\/(?!@liftbar)/.test(source);
const isStandIn = (source: string) =>
  isOurs(source) && /(^|\/)(dev|test|stand-ins)\/|\.test\.tsx?$/.test(source);

/** What is wrong with a release bundle that was made from these files. */
export const bundleProblems = (sources: string[]) => [
  ...sources.filter(isStandIn).map((source) => `holds ${source}`),
  ...REQUIRED.filter(
    (file) => !sources.some((source) => source.endsWith(file))
  ).map((file) => `lacks ${file}`),
];
