export const signIn = {
  tagline: 'Open your barriers and gates with one tap, even with no signal.',
  email: 'E-mail',
  emailHint: 'We will mail you a code. If you were invited, use that address.',
  sendCode: 'Sign in with e-mail',
  code: 'Sign-in code',
  codeHint: 'Sent to {{email}}. It works for 10 minutes.',
  submit: 'Sign in',
  resend: 'Send a new code',
  resent: 'A new code is on its way',
  otherEmail: 'Use another address',
  lapsed: 'Your sign-in has ended. Sign in again to open your gates.',
} as const;

export const settings = {
  title: 'Settings',
  account: 'Account',
  thisPhone: 'This phone',
  bluetooth: 'Bluetooth',
  version: 'Liftbar {{version}}',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutText:
    'This phone will not open any gate until you sign in again, which needs a connection.',
} as const;
