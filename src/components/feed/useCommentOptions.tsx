import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommentActions, useDeleteComment } from '../../hooks/social/useComments';
import { useOpenSafetySheet } from '../../hooks/social/useSafetySheet';
import { useRequestErrorMessage } from '../../hooks/useRequestErrorMessage';
import { useAccountServices } from '../../hooks/useServices';
import type { ThreadComment } from '../../services/social/commentThread';
import { ActionSheet } from '../common/ActionSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import type { MenuRowProps } from '../common/MenuRow';

interface CommentOptions {
  openOptions(comment: ThreadComment): void;
  /** Render these once in the screen. */
  sheets: ReactNode;
}

function DeleteCommentSheet({ comment, onClose }: { comment: ThreadComment; onClose(): void }) {
  const { t } = useTranslation();
  const deleteComment = useDeleteComment();
  const path = { driveId: comment.driveId, commentId: comment.id };
  return (
    <ConfirmSheet
      isOpen
      icon="trash-outline"
      title={t('feed.comments.deleteConfirmation.title')}
      message={t('feed.comments.deleteConfirmation.message')}
      confirmLabel={t('common.delete')}
      isLoading={deleteComment.isPending}
      error={useRequestErrorMessage(deleteComment.error)}
      onClose={onClose}
      onConfirm={() => deleteComment.mutate(path, { onSuccess: onClose })}
    />
  );
}

/**
 * What the ellipsis of a comment offers: its author and the drive's owner can delete it, and
 * everyone else can report it. `onEdit` receives the text of an unsent comment that was withdrawn.
 */
export function useCommentOptions(
  driveOwnerId?: string,
  onEdit?: (body: string) => void,
): CommentOptions {
  const { t } = useTranslation();
  const { accountId } = useAccountServices();
  const openSafetySheet = useOpenSafetySheet();
  const { retryComment, discardComment } = useCommentActions();
  const [menuComment, setMenuComment] = useState<ThreadComment | null>(null);
  const [commentToDelete, setCommentToDelete] = useState<ThreadComment | null>(null);

  const reportComment = useCallback(
    ({ id, author }: ThreadComment) =>
      openSafetySheet({ targetType: 'comment', targetId: id, user: author }),
    [openSafetySheet],
  );

  const openOptions = useCallback(
    (comment: ThreadComment) => {
      const canDelete = comment.author.id === accountId || driveOwnerId === accountId;
      if (canDelete) setMenuComment(comment);
      else reportComment(comment);
    },
    [accountId, driveOwnerId, reportComment],
  );

  function listSentActions(comment: ThreadComment): MenuRowProps[] {
    const deletion: MenuRowProps = {
      icon: 'trash-outline',
      label: t('feed.comments.delete'),
      isDestructive: true,
      onPress: () => setCommentToDelete(comment),
    };
    if (comment.author.id === accountId) return [deletion];
    return [
      {
        icon: 'flag-outline',
        label: t('safety.reportOrBlock'),
        onPress: () => reportComment(comment),
      },
      deletion,
    ];
  }

  function listUnsentActions(comment: ThreadComment): MenuRowProps[] {
    const actions: MenuRowProps[] = [
      { icon: 'refresh', label: t('feed.comments.retry'), onPress: () => retryComment(comment) },
    ];
    if (onEdit) {
      actions.push({
        icon: 'create-outline',
        label: t('feed.comments.edit'),
        onPress() {
          onEdit(comment.body);
          discardComment(comment);
        },
      });
    }
    actions.push({
      icon: 'trash-outline',
      label: t('feed.comments.discard'),
      isDestructive: true,
      onPress: () => discardComment(comment),
    });
    return actions;
  }

  const sheets = (
    <>
      {menuComment && (
        <ActionSheet
          isOpen
          title={t('feed.comments.menuTitle', { nickname: menuComment.author.nickname })}
          actions={(menuComment.delivery === 'sent' ? listSentActions : listUnsentActions)(
            menuComment,
          )}
          onClose={() => setMenuComment(null)}
        />
      )}
      {commentToDelete && (
        <DeleteCommentSheet comment={commentToDelete} onClose={() => setCommentToDelete(null)} />
      )}
    </>
  );
  return { openOptions, sheets };
}
