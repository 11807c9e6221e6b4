export const gpxImport = {
  title: 'Import drives',
  heading: 'Bring your history',
  message: 'Choose GPX files from another app, a dashcam or a GPS logger.',
  notes: {
    private: { title: 'Only you can see them', description: 'Until you change a drive’s audience' },
    score: {
      title: 'Scored when the file has speeds',
      description: 'Braking only: GPX has no motion data',
    },
    leaderboards: { title: 'Off the leaderboards', description: 'They count in your own totals' },
  },
  choose: 'Choose files',
  chooseMore: 'Choose more files',
  stop: 'Stop importing',
  pickerFailed: 'The file picker didn’t open. Try again.',
  summary_one: '{{imported}} of {{count}} file imported',
  summary_other: '{{imported}} of {{count}} files imported',
  reading: 'Importing {{fileName}}',
  status: {
    waiting: 'Waiting',
    duplicate: 'Already in your drives',
    cancelled: 'Stopped before it was imported',
  },
  problem: {
    tooLarge: 'This file is larger than the limit of {{limitMb}} MB.',
    notXml: 'This file is damaged, or isn’t a GPX file saved as UTF-8.',
    notGpx: 'This isn’t a GPX file.',
    noTrackPoints:
      'This file has no recorded track. Planned routes and waypoints can’t be imported.',
    noTimedPoints: 'This track’s points have no times. Export it again with timestamps.',
    noMovement: 'This track stays in one place.',
    invalidDate: 'This track is dated in the future or before 1970.',
    unreadable: 'This file couldn’t be opened. Download it to this phone and try again.',
    storageFull: 'This phone is out of space. Free some up and try again.',
    unexpected: 'Something went wrong with this file. Try again.',
  },
  leave: {
    title: 'Stop importing?',
    message: 'Leaving this screen stops the import. Drives already imported stay.',
    confirm: 'Stop and leave',
    cancel: 'Keep importing',
  },
} as const;
