import { randomUUID } from 'node:crypto';

import type { Me, Schemas } from '../../src/api/types';
import { createSocialState, type SocialState } from './social/socialState';

export interface StoredUser {
  me: Me;
  cars: Map<string, Schemas['Car']>;
  drives: Map<string, Schemas['Drive']>;
  roads: Map<string, Schemas['Road']>;
  roadRuns: (Schemas['RoadRun'] & { revision: number })[];
  tombstones: Map<string, { collection: 'cars' | 'drives' | 'roads'; revision: number }>;
  /** The last revision given to any of the user's entities. */
  revision: number;
}

export interface StoredSession {
  userId: string;
  /** Null after it has expired. */
  accessToken: string | null;
  refreshToken: string;
}

export interface ServerState {
  users: Map<string, StoredUser>;
  sessions: StoredSession[];
  challenges: Map<string, { email: string; code: string }>;
  /** The text of each submitted receipt, by id. */
  receipts: Map<string, string>;
  /** While true, receipts are reported as pending. */
  isStoreSlow: boolean;
  social: SocialState;
  mediaDirectory: string;
  /** How many changes a sync page holds. */
  syncPageSize: number;
  getTimeMs(): number;
  mailCode(email: string, code: string): void;
}

type StateOptions = Pick<ServerState, 'mediaDirectory' | 'getTimeMs' | 'mailCode'>;

export function createServerState(options: StateOptions): ServerState {
  return {
    ...options,
    users: new Map(),
    sessions: [],
    challenges: new Map(),
    receipts: new Map(),
    isStoreSlow: false,
    social: createSocialState(),
    syncPageSize: 100,
  };
}

export function getTimestamp(state: ServerState): string {
  return new Date(state.getTimeMs()).toISOString();
}

export function allocateRevision(user: StoredUser): number {
  user.revision += 1;
  return user.revision;
}

/** Without overrides, the account is as a first sign-in leaves it. */
export function addUser(state: ServerState, overrides: Partial<Me> & Pick<Me, 'email'>): StoredUser {
  const me: Me = {
    id: randomUUID(),
    nickname: null,
    avatarUrl: null,
    isPublic: false,
    defaultAudience: 'followers',
    onboardingCompleted: false,
    tier: 'free',
    proExpiresAt: null,
    proProductId: null,
    isTrialAvailable: true,
    activeCarId: null,
    suspensionReason: null,
    createdAt: getTimestamp(state),
    ...overrides,
  };
  const user: StoredUser = {
    me,
    cars: new Map(),
    drives: new Map(),
    roads: new Map(),
    roadRuns: [],
    tombstones: new Map(),
    revision: 0,
  };
  state.users.set(me.id, user);
  return user;
}
