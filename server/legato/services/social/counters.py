"""The like and comment counters of a drive.

Every change to a drive's likes or comments holds the drive's row lock, and adjusts the counter by
the number of rows that it changed. User rows are always locked before drive rows.
"""

from uuid import UUID

from sqlalchemy import and_, bindparam, delete, exists, func, select, union, update

from legato.core.errors import NotFoundError
from legato.core.extensions import db
from legato.models.drive import Drive
from legato.models.social import Comment, Like
from legato.models.user import User
from legato.services.social.statements import TARGET_DRIVE_ID, VIEWER_ID, AnyRow, execute_statement
from legato.services.social.visibility import is_drive_visible

IS_COMMENT_COUNTED = and_(Comment.deleted_at.is_(None), Comment.hidden_at.is_(None))

# The lock that a foreign key would take later, taken first so that the viewer's account cannot be
# deleted between the two.
LOCK_VIEWER = select(User.id).where(User.id == VIEWER_ID).with_for_update(read=True, key_share=True)

LOCK_VISIBLE_DRIVE = (
    select(Drive.owner_id, Drive.like_count, Drive.comment_count)
    .where(Drive.id == TARGET_DRIVE_ID, exists(LOCK_VIEWER), is_drive_visible())
    .with_for_update(key_share=True, of=Drive)
)

UPDATE_DRIVE = update(Drive).where(Drive.id == TARGET_DRIVE_ID)
ADJUST_LIKE_COUNT = UPDATE_DRIVE.values(like_count=Drive.like_count + bindparam("delta")).returning(
    Drive.like_count
)
ADJUST_COMMENT_COUNT = UPDATE_DRIVE.values(
    comment_count=Drive.comment_count + bindparam("delta")
).returning(Drive.comment_count)


def lock_visible_drive(viewer_id: UUID, drive_id: UUID) -> AnyRow:
    """Return the drive's `owner_id`, `like_count` and `comment_count`."""
    result = execute_statement(LOCK_VISIBLE_DRIVE, viewer_id=viewer_id, target_drive_id=drive_id)
    drive = result.first()
    if drive is None:
        raise NotFoundError("post")
    return drive


def adjust_like_count(drive_id: UUID, delta: int) -> int:
    result = execute_statement(ADJUST_LIKE_COUNT, target_drive_id=drive_id, delta=delta)
    return int(result.scalar_one())


def adjust_comment_count(drive_id: UUID, delta: int) -> int:
    result = execute_statement(ADJUST_COMMENT_COUNT, target_drive_id=drive_id, delta=delta)
    return int(result.scalar_one())


def remove_user_reactions(user_id: UUID) -> None:
    """Delete a user's likes and comments and correct the counters. Call before deleting the user.

    The user's own drives are locked too, in the same id order: deleting them afterwards would
    otherwise deadlock with the deletion of an account that liked one.
    """
    db.session.execute(select(User.id).where(User.id == user_id).with_for_update())
    drive_ids = union(
        select(Like.drive_id).where(Like.user_id == user_id),
        select(Comment.drive_id).where(Comment.author_id == user_id),
        select(Drive.id).where(Drive.owner_id == user_id),
    )
    db.session.execute(
        select(Drive.id).where(Drive.id.in_(drive_ids)).order_by(Drive.id).with_for_update()
    )

    counted_comments = (
        select(Comment.drive_id, func.count().label("row_count"))
        .where(Comment.author_id == user_id, IS_COMMENT_COUNTED)
        .group_by(Comment.drive_id)
        .subquery()
    )
    execute_statement(
        update(Drive)
        .where(Drive.id == counted_comments.c.drive_id)
        .values(comment_count=Drive.comment_count - counted_comments.c.row_count)
    )
    execute_statement(
        update(Drive)
        .where(Drive.id == Like.drive_id, Like.user_id == user_id)
        .values(like_count=Drive.like_count - 1)
    )
    execute_statement(delete(Comment).where(Comment.author_id == user_id))
    execute_statement(delete(Like).where(Like.user_id == user_id))
