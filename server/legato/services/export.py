"""Pages through a user's records, one section after another."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    Executable,
    Select,
    SQLColumnExpression,
    bindparam,
    func,
    select,
    tuple_,
)

from legato.core.extensions import db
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

PAGE_SIZE = 2000
USER_ID: BindParameter[UUID] = bindparam("exported_user_id")


@dataclass(frozen=True)
class Section:
    """One list of `ExportRecords`. Its schema decides which of the selected columns are sent."""

    statement: Select[*tuple[Any, ...]]
    timestamp: SQLColumnExpression[datetime]
    row_id: SQLColumnExpression[UUID]

    def select_page(self, after: Keyset | None, limit: int) -> Executable:
        keyset = (self.timestamp, self.row_id)
        statement = self.statement.add_columns(
            self.timestamp.label("cursor_timestamp"), self.row_id.label("cursor_id")
        )
        if after is not None:
            statement = statement.where(tuple_(*keyset) > tuple(after))
        return statement.order_by(*keyset).limit(limit)


def build_relation_section(
    model: type[Follow | Block],
    own_id: SQLColumnExpression[UUID],
    other_id: SQLColumnExpression[UUID],
) -> Section:
    statement = (
        select(model.__table__, other_id.label("user_id"), User.nickname)
        .join(User, User.id == other_id)
        .where(own_id == USER_ID)
    )
    return Section(statement, model.created_at, other_id)


# Blocks and reports by other users are left out, because they would identify those users.
SECTIONS = {
    "comments": Section(
        select(Comment.__table__).where(Comment.author_id == USER_ID, Comment.deleted_at.is_(None)),
        Comment.created_at,
        Comment.id,
    ),
    "likes": Section(
        select(Like.__table__).where(Like.user_id == USER_ID), Like.created_at, Like.drive_id
    ),
    "following": build_relation_section(Follow, Follow.follower_id, Follow.followee_id),
    "followers": build_relation_section(Follow, Follow.followee_id, Follow.follower_id),
    "blocks": build_relation_section(Block, Block.blocker_id, Block.blocked_id),
    "reports": Section(
        select(
            Report.target_type,
            Report.target_id,
            Report.reason,
            Report.note,
            Report.status,
            Report.created_at,
        ).where(Report.reporter_id == USER_ID),
        Report.created_at,
        Report.id,
    ),
    "moderation_actions": Section(
        select(ModerationAction.__table__).where(
            ModerationAction.user_id == USER_ID, ModerationAction.kind != ActionKind.DISMISS
        ),
        ModerationAction.created_at,
        ModerationAction.id,
    ),
    "subscriptions": Section(
        select(Subscription.__table__).where(Subscription.user_id == USER_ID),
        Subscription.purchased_at,
        Subscription.id,
    ),
    "receipts": Section(
        select(Receipt.__table__).where(Receipt.user_id == USER_ID), Receipt.created_at, Receipt.id
    ),
    "sessions": Section(
        select(UserSession.__table__).where(UserSession.user_id == USER_ID),
        UserSession.created_at,
        UserSession.id,
    ),
    "images": Section(
        select(
            func.concat(URL_PREFIXES[MediaKind.IMAGE], Media.id).label("url"), Media.created_at
        ).where(Media.owner_id == USER_ID, Media.kind == MediaKind.IMAGE),
        Media.created_at,
        Media.id,
    ),
}


def get_export_page(user: CurrentUser, cursor: str | None) -> ExportPage:
    require_pro(user, "Export")
    section_names, after = parse_cursor(cursor)
    records: dict[str, object] = {name: [] for name in SECTIONS}
    remaining_count = PAGE_SIZE
    next_cursor = None
    for name in section_names:
        statement = SECTIONS[name].select_page(after, remaining_count)
        records[name] = rows = db.session.execute(statement, {USER_ID.key: user.id}).all()
        remaining_count -= len(rows)
        after = None
        if remaining_count == 0:
            next_cursor = f"{name}.{encode_cursor(rows[-1].cursor_timestamp, rows[-1].cursor_id)}"
            break
    return ExportPage(
        user=get_me(user.id), records=ExportRecords.model_validate(records), next_cursor=next_cursor
    )


def parse_cursor(cursor: str | None) -> tuple[list[str], Keyset | None]:
    """Return the names of the sections left to read, and the position within the first."""
    section_names = list(SECTIONS)
    if cursor is None:
        return section_names, None
    name, _, position = cursor.partition(".")
    if name not in SECTIONS:
        raise InvalidCursorError
    return section_names[section_names.index(name) :], decode_cursor(position)
