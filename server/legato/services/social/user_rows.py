"""The columns that describe a user to a viewer, and their conversion to schemas."""

from sqlalchemy import select
from sqlalchemy.orm import aliased

from legato.core.errors import ApiError, ErrorCode
from legato.models.social import Follow
from legato.models.user import User
from legato.schemas.users import FollowStatus, RelatedUser, UserSummary
from legato.services.authentication import CurrentUser
from legato.services.media.urls import get_thumbnail_url
from legato.services.social.statements import VIEWER_ID, AnyRow
from legato.services.social.visibility import is_following

VIEWER_FOLLOW = aliased(Follow, name="viewer_follow")

USER_SUMMARY_COLUMNS = (User.id.label("user_id"), User.nickname, User.avatar_id)
RELATED_USER_COLUMNS = (
    *USER_SUMMARY_COLUMNS,
    User.is_public,
    select(VIEWER_FOLLOW.accepted_at.is_not(None))
    .where(VIEWER_FOLLOW.follower_id == VIEWER_ID, VIEWER_FOLLOW.followee_id == User.id)
    .correlate(User)
    .label("is_follow_accepted"),
    is_following(User.id, VIEWER_ID).label("is_follower"),
)


def build_user_summary(row: AnyRow) -> UserSummary:
    return UserSummary(
        id=row.user_id, nickname=row.nickname, avatar_url=get_thumbnail_url(row.avatar_id)
    )


def build_related_user(row: AnyRow) -> RelatedUser:
    return RelatedUser(
        id=row.user_id,
        nickname=row.nickname,
        avatar_url=get_thumbnail_url(row.avatar_id),
        is_public=row.is_public,
        follow_status=get_follow_status(row.is_follow_accepted),
        is_follower=row.is_follower,
    )


def get_follow_status(is_accepted: bool | None) -> FollowStatus:
    """`is_accepted` is None when there is no follow."""
    if is_accepted is None:
        return FollowStatus.NONE
    return FollowStatus.ACCEPTED if is_accepted else FollowStatus.PENDING


def require_nickname(viewer: CurrentUser) -> None:
    if viewer.nickname is None:
        raise ApiError(ErrorCode.NICKNAME_REQUIRED, 403, "The account has no nickname yet.")
