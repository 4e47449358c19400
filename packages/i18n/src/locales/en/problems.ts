/** What is wrong with a field. The forms and the API use the same words. */
export const invalid = {
  email: 'Enter an e-mail address such as name@example.org.',
  signInCode: 'Enter the 6 digits from the e-mail.',
  setupCode: 'Enter the 8 digits printed on the unit.',
  nameEmpty: 'Enter a name.',
  nameLong: 'Use {{max}} characters at most.',
  nameCharacters: 'Remove the invisible control characters.',
  gateNameSemicolon: 'A gate name cannot contain “;”.',
  gateNameTaken: 'This site already has a gate with that name.',
  timeZone: 'Use a time zone name such as Europe/Berlin.',
  year: 'Use a year from 1970 to 9998, or no date for no end.',
  dateOrInstant:
    'Write the date as 2030-12-31, or with a time as 2030-12-31T18:00:00+01:00.',
  pulse: 'Use a whole number from {{min}} to {{max}} ms.',
  autoClose: 'Use a whole number from {{min}} to {{max}} seconds.',
  bytes: 'Must be {{length}} bytes in base64.',
  cursor: 'Use the nextCursor of the previous page.',
  path: 'The address has a broken % escape.',
  noChange: 'Name at least one field to change.',
  endInPast: 'The end is in the past.',
  endBeforeStart: 'The end must come after the start.',
  windowNeedsEnd: 'A temporary user needs an end date.',
  windowTooLong: 'Temporary access lasts {{days}} days at most.',
  guestMode: 'A temporary user has a fixed window or “while I allow”.',
  memberMode: 'Only a temporary user has a window or “while I allow”.',
  noSwitch: 'Only a “while I allow” guest has this switch.',
  unknownGate: 'One of these gates is not in this site.',
  allOrSomeGates: 'Give either allGates or a list of gates.',
  noGates: 'Choose at least one gate.',
} as const;

/** Why the rules or the server say no. */
export const refusal = {
  inactive: {
    notStarted: 'Your access to this site has not started yet.',
    expired: 'Your access to this site has ended.',
    suspended: 'Your access to this site is suspended.',
    switchedOff: 'Your host has switched your access off.',
    revoked: 'You were removed from this site.',
  },
  lacksRight: {
    open: 'You cannot open gates here.',
    inviteGuests: 'Your role cannot invite guests.',
    manageGates: 'Only an Owner, Administrator or Operator can manage gates.',
    viewMembers: 'Your role cannot see the members of this site.',
    manageMembers: 'Only an Owner or Administrator can manage members.',
    viewAllEvents: 'Your role sees only its own activity.',
    deleteSite: 'Only an Owner can delete a site.',
  },
  roleTooHigh: 'You cannot grant a role higher than your own.',
  ownerOnly: 'Only an Owner can change an Owner.',
  founder: 'The person who created the site cannot be changed or removed.',
  ownMembership: 'You cannot change your own membership.',
  notYourGuest: 'You can change only your own guests.',
  guestSuspended: 'An Administrator has suspended this guest.',
  guestExpired: 'This guest’s access has ended. Invite them again.',
  memberExpired: 'This membership has ended. Give it a later end date.',
  gateNotYours: 'You have no access to that gate.',
  guestGates: 'A guest can have only gates that their host has.',
  guestLimit:
    'You have {{limit}} of {{limit}} guests. Revoke one to invite another.',
  hostOverLimit:
    'This would leave a User with more than {{limit}} guests. Remove some of them first.',
  alreadyMember: 'This person is already a member.',
  moduleClaimed: 'This module is already paired with a gate.',
  pairingLapsed: 'This pairing has lapsed. Start it again.',
  pairingProof: 'The module could not prove its setup code.',
  siteHasGates: 'Reset and remove every gate before you delete the site.',
  wrongCode: 'That code is wrong or has expired. Check it or get a new one.',
  signedOut: 'Sign in to continue.',
  notFound: 'This no longer exists, or you have no access to it.',
  badJson: 'The request could not be read. Send valid JSON in UTF-8.',
  tooLarge: 'The request is larger than {{limit}}.',
  tooMany: 'Too many attempts. Try again in {{wait}}.',
  limitReached: {
    invitations: 'One account can invite {{limit}} people a day at most.',
    sites: 'One account can create {{limit}} sites at most.',
    gates: 'A site can have {{limit}} gates at most.',
  },
  mailAway: 'The code could not be mailed. Try again in a moment.',
  databaseAway: 'Liftbar is unavailable. Try again in a moment.',
  unexpected: 'Something went wrong. Try again.',
} as const;

export const importProblem = {
  notCsv: 'Send the file’s bytes with the content type text/csv.',
  notUtf8: 'This file is not UTF-8 text. Save it as “CSV UTF-8” and try again.',
  tooLarge: 'This file is larger than 1 MB. Split it into smaller files.',
  tooManyRows:
    'This file has more than {{limit}} rows. Split it into smaller files.',
  noHeader: 'This file has no header row. It needs the columns {{columns}}.',
  missingColumns: 'The header row is missing: {{columns}}.',
  repeatedColumn: 'The header row has the column {{column}} twice.',
  openQuote: 'Line {{line}} has a stray or unclosed quotation mark.',
  extraCells:
    'This row has more cells than the header. Put several gates in one cell, as "North;South".',
  role: 'Invalid role. Use admin, operator, user or temporary.',
  unknownGate: 'Unknown gate “{{name}}”.',
  repeatedEmail: 'This e-mail is in the file more than once.',
} as const;

export const mail = {
  codeSubject: '{{code}} is your Liftbar sign-in code',
  codeText:
    'Your Liftbar sign-in code is {{code}}.\n\nIt works once, for {{minutes}} minutes. If you did not ask for it, ignore this e-mail.\n',
  invitationSubject: 'You are invited to {{site}} on Liftbar',
  invitationText:
    '{{inviter}} gave you access to the gates of {{site}}.\n\nOpen the Liftbar app and sign in with this e-mail address.\n',
} as const;
