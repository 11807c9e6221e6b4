import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { type CommentPath, getComments } from '../../api/posts';
import type { PostCard } from '../../api/socialTypes';
import {
  buildCommentThread,
  convertQueuedComment,
  type ThreadComment,
} from '../../services/social/commentThread';
import { useAccountServices } from '../useServices';
import { socialKeys } from './socialKeys';
import { useShowActionError } from './useActionError';
import { type Pagination, usePagedQuery } from './usePagedQuery';
import type { RemoteState } from './useRemoteQuery';
import { useViewer } from './useViewer';

export interface CommentThread extends RemoteState, Pagination {
  /** Oldest first. It holds the user's unsent comments whatever the status. */
  comments: ThreadComment[];
}

interface CommentActions {
  /** Resolves to false when the comment could not be stored. */
  addComment(post: PostCard, body: string): Promise<boolean>;
  retryComment(comment: ThreadComment): void;
  discardComment(comment: ThreadComment): void;
}

export function useCommentThread(driveId: string): CommentThread {
  const { api, social } = useAccountServices();
  const viewer = useViewer();
  const changes = useStore(social.engagement.store, (state) => state.commentChanges);
  const queuedEntries = useStore(social.comments.queue.store, (state) => state.entries);
  const { items, firstPage, ...state } = usePagedQuery({
    queryKey: socialKeys.comments(driveId),
    staleTime: 0,
    async loadPage(request) {
      const sequence = social.engagement.createSequence();
      return { ...(await getComments(api, driveId, request)), sequence };
    },
  });
  const loadSequence = firstPage?.sequence ?? 0;

  const comments = useMemo(
    () =>
      buildCommentThread({
        driveId,
        loadedComments: items,
        loadSequence,
        changes,
        queuedEntries,
        viewer,
      }),
    [driveId, items, loadSequence, changes, queuedEntries, viewer],
  );
  return { ...state, comments };
}

/** The user's comments that the server refused, on any drive. */
export function useRefusedComments(): ThreadComment[] {
  const { comments } = useAccountServices().social;
  const viewer = useViewer();
  return useStore(comments.queue.store, (state) => state.entries)
    .filter(({ errorCode }) => errorCode !== null)
    .flatMap((entry) => convertQueuedComment(entry, viewer) ?? []);
}

export function useCommentActions(): CommentActions {
  const { comments } = useAccountServices().social;
  const showActionError = useShowActionError();
  return {
    async addComment(post, body) {
      try {
        await comments.addComment(post, body.trim());
        return true;
      } catch (error) {
        showActionError(error);
        return false;
      }
    },
    retryComment: ({ id }) => void comments.queue.retry(id).catch(showActionError),
    discardComment: ({ id, driveId }) =>
      void comments.discardComment({ driveId, commentId: id }).catch(showActionError),
  };
}

export function useDeleteComment(): UseMutationResult<void, Error, CommentPath> {
  const { comments } = useAccountServices().social;
  return useMutation({ mutationFn: comments.deleteComment });
}
