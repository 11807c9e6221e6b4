"""Search by nickname prefix."""

import re
from uuid import UUID

from sqlalchemy import bindparam, select

from legato.core.pagination import InvalidCursorError, split_page
from legato.models.user import User
from legato.schemas.users import RelatedUserPage, UserSearchQuery
from legato.services.social.statements import ROW_LIMIT, VIEWER_ID, execute_statement
from legato.services.social.user_rows import RELATED_USER_COLUMNS, build_related_user
from legato.services.social.visibility import is_user_visible

CURSOR_PATTERN = re.compile(r"[a-z0-9_]*")
# Sorts after every character that a nickname can contain.
PREFIX_TERMINATOR = "~"

# A range rather than LIKE, so `_` and `%` have no special meaning.
SELECT_USERS_BY_PREFIX = (
    select(*RELATED_USER_COLUMNS, User.nickname_key)
    .where(
        User.nickname_key >= bindparam("range_start"),
        User.nickname_key < bindparam("range_end"),
        User.nickname_key > bindparam("cursor"),
        User.id != VIEWER_ID,
        is_user_visible(User.id),
    )
    .order_by(User.nickname_key)
    .limit(ROW_LIMIT)
)


def search_users(viewer_id: UUID, search: UserSearchQuery) -> RelatedUserPage:
    cursor = search.cursor or ""
    if not CURSOR_PATTERN.fullmatch(cursor):
        raise InvalidCursorError
    prefix = search.query.lower()
    rows = execute_statement(
        SELECT_USERS_BY_PREFIX,
        viewer_id=viewer_id,
        range_start=prefix,
        range_end=prefix + PREFIX_TERMINATOR,
        cursor=cursor,
        row_limit=search.limit + 1,
    ).all()
    rows, next_cursor = split_page(rows, search.limit, lambda row: row.nickname_key)
    return RelatedUserPage(items=[build_related_user(row) for row in rows], next_cursor=next_cursor)
