export const settings = {
  title: 'Settings',
  sections: { privacy: 'Privacy', display: 'Display', account: 'Account' },
  defaultAudience: 'Default audience',
  blockedUsers: 'Blocked users',
  export: 'Export my data',
  units: { label: 'Units', metric: 'Kilometres', imperial: 'Miles' },
  theme: { label: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'You can sign in again with {{email}}.',
    unsent_one:
      '{{count}} item hasn’t been sent yet. It stays on this phone and is sent when you sign in here again.',
    unsent_other:
      '{{count}} items haven’t been sent yet. They stay on this phone and are sent when you sign in here again.',
    cancel: 'Stay signed in',
  },
  deleteAccount: {
    label: 'Delete account',
    title: 'Delete your account?',
    message: 'Your drives, cars, roads and comments are erased right away. This can’t be undone.',
    billing: 'A subscription keeps billing until you cancel it in the store.',
    offline: 'You need a connection to delete your account.',
    confirm: 'Confirm',
    cancel: 'Keep my account',
  },
  suspended: {
    title: 'Your account is suspended',
    message: 'A moderator found that it broke our terms. If that’s a mistake, get in touch.',
    reason: 'Reason',
    contact: 'Contact support',
  },
} as const;
