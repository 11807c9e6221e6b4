"""Pages through a user's records, newest first across all sections."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    SQLColumnExpression,
    desc,
    func,
    literal_column,
    select,
    union_all,
)

from legato.core.pagination import Keyset, decode_cursor, encode_cursor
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
    *extra_columns: SQLColumnExpression[datetime | None],
) -> AnySelect:
    statement: AnySelect = (
        select(other_id.label("user_id"), User.nickname, model.created_at, *extra_columns)
        .join(User, User.id == other_id)
        .where(own_id == VIEWER_ID)
    )
    return build_section(statement, model.created_at, other_id)


# Blocks and reports by other users are left out, because they would identify those users.
SECTIONS = {
    "comments": build_section(
        select(
            Comment.id, Comment.drive_id, Comment.body, Comment.created_at, Comment.hidden_at
        ).where(Comment.author_id == VIEWER_ID, Comment.deleted_at.is_(None)),
        Comment.created_at,
        Comment.id,
    ),
    "likes": build_section(
        select(Like.drive_id, Like.created_at).where(Like.user_id == VIEWER_ID),
        Like.created_at,
        Like.drive_id,
    ),
    "following": build_relation_section(
        Follow, Follow.follower_id, Follow.followee_id, Follow.accepted_at
    ),
    "followers": build_relation_section(
        Follow, Follow.followee_id, Follow.follower_id, Follow.accepted_at
    ),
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
        select(Receipt.store, Receipt.status, Receipt.refusal_reason, Receipt.created_at).where(
            Receipt.user_id == VIEWER_ID
        ),
        Receipt.created_at,
        Receipt.id,
    ),
    "sessions": build_section(
        select(UserSession.created_at, UserSession.expires_at).where(
            UserSession.user_id == VIEWER_ID
        ),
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


def build_page_statement() -> AnySelect:
    """Select each section's name and its records as JSON, in one round trip."""
    subqueries = {name: section.subquery(name + "_section") for name, section in SECTIONS.items()}
    page = (
        union_all(
            *(
                select(
                    literal_column(f"'{name}'").label("section_name"),
                    rows.c.page_timestamp,
                    rows.c.page_id,
                    func.row_to_json(rows.table_valued()).label("record"),
                )
                for name, rows in subqueries.items()
            )
        )
        .order_by(desc("page_timestamp"), desc("page_id"))
        # Two sections can share a keyset, and the next page starts after it.
        .fetch(ROW_LIMIT, with_ties=True)
        .subquery()
    )
    records = func.json_agg(page.c.record).aggregate_order_by(
        page.c.page_timestamp.desc(), page.c.page_id.desc()
    )
    return select(page.c.section_name, records.label("records")).group_by(page.c.section_name)


SELECT_PAGE = build_page_statement()


def get_export_page(user: CurrentUser, cursor: str | None) -> ExportPage:
    require_pro(user, "Export")
    keyset = FIRST_PAGE_KEYSET if cursor is None else decode_cursor(cursor)
    rows = execute_statement(
        SELECT_PAGE,
        viewer_id=user.id,
        cursor_timestamp=keyset.timestamp,
        cursor_id=keyset.id,
        row_limit=PAGE_SIZE,
    )
    sections = {row.section_name: row.records for row in rows}
    next_cursor = None
    if sum(map(len, sections.values())) >= PAGE_SIZE:
        next_cursor = encode_cursor(*min(get_keyset(records[-1]) for records in sections.values()))
    return ExportPage(
        user=get_me(user.id),
        records=ExportRecords.model_validate({name: sections.get(name, []) for name in SECTIONS}),
        next_cursor=next_cursor,
    )


def get_keyset(record: dict[str, str]) -> Keyset:
    return Keyset(datetime.fromisoformat(record["page_timestamp"]), UUID(record["page_id"]))
