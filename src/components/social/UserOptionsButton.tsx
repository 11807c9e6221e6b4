import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { UserSummary } from '../../api/socialTypes';
import { createUserTarget, useOpenSafetySheet } from '../../hooks/social/useSafetySheet';
import { OptionsButton } from './OptionsButton';

interface UserOptionsButtonProps {
  user: UserSummary;
  isBlocked?: boolean;
  isVertical?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Opens the report and block sheet for `user`. */
export function UserOptionsButton({
  user,
  isBlocked,
  ...buttonProps
}: UserOptionsButtonProps): ReactNode {
  const { t } = useTranslation();
  const openSafetySheet = useOpenSafetySheet();
  return (
    <OptionsButton
      accessibilityLabel={t('social.user.options', { nickname: user.nickname })}
      onPress={() => openSafetySheet({ ...createUserTarget(user), isBlocked })}
      {...buttonProps}
    />
  );
}
