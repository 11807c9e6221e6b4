import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../api/apiError';
import { findNicknameProblem, normalizeNickname } from '../utils/nickname';
import { useDebouncedValue } from './useDebouncedValue';
import { useMe, useNicknameAvailability, useUpdateProfile } from './useMe';
import { useRequestErrorMessage } from './useRequestErrorMessage';

export interface NicknameForm {
  nickname: string;
  isChanged: boolean;
  isAvailable: boolean;
  errorMessage: string | null;
  canSave: boolean;
  isSaving: boolean;
  changeText(text: string): void;
  saveNickname(): void;
}

export function useNicknameForm(onSaved: () => void): NicknameForm {
  const { t } = useTranslation();
  const savedNickname = useMe().nickname ?? '';
  const [nickname, setNickname] = useState(savedNickname);
  const updateProfile = useUpdateProfile();
  const requestErrorMessage = useRequestErrorMessage(updateProfile.error);

  const problem = findNicknameProblem(nickname);
  const isChanged = nickname !== savedNickname;
  const isSettled = useDebouncedValue(nickname) === nickname;
  const availability = useNicknameAvailability(
    isChanged && isSettled && !problem ? nickname : null,
  );
  const isTaken =
    availability.data?.isAvailable === false || hasErrorCode(updateProfile.error, 'nickname_taken');
  const canSave = !problem && !isTaken;

  function getErrorMessage() {
    if (problem === 'invalidCharacters') return t('onboarding.nickname.invalidCharacters');
    if (isTaken) return t('onboarding.nickname.taken');
    if (hasErrorCode(updateProfile.error, 'blocked_term')) {
      return t('onboarding.nickname.notAllowed');
    }
    return requestErrorMessage;
  }

  return {
    nickname,
    isChanged,
    isAvailable: availability.data?.isAvailable === true,
    errorMessage: getErrorMessage(),
    canSave,
    isSaving: updateProfile.isPending,
    changeText(text) {
      setNickname(normalizeNickname(text));
      updateProfile.reset();
    },
    saveNickname() {
      if (!canSave) return;
      if (isChanged) updateProfile.mutate({ nickname }, { onSuccess: onSaved });
      else onSaved();
    },
  };
}
