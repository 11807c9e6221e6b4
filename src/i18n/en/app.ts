export const app = {
  crash: {
    title: 'Something went wrong',
    message: 'Your drives are safe, and a recording keeps going.',
  },
  storageFailure: {
    title: 'Legato can’t open its data',
    message: 'Free up some space on your phone, then try again.',
  },
  requestError: {
    connection: 'We can’t reach Legato. Check your connection and try again.',
    timeout: 'That took too long. Please try again.',
    rateLimited: 'Too many tries. Wait a few minutes, then try again.',
    unknown: 'Something went wrong. Please try again.',
  },
  legal: { terms: 'Terms', privacy: 'Privacy', support: 'Support' },
} as const;
