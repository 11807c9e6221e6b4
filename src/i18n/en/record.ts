export const record = {
  start: 'Start',
  startLabel: 'Start recording',
  safety: 'Start while parked, then leave your phone alone.',
  gps: {
    ready: 'GPS ready',
    searching: 'Finding GPS',
    weak: 'Weak GPS',
    denied: 'Location off',
    servicesOff: 'Location off',
    approximate: 'Approximate',
    undetermined: 'Allow location',
  },
  car: {
    label: 'Car',
    add: 'Add your car',
    change: 'Car: {{name}}. Change car',
  },
  week: {
    title: 'This week',
    open_one: 'This week, {{distance}} in {{count}} drive. Open Insights',
    open_other: 'This week, {{distance}} in {{count}} drives. Open Insights',
    dayInitials: ['M', 'T', 'W', 'T', 'F', 'S', 'S'],
    chart: 'Distance for each day of this week',
    drives_one: 'Drive',
    drives_other: 'Drives',
    moving: 'Moving',
    averageScore: 'Avg score',
    noScore: '–',
  },
  lastDrive: {
    title: 'Last drive',
    all: 'All drives',
    summary: '{{day}} {{time}} · {{distance}}',
    emptyTitle: 'Record your first drive',
    emptyMessage: 'Your route and smoothness score will show up here.',
  },
  unsaved: {
    title: 'You have an unsaved drive',
    message: 'Save or discard it first.',
    open: 'Review',
  },
  notification: {
    title: 'Recording your drive',
    body: 'Open Legato to stop once you’ve parked.',
  },
  active: {
    status: 'Recording',
    stoppedStatus: 'Stopped',
    elapsed: 'Elapsed time, {{duration}}',
    stop: 'Stop',
    stopLabel: 'Stop recording',
    signalLostTitle: 'GPS signal lost',
    signalLostMessage: 'Still recording. We’ll mark the gap.',
    writeFailedTitle: {
      storageFull: 'Your phone is out of space',
      unexpected: 'Can’t save to this phone',
    },
    writeFailedMessage: 'What’s recorded so far is safe. Deal with it once you’ve parked.',
  },
  save: {
    title: 'Save your drive',
    times: '{{start}} to {{end}}',
    summary: '{{distance}} · {{times}}',
    tooShort: 'Too short to score. You can still save it.',
    confirm: 'Save drive',
    keepRecording: 'Keep recording',
    resume: 'Resume',
    review: 'Review and save',
    discard: 'Discard',
  },
  stopped: {
    title: 'Your drive isn’t saved yet',
    message: 'It stays on this phone until you save or discard it.',
  },
  recovered: {
    title: 'We kept your drive',
    message:
      'Legato closed before you saved it. Save what was recorded, or pick up where it stopped.',
  },
  discard: {
    title: 'Discard this drive?',
    message: 'Its route and score are erased from this phone. This can’t be undone.',
    confirm: 'Discard drive',
    cancel: 'Keep it',
    failed: 'Couldn’t discard the drive. Try again.',
  },
  processing: {
    title: 'Scoring your drive',
    message: 'Checking braking, throttle and cornering.',
  },
  failure: {
    start: {
      storageFull: {
        title: 'Your phone is out of space',
        message: 'Free up some storage, then try again.',
      },
      unexpected: {
        title: 'Couldn’t start recording',
        message: 'Check that location is on, then try again.',
      },
    },
    save: {
      storageFull: {
        title: 'No room to save it',
        message: 'Your recording is safe. Free up some storage, then try again.',
      },
      unexpected: {
        title: 'Couldn’t score your drive',
        message: 'Your recording is safe on this phone. Give it another try.',
      },
    },
  },
  access: {
    undetermined: {
      title: 'Allow location',
      message:
        'Legato needs it to draw your route while the screen is off. It only records drives you start, and they’re never sold.',
    },
    denied: {
      title: 'Location is turned off',
      message:
        'Legato needs it to draw your route while the screen is off. It only records drives you start, and they’re never sold.',
    },
    approximate: {
      title: 'Turn on precise location',
      message:
        'Approximate location can be off by several streets, which is too rough to draw a route or score a drive.',
    },
    servicesOff: {
      title: 'Location Services are off',
      message:
        'Location is switched off for every app on this phone, so there’s no route to record.',
    },
    steps: {
      ios: {
        openApp: 'Open Settings, then Location',
        allow: 'Choose <strong>Always</strong>',
        precise: 'Turn on <strong>Precise Location</strong>',
        openServices: 'In Settings, open <strong>Privacy & Security</strong>',
        enableServices: 'Turn on <strong>Location Services</strong>',
      },
      android: {
        openApp: 'Open Settings, then Permissions and Location',
        allow: 'Choose <strong>Allow all the time</strong>',
        precise: 'Turn on <strong>Use precise location</strong>',
        openServices: 'Open Settings',
        enableServices: 'Turn on <strong>Use location</strong>',
      },
      comeBack: 'Come back and tap <strong>Start</strong>',
    },
    allow: 'Continue',
    openSettings: 'Open Settings',
  },
} as const;
