export const open = {
  button: 'Open',
  buttonFor: 'Open {{name}}',
  searching: 'Searching…',
  connecting: 'Connecting…',
  opening: 'Opening…',
  inRange: 'In range',
  outOfRange: 'Out of range',
  notScanning: 'Cannot scan right now',
  opened: 'Opened',
  accessExpired: 'Access expired',
  notStarted: 'Access not started',
  refused: 'Module refused',
  unknown: 'Connection lost. Check the gate.',
  startsAt: 'Your access starts {{when}}.',
  needsRenewal: 'Connect to the internet to renew.',
} as const;

export const radioFault = {
  outOfRange: {
    title: 'Out of range',
    detail: 'Move closer to the gate and try again.',
  },
  unreachable: {
    title: 'Could not connect',
    detail: 'The module is busy or too far away. Try again.',
  },
  dropped: {
    title: 'Connection dropped',
    detail: 'Move closer and try again.',
  },
  timeout: {
    title: 'The module did not answer',
    detail: 'Move closer and try again.',
  },
  unavailable: {
    title: 'Bluetooth is not available',
    detail: 'Turn it on, keep Liftbar open and try again.',
  },
  scanRefused: {
    title: 'The phone paused scanning',
    detail: 'Try again in half a minute.',
  },
  locationOff: {
    title: 'Location is off',
    detail: 'This phone finds Bluetooth devices only while Location is on.',
  },
} as const;

export const moduleRefusal = {
  unclaimed: 'The module has been reset and must be paired again.',
  staleNonce: 'The connection was too slow. Try again.',
  badSignature: 'The module does not know this gate’s key.',
  revoked: 'Your access has changed. Connect to the internet to check it.',
  clockSkew:
    'The clocks of the phone and the module differ. Connect to the internet and try again.',
  notYetValid: 'By the module’s clock, your access has not started.',
  expired: 'By the module’s clock, your access has ended.',
  forbidden: 'Your role does not allow this.',
  unverified: 'Its answer could not be verified. Check the gate.',
  garbled: 'The module could not read the command. Try again.',
} as const;

export const bluetooth = {
  enable: 'Enable Bluetooth',
  turnOnLocation: 'Turn on Location',
  status: {
    checking: 'Checking',
    ready: 'On and allowed',
    off: 'Off',
    denied: 'Not allowed',
    unsupported: 'Not supported',
  },
  help: {
    off: 'Bluetooth is off. Turn it on under Bluetooth in the phone’s Settings.',
    denied: 'Liftbar needs your permission to use Bluetooth to open gates.',
    unsupported:
      'This phone has no Bluetooth Low Energy, so it cannot open gates.',
  },
  locationTitle: 'Allow location to find gates',
  locationText:
    'This version of Android lets an app look for Bluetooth devices only with the location permission. Liftbar never reads or stores where you are.',
  locationConfirm: 'Continue',
} as const;
