"""Following, unfollowing and answering follow requests."""

from uuid import UUID

from sqlalchemy import bindparam, case, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from legato.core.errors import AccountDeletedError, ErrorCode, FieldError, NotFoundError
from legato.models.social import Follow
from legato.models.user import User
from legato.schemas.users import FollowState
from legato.services.authentication import CurrentUser
from legato.services.social.statements import TARGET_USER_ID, VIEWER_ID, execute_statement
from legato.services.social.user_rows import get_follow_status, require_nickname
from legato.services.social.visibility import is_user_visible

LOCK_USER_PAIR = (
    select(User.id)
    .where(User.id.in_([VIEWER_ID, TARGET_USER_ID]))
    .order_by(User.id)
    .with_for_update(key_share=True)
)

INSERT_FOLLOW = (
    insert(Follow)
    .from_select(
        ["follower_id", "followee_id", "created_at", "accepted_at"],
        select(VIEWER_ID, User.id, func.now(), case((User.is_public, func.now()))).where(
            User.id == TARGET_USER_ID, is_user_visible(User.id)
        ),
    )
    # Changes nothing, but makes RETURNING report an existing follow too.
    .on_conflict_do_update(
        index_elements=["follower_id", "followee_id"], set_={"accepted_at": Follow.accepted_at}
    )
    .returning(Follow.accepted_at.is_not(None))
)

ACCEPT_FOLLOW = (
    update(Follow)
    .where(
        Follow.follower_id == TARGET_USER_ID,
        Follow.followee_id == VIEWER_ID,
        is_user_visible(Follow.follower_id),
    )
    .values(accepted_at=func.coalesce(Follow.accepted_at, func.now()))
)

ACCEPT_ALL_FOLLOWS = (
    update(Follow)
    .where(Follow.followee_id == VIEWER_ID, Follow.accepted_at.is_(None))
    .values(accepted_at=func.now())
)

DELETE_FOLLOW = delete(Follow).where(
    Follow.follower_id == bindparam("follower_id"), Follow.followee_id == bindparam("followee_id")
)


def lock_user_pair(viewer_id: UUID, user_id: UUID) -> None:
    """Serialise a follow with a block, a privacy change or the deletion of either account.

    Both rows are locked in id order, so that requests in opposite directions cannot deadlock.
    """
    if user_id == viewer_id:
        raise FieldError(ErrorCode.VALIDATION_FAILED, "userId", "userId must be another user's.")
    result = execute_statement(LOCK_USER_PAIR, viewer_id=viewer_id, target_user_id=user_id)
    locked_ids = result.scalars().all()
    if viewer_id not in locked_ids:
        raise AccountDeletedError
    if user_id not in locked_ids:
        raise NotFoundError("user")


def follow_user(viewer: CurrentUser, user_id: UUID) -> FollowState:
    """Follow a public profile at once, or request to follow a private one."""
    require_nickname(viewer)
    lock_user_pair(viewer.id, user_id)
    result = execute_statement(INSERT_FOLLOW, viewer_id=viewer.id, target_user_id=user_id)
    is_accepted = result.scalar()
    if is_accepted is None:
        raise NotFoundError("user")
    return FollowState(follow_status=get_follow_status(is_accepted))


def accept_follow_request(viewer_id: UUID, follower_id: UUID) -> None:
    result = execute_statement(ACCEPT_FOLLOW, viewer_id=viewer_id, target_user_id=follower_id)
    if result.rowcount == 0:
        raise NotFoundError("follow request")


def accept_all_follow_requests(user_id: UUID) -> None:
    """Call when the profile becomes public, with the user's row locked."""
    execute_statement(ACCEPT_ALL_FOLLOWS, viewer_id=user_id)


def delete_follow(*, follower_id: UUID, followee_id: UUID) -> None:
    """Remove a follow or a pending request, if there is one."""
    execute_statement(DELETE_FOLLOW, follower_id=follower_id, followee_id=followee_id)
