export const NOW = Date.parse('2030-06-01T12:00:00Z');
export const HOUR = 3_600_000;
export const inHours = (hours) => new Date(NOW + hours * HOUR).toISOString();

export const member = (role, fields = {}) => ({
  accountId: `${role}-account`,
  grantedById: 'user-account',
  role,
  state: 'active',
  mode: role === 'temporary' ? 'whileAllowed' : 'permanent',
  validFrom: null,
  validUntil: null,
  allowOn: true,
  allGates: true,
  gateIds: [],
  offlineUntil: null,
  ...fields,
});

export const only = (...gateIds) => ({ allGates: false, gateIds });
