"""Pages through a user's records, one section after another."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    SQLColumnExpression,
    func,
    select,
)

from legato.core.pagination import InvalidCursorError, Keyset, decode_cursor, encode_cursor
from legato.models.auth import UserSession
from legato.models.billing import Receipt, Subscription
from legato.models.enums import MediaKind
from legato.models.media import Media
from legato.models.moderation import ActionKind, ModerationAction, Report
from legato.models.social import Block, Comment, Follow, Like
from legato.models.user import User
from legato.schemas.export import ExportPage, ExportRecords
from legato.services.authentication import CurrentUser
from legato.services.entitlements import require_pro
from legato.services.me import get_me
from legato.services.media.urls import URL_PREFIXES
from legato.services.social.statements import (
    FIRST_PAGE_KEYSET,
    ROW_LIMIT,
    VIEWER_ID,
    AnySelect,
    execute_statement,
    is_before_cursor,
)

PAGE_SIZE = 2000


def build_section(
    statement: AnySelect,
    timestamp: SQLColumnExpression[datetime],
    row_id: SQLColumnExpression[UUID],
) -> AnySelect:
    """Page one list of `ExportRecords`, newest first. Its schema decides which columns are sent."""
    return (
        statement.add_columns(timestamp.label("page_timestamp"), row_id.label("page_id"))
        .where(is_before_cursor(timestamp, row_id))
        .order_by(timestamp.desc(), row_id.desc())
        .limit(ROW_LIMIT)
    )


def build_relation_section(
    model: type[Follow | Block],
    own_id: SQLColumnExpression[UUID],
    other_id: SQLColumnExpression[UUID],
) -> AnySelect:
    statement = (
        select(model.__table__, other_id.label("user_id"), User.nickname)
        .join(User, User.id == other_id)
        .where(own_id == VIEWER_ID)
    )
    return build_section(statement, model.created_at, other_id)


# Blocks and reports by other users are left out, because they would identify those users.
SECTIONS = {
    "comments": build_section(
        select(Comment.__table__).where(
            Comment.author_id == VIEWER_ID, Comment.deleted_at.is_(None)
        ),
        Comment.created_at,
        Comment.id,
    ),
    "likes": build_section(
        select(Like.__table__).where(Like.user_id == VIEWER_ID), Like.created_at, Like.drive_id
    ),
    "following": build_relation_section(Follow, Follow.follower_id, Follow.followee_id),
    "followers": build_relation_section(Follow, Follow.followee_id, Follow.follower_id),
    "blocks": build_relation_section(Block, Block.blocker_id, Block.blocked_id),
    "reports": build_section(
        select(
            Report.target_type,
            Report.target_id,
            Report.reason,
            Report.note,
            Report.status,
            Report.created_at,
        ).where(Report.reporter_id == VIEWER_ID),
        Report.created_at,
        Report.id,
    ),
    "moderation_actions": build_section(
        select(ModerationAction.__table__).where(
            ModerationAction.user_id == VIEWER_ID, ModerationAction.kind != ActionKind.DISMISS
        ),
        ModerationAction.created_at,
        ModerationAction.id,
    ),
    "subscriptions": build_section(
        select(Subscription.__table__).where(Subscription.user_id == VIEWER_ID),
        Subscription.purchased_at,
        Subscription.id,
    ),
    "receipts": build_section(
        select(Receipt.__table__).where(Receipt.user_id == VIEWER_ID),
        Receipt.created_at,
        Receipt.id,
    ),
    "sessions": build_section(
        select(UserSession.__table__).where(UserSession.user_id == VIEWER_ID),
        UserSession.created_at,
        UserSession.id,
    ),
    "images": build_section(
        select(
            func.concat(URL_PREFIXES[MediaKind.IMAGE], Media.id).label("url"), Media.created_at
        ).where(Media.owner_id == VIEWER_ID, Media.kind == MediaKind.IMAGE),
        Media.created_at,
        Media.id,
    ),
}


def get_export_page(user: CurrentUser, cursor: str | None) -> ExportPage:
    require_pro(user, "Export")
    section_names, keyset = parse_cursor(cursor)
    records: dict[str, object] = {name: [] for name in SECTIONS}
    remaining_count = PAGE_SIZE
    next_cursor = None
    for name in section_names:
        rows = execute_statement(
            SECTIONS[name],
            viewer_id=user.id,
            cursor_timestamp=keyset.timestamp,
            cursor_id=keyset.id,
            row_limit=remaining_count,
        ).all()
        # As dicts, because Pydantic tries each camelCase alias first, and a miss on a row is slow.
        records[name] = [row._asdict() for row in rows]
        remaining_count -= len(rows)
        keyset = FIRST_PAGE_KEYSET
        if remaining_count == 0:
            next_cursor = f"{name}.{encode_cursor(rows[-1].page_timestamp, rows[-1].page_id)}"
            break
    return ExportPage(
        user=get_me(user.id), records=ExportRecords.model_validate(records), next_cursor=next_cursor
    )


def parse_cursor(cursor: str | None) -> tuple[list[str], Keyset]:
    """Return the names of the sections left to read, and the position within the first."""
    section_names = list(SECTIONS)
    if cursor is None:
        return section_names, FIRST_PAGE_KEYSET
    name, _, position = cursor.partition(".")
    if name not in SECTIONS:
        raise InvalidCursorError
    return section_names[section_names.index(name) :], decode_cursor(position)
