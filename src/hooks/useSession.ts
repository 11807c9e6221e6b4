import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Me } from '../api/types';
import type { SessionState } from '../services/session/sessionService';
import { useHasUnsavedRecording } from './record/useHasUnsavedRecording';
import { useLocalQuery } from './useLocalQuery';
import { AccountServicesContext, useAccountServices, useAppServices } from './useServices';

interface Session extends Pick<SessionState, 'status' | 'signOutReason'> {
  me: Me | null;
  /** Tries again after the status `failed`. */
  restore(): Promise<void>;
}

const subscribeToNothing = () => () => undefined;

export function useSession(): Session {
  const { session } = useAppServices();
  const { status, signOutReason } = useStore(session.store);
  const profile = useContext(AccountServicesContext)?.profile;
  const me = useSyncExternalStore(
    profile?.store.subscribe ?? subscribeToNothing,
    () => profile?.getMe() ?? null,
  );
  return { status, signOutReason, me, restore: session.restore };
}

/** Takes the email address and resolves to the id of the challenge. */
export function useRequestCode(): UseMutationResult<string, Error, string> {
  const { session } = useAppServices();
  return useMutation({ mutationFn: (email) => session.requestCode(email) });
}

export function useSignIn(): UseMutationResult<void, Error, { challengeId: string; code: string }> {
  const { session } = useAppServices();
  return useMutation({
    mutationFn: async ({ challengeId, code }) => {
      await session.signIn(challengeId, code);
    },
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { session } = useAppServices();
  return useMutation({ mutationFn: () => session.signOut() });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { session } = useAppServices();
  return useMutation({ mutationFn: () => session.deleteAccount() });
}

/** Drives, cars, roads, photos, likes and comments that the server does not have yet. */
export function useUnsentItemCount(): number {
  const { sync, outbox } = useAccountServices();
  const hasUnsavedRecording = useHasUnsavedRecording();
  const entryCount = useStore(outbox.store, (state) => state.entryCount);
  const { data: entityCount = 0 } = useLocalQuery({
    key: ['unsentEntityCount'],
    topics: ['uploads'],
    read: sync.countUnsentEntities,
  });
  return entityCount + entryCount + Number(hasUnsavedRecording);
}
