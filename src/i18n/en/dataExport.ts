export const dataExport = {
  title: 'Export my data',
  heading: 'Your data, in one file',
  message: 'Everything Legato stores about you, in a ZIP that other apps can read.',
  contents: {
    drives: { title: 'Drives', description: 'GPX files, scores and moments' },
    garage: { title: 'Cars and roads', description: 'Specifications, photos and every run' },
    account: {
      title: 'Account and activity',
      description: 'Profile, comments, likes and follows',
    },
  },
  privacy: 'The file shows where each drive starts and ends. Share it with care.',
  start: 'Export',
  offline: 'Connect to the internet to export.',
  running: {
    title: 'Building your export',
    account: 'Collecting your account and photos',
    drives: '{{done}} of {{total}} drives',
    file: 'Saving the file',
    hint: 'Keep Legato open until it finishes.',
  },
  finished: {
    title: 'Your export is ready',
    message: 'Save it, or send it to another device.',
    details_one: '{{count}} drive · {{size}} MB',
    details_other: '{{count}} drives · {{size}} MB',
    share: 'Save or share',
    shareFailed: 'The share sheet didn’t open. Try again.',
  },
  failed: {
    title: 'The export didn’t finish',
    proRequired: 'Exporting needs Legato Pro, and your subscription has ended.',
    connection: 'The connection was lost. Check it and try again.',
    server: 'Legato couldn’t fetch your latest data. Try again in a moment.',
    track:
      'The track of “{{title}}” on {{date}} couldn’t be fetched, and an export leaves nothing out.',
    photo: 'One of your photos couldn’t be fetched, and an export leaves nothing out.',
    storage: 'The file couldn’t be saved. Free up some space on this phone and try again.',
    unexpected: 'Something went wrong. Your data is unchanged.',
    openDrive: 'Open that drive',
  },
  locked: {
    title: 'Take your data with you',
    message: 'With Legato Pro you can export every drive, car and road as one file.',
  },
  leave: {
    title: 'Stop the export?',
    message: 'Leaving this screen stops it. You can start again at any time.',
    confirm: 'Stop and leave',
    cancel: 'Keep exporting',
  },
} as const;
