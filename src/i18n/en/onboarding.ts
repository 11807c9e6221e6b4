export const onboarding = {
  step: 'Step {{stepNumber}} of {{stepCount}}',
  continue: 'Continue',
  nickname: {
    title: 'Pick a nickname',
    message: 'It’s how friends find you. Use 3 to 20 letters, digits or underscores.',
    label: 'Nickname',
    available: 'It’s yours if you want it.',
    taken: 'That one’s taken. Try another.',
    notAllowed: 'That one isn’t allowed. Try another.',
    invalidCharacters: 'Use only letters A to Z, digits and underscores.',
  },
  audience: {
    title: 'Who sees your drives?',
    message: 'Every new drive starts with this choice. You can change it each time you save.',
    privateProfile: 'Your profile is private until you make it public.',
  },
  location: {
    title: 'Allow location',
    message:
      'Legato uses your location to draw your route and score your drive, even when the screen is off or the app is closed.',
    precise: { title: 'Choose Precise', message: 'A rough position can’t follow a road.' },
    background: {
      title: 'Then choose Always',
      message: 'So a drive keeps recording in your pocket.',
    },
    control: { title: 'Only when you tap Start', message: 'Nothing is recorded between drives.' },
  },
  car: {
    title: 'Add your car',
    message: 'Each drive is saved to a car.',
    skip: 'Skip for now',
  },
} as const;
