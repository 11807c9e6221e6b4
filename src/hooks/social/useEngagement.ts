import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { PostCard } from '../../api/socialTypes';
import type { DisplayedLike } from '../../services/social/likeService';
import { useDevice } from '../useDevice';
import { useAccountServices } from '../useServices';
import { useShowActionError } from './useActionError';

interface DisplayedEngagement extends DisplayedLike {
  commentCount: number;
}

interface LikeActions {
  toggleLike(): void;
  retryLike(): void;
}

/** The post's numbers with the user's unsent changes applied. Only this post's changes re-render. */
export function useEngagement(post: PostCard): DisplayedEngagement {
  const { engagement, likes, comments } = useAccountServices().social;
  const subscribe = useCallback(
    (listener: () => void) => {
      const stores = [engagement.store, likes.queue.store, comments.queue.store];
      const unsubscribes = stores.map((store) => store.subscribe(listener));
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
    [engagement, likes, comments],
  );
  const selectEngagement = useShallow((selectedPost: PostCard) => ({
    ...likes.getDisplayedLike(selectedPost),
    commentCount: comments.getDisplayedCommentCount(selectedPost),
  }));
  return useSyncExternalStore(subscribe, () => selectEngagement(post));
}

export function useLikeActions(post: PostCard): LikeActions {
  const { likes } = useAccountServices().social;
  const { haptics } = useDevice();
  const showActionError = useShowActionError();
  return {
    toggleLike() {
      haptics.playFeedback('light');
      likes.toggleLike(post).catch(showActionError);
    },
    retryLike: () => void likes.queue.retry(post.id).catch(showActionError),
  };
}
