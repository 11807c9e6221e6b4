import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { avatarColors, fixedColors } from '../../theme/colors';
import { durationsMs, radii } from '../../theme/tokens';
import { fontFamilies } from '../../theme/typography';

interface AvatarProps {
  userId: string;
  nickname: string;
  /** An absolute URI. The initial shows until the photo loads, and if it fails. */
  uri?: string | null;
  size?: number;
}

function getAvatarColor(userId: string) {
  const hash = [...userId].reduce((total, character) => total + character.charCodeAt(0), 0);
  return avatarColors[hash % avatarColors.length];
}

export function Avatar({ userId, nickname, uri, size = 36 }: AvatarProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getAvatarColor(userId) },
      ]}
    >
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.42 }]}>
        {nickname.charAt(0).toUpperCase()}
      </Text>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          transition={durationsMs.fast}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  initial: { fontFamily: fontFamilies.extraBold, color: fixedColors.ink },
});
