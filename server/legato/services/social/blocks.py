from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from legato.core.errors import NotFoundError
from legato.core.pagination import encode_cursor, split_page
from legato.models.social import Block
from legato.models.user import User
from legato.schemas.base import PageQuery
from legato.schemas.users import BlockedUserPage
from legato.services.social.follows import delete_follow, lock_user_pair
from legato.services.social.statements import (
    ROW_LIMIT,
    TARGET_USER_ID,
    VIEWER_ID,
    build_page_parameters,
    execute_statement,
    is_before_cursor,
)
from legato.services.social.user_rows import USER_SUMMARY_COLUMNS, build_user_summary

SELECT_NICKNAME = select(User.nickname).where(User.id == TARGET_USER_ID)

INSERT_BLOCK = (
    insert(Block).values(blocker_id=VIEWER_ID, blocked_id=TARGET_USER_ID).on_conflict_do_nothing()
)

DELETE_BLOCK = delete(Block).where(
    Block.blocker_id == VIEWER_ID, Block.blocked_id == TARGET_USER_ID
)

SELECT_BLOCKED_USERS = (
    select(*USER_SUMMARY_COLUMNS, Block.created_at)
    .join_from(Block, User, User.id == Block.blocked_id)
    .where(Block.blocker_id == VIEWER_ID, is_before_cursor(Block.created_at, Block.blocked_id))
    .order_by(Block.created_at.desc(), Block.blocked_id.desc())
    .limit(ROW_LIMIT)
)

COUNT_BLOCKED_USERS = select(func.count()).where(Block.blocker_id == VIEWER_ID)


def block_user(viewer_id: UUID, user_id: UUID) -> None:
    """Works on a user whom the viewer cannot see, so that blocking first gives no protection."""
    lock_user_pair(viewer_id, user_id)
    if execute_statement(SELECT_NICKNAME, target_user_id=user_id).scalar() is None:
        raise NotFoundError("user")
    execute_statement(INSERT_BLOCK, viewer_id=viewer_id, target_user_id=user_id)
    delete_follow(follower_id=viewer_id, followee_id=user_id)
    delete_follow(follower_id=user_id, followee_id=viewer_id)


def unblock_user(viewer_id: UUID, user_id: UUID) -> None:
    execute_statement(DELETE_BLOCK, viewer_id=viewer_id, target_user_id=user_id)


def list_blocked_users(viewer_id: UUID, page: PageQuery) -> BlockedUserPage:
    rows = execute_statement(
        SELECT_BLOCKED_USERS, viewer_id=viewer_id, **build_page_parameters(page)
    ).all()
    rows, next_cursor = split_page(
        rows, page.limit, lambda row: encode_cursor(row.created_at, row.user_id)
    )
    return BlockedUserPage(
        items=[build_user_summary(row) for row in rows],
        next_cursor=next_cursor,
        total_count=execute_statement(COUNT_BLOCKED_USERS, viewer_id=viewer_id).scalar_one(),
    )
