import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useViewer } from '../../hooks/social/useViewer';
import { useAvatar } from '../../hooks/useAvatar';
import { useShowSnackbar } from '../../hooks/useSnackbar';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';
import { ActionSheet } from '../common/ActionSheet';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import type { MenuRowProps } from '../common/MenuRow';
import { PressableScale } from '../common/PressableScale';
import { PROFILE_AVATAR_SIZE } from './ProfileHeader';

/** The user's own avatar. It opens the menu that changes the photo and the nickname. */
export function EditableAvatar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const viewer = useViewer();
  const { uri, pickAvatar, removeAvatar } = useAvatar();
  const showSnackbar = useShowSnackbar();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const showPhotoError = () =>
    showSnackbar({ icon: 'alert-circle-outline', message: t('profile.edit.photoError') });

  const actions: MenuRowProps[] = [
    {
      icon: 'image-outline',
      label: t('profile.edit.choosePhoto'),
      onPress: () => void pickAvatar().catch(showPhotoError),
    },
    {
      icon: 'at-outline',
      label: t('profile.edit.changeNickname'),
      onPress: () => navigation.navigate('ChangeNickname'),
    },
  ];
  if (uri) {
    actions.push({
      icon: 'trash-outline',
      label: t('profile.edit.removePhoto'),
      isDestructive: true,
      onPress: () => void removeAvatar().catch(showPhotoError),
    });
  }

  return (
    <>
      <PressableScale
        accessibilityLabel={t('profile.edit.open')}
        onPress={() => setIsMenuOpen(true)}
      >
        <Avatar
          userId={viewer.id}
          nickname={viewer.nickname}
          uri={uri}
          size={PROFILE_AVATAR_SIZE}
        />
        <View style={styles.badge}>
          <Icon name="camera" size={13} color="background" />
        </View>
      </PressableScale>
      <ActionSheet
        isOpen={isMenuOpen}
        title={t('profile.edit.open')}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    width: 29,
    height: 29,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
}));
