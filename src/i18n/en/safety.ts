export const safety = {
  reportOrBlock: 'Report or block',
  report: {
    title: {
      user: 'Report {{nickname}}',
      drive: 'Report this drive',
      comment: 'Report this comment',
    },
    subtitle: '{{nickname}} won’t know it was you',
    reason: 'Reason',
    reasons: { spam: 'Spam', abuse: 'Abuse', unsafeDriving: 'Unsafe driving', other: 'Other' },
    note: 'Add a note (optional)',
    send: 'Send report',
    sent: {
      user: 'Thanks. We’ll take a look.',
      drive: 'Thanks. You won’t see this drive again.',
      comment: 'Thanks. You won’t see this comment again.',
    },
  },
  block: {
    action: 'Block {{nickname}}',
    description: 'You won’t see each other anywhere.',
    title: 'Block {{nickname}}?',
    message:
      'You won’t see each other’s profile, drives or comments, and any follow between you ends. They won’t be told.',
    confirm: 'Block',
    done: '{{nickname}} is blocked.',
  },
  blockedUsers: {
    title: 'Blocked users',
    error: 'Couldn’t load your blocked users',
    explanation: 'You and these people can’t see each other.',
    empty: {
      title: 'No one is blocked',
      message: 'To block someone, tap ••• beside their name, drive or comment.',
    },
    unblock: 'Unblock',
    unblockUser: 'Unblock {{nickname}}',
    confirmation: {
      title: 'Unblock {{nickname}}?',
      message: 'You’ll be able to find each other again. Earlier follows don’t come back.',
    },
  },
} as const;
