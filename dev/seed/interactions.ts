import type { ScriptedEvent } from '../server/social/socketEndpoint';

/** Everyone here follows everyone else here. */
export const MUTUAL_FOLLOWERS = [
  'mara_k',
  'jonas',
  'alex_r',
  'sofia_drives',
  'sam_w',
  'theo',
  'nina_v',
];

/** Follower and followee. A follow of a private profile stays a pending request. */
export const ONE_WAY_FOLLOWS = [
  ['kenji_s', 'alex_r'],
  ['elena', 'alex_r'],
  ['elena', 'sam_w'],
  ['alex_r', 'maja'],
  ['marco_gt', 'mara_k'],
  ['maja', 'mara_k'],
  ['kenji_s', 'mara_k'],
];

/** Author and text of each comment on an owner's newest drive, in order. */
export const COMMENTS_BY_OWNER: Record<string, [string, string][]> = {
  mara_k: [
    ['jonas', 'That smooth with that many hairpins. Did the coffee survive?'],
    ['mara_k', 'Not a drop spilled. Braking earlier made all the difference.'],
    ['sofia_drives', 'That light over the ridge. Is the top section open again?'],
    ['theo', 'Since Friday. Fresh tarmac too.'],
  ],
  jonas: [['nina_v', 'The dog slept the whole way, I assume?']],
  alex_r: [
    ['theo', 'So tidy through the bends'],
    ['mara_k', 'Saving this one for next Sunday.'],
  ],
  sam_w: [['alex_r', 'Smoother every week. Try lifting off a little earlier before the village.']],
  sofia_drives: [['mara_k', 'The long way is the only way.']],
};

/** What `npm run demo` replays over the socket after a sign-in. */
export const DEMO_SOCKET_SCRIPT: ScriptedEvent[] = [
  { delayMs: 10_000, nickname: 'marco_gt' },
  { delayMs: 18_000, nickname: 'maja' },
  { delayMs: 26_000, nickname: 'maja', comment: 'Adding this road to my list.' },
  { delayMs: 40_000, nickname: 'kenji_s' },
  { delayMs: 55_000, nickname: 'marco_gt', comment: 'How do you keep it that smooth downhill?' },
];
