import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PostCard } from '../../api/socialTypes';
import { PillButton } from '../common/PillButton';
import { FooterBar } from './FooterBar';
import { PostActions } from './PostActions';

export function PostFooter({ post }: { post: PostCard }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FooterBar>
      <PostActions post={post}>
        <View style={styles.comment}>
          <PillButton
            label={t('feed.comments.input')}
            variant="secondary"
            size="medium"
            onPress={() => navigation.navigate('Comments', { driveId: post.id, isComposing: true })}
          />
        </View>
      </PostActions>
    </FooterBar>
  );
}

const styles = StyleSheet.create({ comment: { flex: 1 } });
