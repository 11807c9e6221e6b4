export const auth = {
  tagline: 'Every drive, a little smoother.',
  promise: 'No ads. No trackers. Your drives are never sold.',
  agreement: 'By continuing you accept our terms.',
  email: {
    label: 'Email',
    placeholder: 'you@example.com',
    hint: 'No password. We’ll email you a 6-digit code.',
    invalid: 'That doesn’t look like an email address.',
    change: 'Change',
    submit: 'Send code',
  },
  code: {
    label: '6-digit code we just sent you',
    incorrect: 'That’s not the code. Check the latest email.',
    expired: 'That code no longer works. Send a new one.',
    resendCountdown: 'Nothing yet? Send a new code in {{time}}',
    resend: 'Send a new code',
    submit: 'Sign in',
  },
  signedOut: {
    expired: {
      title: 'Please sign in again',
      message: 'Your drives are safe on this phone.',
    },
    deleted: {
      title: 'Your account is deleted',
      message: 'Its data is gone from our server and this phone.',
    },
  },
} as const;
