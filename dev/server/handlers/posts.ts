import type { Handlers } from '../handlerTypes';
import { HttpError } from '../HttpError';
import { addComment, removeComment, setLike, toComment } from '../social/engagement';
import { getItemId, takePage } from '../social/pagination';
import { isReported, listFeedPosts, listPosts, requirePost, toPost, toPostCard } from '../social/posts';
import { findUsers, requireUser } from '../social/users';

export const postHandlers = {
  getFeed({ state, user, query }) {
    const cards = listFeedPosts(state, user).map((post) => toPostCard(state, user, post));
    return takePage(state, cards, query, getItemId);
  },

  getUserPosts({ state, user, path, query }) {
    const posts = listPosts(state, user, [requireUser(state, user, path.userId)]);
    const cards = posts.map((post) => toPostCard(state, user, post));
    return takePage(state, cards, query, getItemId);
  },

  getPost: ({ state, user, path }) => toPost(state, user, requirePost(state, user, path.driveId)),

  likePost({ state, user, path: { driveId } }) {
    requirePost(state, user, driveId);
    return setLike(state, user, driveId, true);
  },

  unlikePost({ state, user, path: { driveId } }) {
    requirePost(state, user, driveId);
    return setLike(state, user, driveId, false);
  },

  getComments({ state, user, path: { driveId }, query }) {
    requirePost(state, user, driveId);
    const comments = state.social.comments
      .filter((comment) => comment.driveId === driveId && !isReported(state, user, comment.id))
      .flatMap((comment) =>
        findUsers(state, user, [comment.userId]).map((author) => toComment(comment, author)),
      );
    return takePage(state, comments.reverse(), query, getItemId);
  },

  putComment({ state, user, path: { driveId, commentId }, body }) {
    requirePost(state, user, driveId);
    if (state.social.deletedCommentIds.has(commentId)) throw new HttpError(410, 'gone');
    return addComment(state, user, { id: commentId, driveId, body: body.body });
  },

  deleteComment({ state, user, path: { driveId, commentId } }) {
    requirePost(state, user, driveId);
    return removeComment(state, driveId, commentId);
  },
} satisfies Partial<Handlers>;
