import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface BackButtonProps {
  icon?: 'back' | 'close';
  variant?: 'plain' | 'blurred';
  /** Replaces the default, which goes to the previous screen. */
  onPress?: () => void;
}

export function BackButton({ icon = 'back', variant, onPress }: BackButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={icon === 'back' ? 'chevron-back' : 'close'}
      variant={variant}
      accessibilityLabel={t(`common.${icon}`)}
      onPress={onPress ?? navigation.goBack}
    />
  );
}
