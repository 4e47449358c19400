export const addGate = {
  title: 'Add gate',
  modules: 'Unclaimed modules nearby',
  searching: 'Looking for modules…',
  none: 'None found yet. Stand near the unit and check that it has power. A module that is already paired must be reset first.',
  chooseModule: 'Choose a module.',
  signal: { strong: 'Strong signal', fair: 'Fair signal', weak: 'Weak signal' },
  name: 'Gate name',
  setupCode: 'Setup code',
  setupCodeHint: '8 digits, printed on the unit.',
  submit: 'Pair gate',
  paired: 'Gate paired',
  wrongCode_one: 'Wrong setup code. {{count}} try left.',
  wrongCode_other: 'Wrong setup code. {{count}} tries left.',
  locked_one:
    'Too many wrong codes. Pairing is locked for {{count}} more minute.',
  locked_other:
    'Too many wrong codes. Pairing is locked for {{count}} more minutes.',
} as const;

export const gateSettings = {
  title: 'Gate settings',
  titleFor: 'Gate settings: {{name}}',
  pulse: 'Relay pulse (ms)',
  pulseHint: 'How long the relay closes, from {{min}} to {{max}}.',
  autoClose: 'Auto-close',
  autoCloseAfter: 'Close after (seconds)',
  autoCloseHint:
    'From {{min}} to {{max}}. Use it only with the drive’s obstacle sensor.',
  waiting: 'Changes are waiting for a manager’s phone to reach the gate.',
  sendNow: 'Send now',
  module: 'Module',
  active: 'Active',
  moduleId: 'Hardware ID',
  firmware: 'Firmware',
  lastSeen: 'Last seen',
  never: 'never',
  remove: 'Reset and remove module',
  removeTitle: 'Remove {{name}}?',
  removeText:
    'This wipes the module’s keys and deletes the gate. Nobody can open it until it is paired again with its setup code. Stay in range.',
  removeConfirm: 'Reset and remove',
  wipedTitle: 'The module says it is already reset',
  wipedText:
    'That answer cannot be verified. Remove the gate only if this unit was reset, by you just now or with its button.',
  wipedConfirm: 'Remove gate',
  resetUnknown: 'Connection lost. Try again to finish the removal.',
  removed: 'Gate removed',
  removedLater: 'The server will be told when this phone is online.',
} as const;
