export const sites = {
  title: 'Sites',
  empty: 'No sites yet. Create one or ask to be invited.',
  create: 'Create site',
  newTitle: 'New site',
  name: 'Site name',
  nameHint:
    'The place that your gates close off, such as a yard or a car park.',
  created: 'Site created',
  gateCount_zero: 'No gates',
  gateCount_one: '{{count}} gate',
  gateCount_other: '{{count}} gates',
} as const;

export const siteHome = {
  title: 'Gates',
  needsRenewal: 'Offline access has run out. Connect to the internet to renew.',
  accessUntil: 'Your access ends {{when}}',
  offlineUntil: 'Works offline until {{when}}',
  noGates: 'No gates yet',
  noGatesManager: 'Stand near a Liftbar module and choose Add gate.',
  noGatesMember: 'Ask whoever invited you for access to a gate.',
  manage: 'This site',
  delete: 'Delete site',
  deleteTitle: 'Delete {{name}}?',
  deleteText: 'Every member loses this site. This cannot be undone.',
  deleted: 'Site deleted',
} as const;
