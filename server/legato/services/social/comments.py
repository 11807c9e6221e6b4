"""Comments. The device creates their ids, so a repeated request changes nothing."""

from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from legato.core.clock import get_utc_now
from legato.core.errors import ApiError, ErrorCode, NotFoundError
from legato.core.pagination import encode_cursor, split_page
from legato.models.social import Comment
from legato.models.user import User
from legato.schemas import posts as schemas
from legato.schemas.base import PageQuery
from legato.services.authentication import CurrentUser
from legato.services.moderation.blocked_terms import reject_blocked_terms
from legato.services.social.counters import adjust_comment_count, lock_visible_drive
from legato.services.social.events import EventName, emit_after_commit
from legato.services.social.posts import require_visible_post
from legato.services.social.statements import (
    ROW_LIMIT,
    TARGET_DRIVE_ID,
    AnyRow,
    build_page_parameters,
    execute_statement,
    is_before_cursor,
)
from legato.services.social.user_rows import (
    USER_SUMMARY_COLUMNS,
    build_user_summary,
    require_nickname,
)
from legato.services.social.visibility import is_comment_visible

IS_TARGET_COMMENT = Comment.id == bindparam("target_comment_id")

SELECT_COMMENTS = (
    select(
        Comment.id,
        Comment.drive_id,
        Comment.body,
        Comment.created_at,
        Comment.hidden_at,
        *USER_SUMMARY_COLUMNS,
    )
    .join_from(Comment, User, User.id == Comment.author_id)
    .where(Comment.drive_id == TARGET_DRIVE_ID)
)

SELECT_COMMENT = SELECT_COMMENTS.add_columns(Comment.deleted_at).where(IS_TARGET_COMMENT)

SELECT_COMMENT_PAGE = (
    SELECT_COMMENTS.where(is_comment_visible(), is_before_cursor(Comment.created_at, Comment.id))
    .order_by(Comment.created_at.desc(), Comment.id.desc())
    .limit(ROW_LIMIT)
)

INSERT_COMMENT = insert(Comment).on_conflict_do_nothing().returning(Comment.id)
ERASE_COMMENT = update(Comment).where(IS_TARGET_COMMENT).values(body="", deleted_at=func.now())


def list_comments(viewer_id: UUID, drive_id: UUID, page: PageQuery) -> schemas.CommentPage:
    require_visible_post(viewer_id, drive_id)
    rows = execute_statement(
        SELECT_COMMENT_PAGE,
        viewer_id=viewer_id,
        target_drive_id=drive_id,
        **build_page_parameters(page),
    ).all()
    rows, next_cursor = split_page(
        rows, page.limit, lambda row: encode_cursor(row.created_at, row.id)
    )
    return schemas.CommentPage(items=[build_comment(row) for row in rows], next_cursor=next_cursor)


def add_comment(
    viewer: CurrentUser, drive_id: UUID, comment_id: UUID, body: str
) -> schemas.CommentAdded:
    require_nickname(viewer)
    reject_blocked_terms(body, field="body")
    drive = lock_visible_drive(viewer.id, drive_id)
    is_new = insert_comment(comment_id, drive_id, drive.owner_id, viewer.id, body=body)

    row = find_comment(drive_id, comment_id)
    if row is None or row.user_id != viewer.id:
        raise NotFoundError("comment")
    if row.deleted_at is not None:
        raise ApiError(ErrorCode.GONE, 410, "The comment has been deleted.")

    added = schemas.CommentAdded(
        drive_id=drive_id,
        comment_count=adjust_comment_count(drive_id, 1) if is_new else drive.comment_count,
        comment=build_comment(row),
    )
    if is_new:
        emit_after_commit(EventName.COMMENT_ADDED, added, drive_id=drive_id, actor_id=viewer.id)
    return added


def delete_comment(viewer_id: UUID, drive_id: UUID, comment_id: UUID) -> schemas.CommentDeleted:
    """Delete the viewer's own comment, or any comment on the viewer's drive."""
    drive = lock_visible_drive(viewer_id, drive_id)
    row = find_comment(drive_id, comment_id)
    if row is None:
        # The request that creates the comment may still be in flight.
        insert_comment(
            comment_id, drive_id, drive.owner_id, viewer_id, body="", deleted_at=get_utc_now()
        )
    elif viewer_id not in (row.user_id, drive.owner_id):
        raise NotFoundError("comment")
    elif row.deleted_at is None:
        execute_statement(ERASE_COMMENT, target_comment_id=comment_id)
        if row.hidden_at is None:
            return withdraw_comment(drive_id, comment_id, author_id=row.user_id)
    return schemas.CommentDeleted(
        drive_id=drive_id, comment_id=comment_id, comment_count=drive.comment_count
    )


def withdraw_comment(
    drive_id: UUID, comment_id: UUID, *, author_id: UUID
) -> schemas.CommentDeleted:
    """Remove a deleted or hidden comment from the drive's counter and from open screens."""
    deleted = schemas.CommentDeleted(
        drive_id=drive_id, comment_id=comment_id, comment_count=adjust_comment_count(drive_id, -1)
    )
    emit_after_commit(EventName.COMMENT_DELETED, deleted, drive_id=drive_id, actor_id=author_id)
    return deleted


def insert_comment(
    comment_id: UUID, drive_id: UUID, drive_owner_id: UUID, author_id: UUID, **values: object
) -> bool:
    """Return False when `comment_id` is taken."""
    result = execute_statement(
        INSERT_COMMENT,
        id=comment_id,
        drive_id=drive_id,
        drive_owner_id=drive_owner_id,
        author_id=author_id,
        **values,
    )
    return result.first() is not None


def find_comment(drive_id: UUID, comment_id: UUID) -> AnyRow | None:
    return execute_statement(
        SELECT_COMMENT, target_drive_id=drive_id, target_comment_id=comment_id
    ).first()


def build_comment(row: AnyRow) -> schemas.Comment:
    return schemas.Comment(
        id=row.id,
        drive_id=row.drive_id,
        author=build_user_summary(row),
        body=row.body,
        created_at=row.created_at,
        is_hidden_by_moderator=row.hidden_at is not None,
    )
