export interface DemoAccount {
  nickname: string;
  email: string;
  description: string;
}

/** Seeded accounts that are worth signing in to. Each uses the normal mailed code. */
export const DEMO_ACCOUNTS = {
  pro: { nickname: 'alex_r', email: 'alex@example.com', description: 'Pro, three cars' },
  free: { nickname: 'sam_w', email: 'sam@example.com', description: 'Free, 18 drives' },
  friend: { nickname: 'mara_k', email: 'mara@example.com', description: 'Public, follows both' },
} as const satisfies Record<string, DemoAccount>;
