"""Parts shared by the social statements.

Each statement is built once, at import, from named bind parameters: building it per request
would take longer than running it.
"""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    CursorResult,
    DateTime,
    Executable,
    Integer,
    Row,
    Select,
    SQLColumnExpression,
    Uuid,
    bindparam,
    literal_column,
    tuple_,
)

from legato.core.extensions import db
from legato.core.pagination import Keyset, decode_cursor
from legato.schemas.base import PageQuery

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]

VIEWER_ID: BindParameter[UUID] = bindparam("viewer_id", type_=Uuid)
TARGET_USER_ID: BindParameter[UUID] = bindparam("target_user_id", type_=Uuid)
TARGET_DRIVE_ID: BindParameter[UUID] = bindparam("target_drive_id", type_=Uuid)
ROW_LIMIT: BindParameter[int] = bindparam("row_limit", type_=Integer)

FIRST_PAGE_KEYSET = Keyset(datetime(9999, 1, 1, tzinfo=UTC), UUID(int=0))


def execute_statement(
    statement: Executable, **parameters: object
) -> CursorResult[*tuple[Any, ...]]:
    """Run `statement` in the current transaction, without the ORM's loading and flushing."""
    return db.session.connection().execute(statement, parameters)


def inline_member(member: StrEnum) -> ColumnElement[str]:
    """Render `member` in the SQL text, where a prepared plan can match it to a partial index."""
    return literal_column(f"'{member.value}'")


def is_before_cursor(
    timestamp: SQLColumnExpression[datetime | None], row_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    return tuple_(timestamp, row_id) < tuple_(
        bindparam("cursor_timestamp", type_=DateTime(timezone=True)),
        bindparam("cursor_id", type_=Uuid),
    )


def build_page_parameters(page: PageQuery) -> dict[str, object]:
    """Values for `is_before_cursor` and `ROW_LIMIT`. The extra row reveals a next page."""
    keyset = decode_cursor(page.cursor) if page.cursor else FIRST_PAGE_KEYSET
    return {
        "cursor_timestamp": keyset.timestamp,
        "cursor_id": keyset.id,
        "row_limit": page.limit + 1,
    }
