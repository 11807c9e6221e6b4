export const NICKNAME_MAX_LENGTH = 20;
const NICKNAME_MIN_LENGTH = 3;

/** Removes the spaces that keyboards add and the "@" that people type before a handle. */
export function normalizeNickname(text: string): string {
  return text.trim().replace(/^@/, '');
}

export function findNicknameProblem(nickname: string): 'invalidCharacters' | 'length' | null {
  if (/\W/.test(nickname)) return 'invalidCharacters';
  const { length } = nickname;
  return length < NICKNAME_MIN_LENGTH || length > NICKNAME_MAX_LENGTH ? 'length' : null;
}
