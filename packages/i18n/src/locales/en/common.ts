export const role = {
  owner: 'Owner',
  admin: 'Administrator',
  operator: 'Operator',
  user: 'User',
  temporary: 'Temporary user',
} as const;

export const common = {
  appName: 'Liftbar',
  back: 'Back',
  cancel: 'Cancel',
  done: 'Done',
  save: 'Save changes',
  saved: 'Changes saved',
  retry: 'Try again',
  loading: 'Loading',
  labelled: '{{label}}: {{value}}',
  hours: 'Hour',
  minutes: 'Minute',
  today: 'Today',
  yesterday: 'Yesterday',
  todayAt: 'today, {{time}}',
  tomorrowAt: 'tomorrow, {{time}}',
  yesterdayAt: 'yesterday, {{time}}',
  discardTitle: 'Discard your changes?',
  discardText: 'What you entered here has not been saved.',
  discard: 'Discard',
} as const;

export const trouble = {
  notSaved: 'No connection, changes not saved',
  noConnection: 'No connection',
  reconnect: 'Connect to the internet and try again.',
  offline: 'Offline. Showing what this phone last loaded.',
  offlineForm: 'Offline. Saving needs a connection.',
  stale: 'Could not refresh. {{reason}}',
  notLoaded: 'Could not load this',
  unavailable: 'Not available',
  toSites: 'Go to Sites',
  crashed: 'Liftbar hit a problem',
  storageTitle: 'Could not read this phone’s storage',
  storageText: 'Unlock the phone and try again. Nothing has been deleted.',
  signInAgain: 'Sign in again',
  buildTitle: 'This build cannot reach a server',
  build: {
    missing:
      'It was made without EXPO_PUBLIC_API_URL. Set it to the server’s address and build again.',
    notHttps:
      'EXPO_PUBLIC_API_URL must start with https://. Correct it and build again.',
  },
} as const;
