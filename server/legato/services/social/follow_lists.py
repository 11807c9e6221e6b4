"""Followers, followed users and pending requests, newest first."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from legato.core.pagination import encode_cursor, split_page
from legato.models.social import Follow
from legato.models.user import User
from legato.schemas.base import PageQuery
from legato.schemas.users import FollowRequest, FollowRequestPage, RelatedUserPage
from legato.services.social.profiles import require_open_profile
from legato.services.social.statements import (
    ROW_LIMIT,
    TARGET_USER_ID,
    AnyRow,
    AnySelect,
    build_page_parameters,
    execute_statement,
    is_before_cursor,
)
from legato.services.social.user_rows import (
    RELATED_USER_COLUMNS,
    build_related_user,
    build_user_summary,
)
from legato.services.social.visibility import Id, Predicate, is_user_visible


def select_follow_page(listed_user_id: Id, *conditions: Predicate) -> AnySelect:
    return (
        select(*RELATED_USER_COLUMNS, Follow.created_at)
        .join_from(Follow, User, User.id == listed_user_id)
        .where(
            *conditions,
            is_user_visible(listed_user_id),
            is_before_cursor(Follow.created_at, listed_user_id),
        )
        .order_by(Follow.created_at.desc(), listed_user_id.desc())
        .limit(ROW_LIMIT)
    )


SELECT_FOLLOWERS = select_follow_page(
    Follow.follower_id, Follow.followee_id == TARGET_USER_ID, Follow.accepted_at.is_not(None)
)
SELECT_FOLLOWING = select_follow_page(
    Follow.followee_id, Follow.follower_id == TARGET_USER_ID, Follow.accepted_at.is_not(None)
)
SELECT_REQUESTS = select_follow_page(
    Follow.follower_id, Follow.followee_id == TARGET_USER_ID, Follow.accepted_at.is_(None)
)


def list_followers(viewer_id: UUID, user_id: UUID, page: PageQuery) -> RelatedUserPage:
    return list_related_users(SELECT_FOLLOWERS, viewer_id, user_id, page)


def list_following(viewer_id: UUID, user_id: UUID, page: PageQuery) -> RelatedUserPage:
    return list_related_users(SELECT_FOLLOWING, viewer_id, user_id, page)


def list_follow_requests(viewer_id: UUID, page: PageQuery) -> FollowRequestPage:
    rows, next_cursor = fetch_follow_page(SELECT_REQUESTS, viewer_id, viewer_id, page)
    items = [FollowRequest(user=build_user_summary(row), created_at=row.created_at) for row in rows]
    return FollowRequestPage(items=items, next_cursor=next_cursor)


def list_related_users(
    statement: AnySelect, viewer_id: UUID, user_id: UUID, page: PageQuery
) -> RelatedUserPage:
    require_open_profile(viewer_id, user_id)
    rows, next_cursor = fetch_follow_page(statement, viewer_id, user_id, page)
    return RelatedUserPage(items=[build_related_user(row) for row in rows], next_cursor=next_cursor)


def fetch_follow_page(
    statement: AnySelect, viewer_id: UUID, user_id: UUID, page: PageQuery
) -> tuple[Sequence[AnyRow], str | None]:
    rows = execute_statement(
        statement, viewer_id=viewer_id, target_user_id=user_id, **build_page_parameters(page)
    ).all()
    return split_page(rows, page.limit, lambda row: encode_cursor(row.created_at, row.user_id))
