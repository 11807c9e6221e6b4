"""The like and comment counters of a drive.

Every change to a drive's likes or comments holds the drive's row lock, and adjusts the counter by
the number of rows that it changed. User rows are always locked before drive rows.
"""

from uuid import UUID

from sqlalchemy import (
    Update,
    and_,
    bindparam,
    delete,
    exists,
    false,
    func,
    select,
    true,
    union,
    union_all,
    update,
)

from legato.core.errors import NotFoundError
from legato.models.drive import Drive
from legato.models.social import Comment, Like
from legato.models.user import User
from legato.services.social.statements import (
    TARGET_DRIVE_ID,
    TARGET_USER_ID,
    VIEWER_ID,
    AnyRow,
    execute_statement,
)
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

OWN_AND_REACTED_DRIVE_IDS = union(
    select(Like.drive_id).where(Like.user_id == TARGET_USER_ID),
    select(Comment.drive_id).where(Comment.author_id == TARGET_USER_ID),
    select(Drive.id).where(Drive.owner_id == TARGET_USER_ID),
)
LOCK_USER_DRIVES = (
    select(Drive.id)
    .where(Drive.id.in_(OWN_AND_REACTED_DRIVE_IDS))
    .order_by(Drive.id)
    .with_for_update()
)


def build_reaction_removal() -> Update:
    """One statement, so that a drive's wide row is rewritten once for both counters."""
    likes = (
        delete(Like)
        .where(Like.user_id == TARGET_USER_ID)
        .returning(Like.drive_id, true().label("is_like"), false().label("is_comment"))
    )
    comments = (
        delete(Comment)
        .where(Comment.author_id == TARGET_USER_ID)
        .returning(
            Comment.drive_id, false().label("is_like"), IS_COMMENT_COUNTED.label("is_comment")
        )
    )
    removed = union_all(select(likes.cte()), select(comments.cte())).subquery()
    totals = (
        select(
            removed.c.drive_id,
            func.count().filter(removed.c.is_like).label("like_count"),
            func.count().filter(removed.c.is_comment).label("comment_count"),
        )
        .group_by(removed.c.drive_id)
        .subquery()
    )
    return (
        update(Drive)
        .where(Drive.id == totals.c.drive_id)
        .values(
            like_count=Drive.like_count - totals.c.like_count,
            comment_count=Drive.comment_count - totals.c.comment_count,
        )
    )


REMOVE_USER_REACTIONS = build_reaction_removal()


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
    """Delete a user's likes and comments and correct the counters.

    The caller holds the user's row `FOR UPDATE`, which keeps new reactions out, and deletes the
    user next. The user's own drives are locked too, in the same id order: deleting them afterwards
    would otherwise deadlock with the deletion of an account that liked one.
    """
    execute_statement(LOCK_USER_DRIVES, target_user_id=user_id)
    execute_statement(REMOVE_USER_REACTIONS, target_user_id=user_id)
