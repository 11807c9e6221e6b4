import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { getNicknameAvailability, type ProfileChanges } from '../api/me';
import type { Me, Schemas } from '../api/types';
import { useAccountServices, useApi } from './useServices';

export function useMe(): Me {
  return useStore(useAccountServices().profile.store, (state) => state.me);
}

/** Needs a connection. */
export function useUpdateProfile(): UseMutationResult<Me, Error, ProfileChanges> {
  const { profile } = useAccountServices();
  return useMutation({ mutationFn: (changes) => profile.update(changes) });
}

/** Asks nothing while `nickname` is null. The caller debounces and validates it. */
export function useNicknameAvailability(
  nickname: string | null,
): UseQueryResult<Schemas['NicknameAvailability']> {
  const api = useApi();
  return useQuery({
    queryKey: ['nicknameAvailability', nickname],
    queryFn: ({ signal }) => getNicknameAvailability(api, nickname ?? '', signal),
    enabled: nickname !== null,
    staleTime: 0,
  });
}
