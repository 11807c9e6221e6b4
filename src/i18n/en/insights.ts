export const insights = {
  title: 'Insights',
  period: 'Last {{count}} weeks',
  thisWeek: 'This week',
  distance: {
    title: 'Distance by week',
    scrubber: 'Week',
    driveCount_one: '{{count}} drive',
    driveCount_other: '{{count}} drives',
    total: 'Total',
    weeklyAverage: 'Per week',
    drives_one: 'Drive',
    drives_other: 'Drives',
  },
  trends: {
    title: 'Points lost per hour',
    caption: 'Lower is smoother',
    unit: 'pts/h',
    better: '{{percent}}% fewer',
    worse: '{{rate}} more',
    steady: 'Steady',
    description: '{{category}} points lost per hour, by week: {{rates}}',
    notMeasured: 'Not measured. It needs drives recorded with the motion sensors.',
  },
  takeaway: {
    improvedLabel: 'What improved',
    practiseLabel: 'What to practise',
    flawlessLabel: 'Keep it up',
    improved: {
      braking: 'Your braking is smoother: it costs {{percent}}% fewer points an hour than before.',
      throttle:
        'Your throttle is smoother: it costs {{percent}}% fewer points an hour than before.',
      cornering:
        'Your cornering is smoother: it costs {{percent}}% fewer points an hour than before.',
    },
    practise: {
      braking: 'Braking costs you the most, so try lifting off a little earlier.',
      throttle: 'Throttle costs you the most, so try rolling onto the pedal more gently.',
      cornering: 'Cornering costs you the most, so let the car settle between bends.',
    },
    flawless: 'You’re losing almost no points in anything that was measured.',
  },
  tooFew: {
    title: 'A few more drives',
    message_one: 'Record {{count}} more scored drive to see what’s improving and what to practise.',
    message_other:
      'Record {{count}} more scored drives to see what’s improving and what to practise.',
  },
} as const;
