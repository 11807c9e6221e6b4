"""Keyset pagination by `(timestamp, id)`."""

from collections.abc import Callable, Sequence
from datetime import UTC, datetime, timedelta
from typing import NamedTuple, TypeVar
from uuid import UUID

from legato.core.errors import ErrorCode, FieldError

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

RowT = TypeVar("RowT")


class Keyset(NamedTuple):
    timestamp: datetime
    id: UUID


class InvalidCursorError(FieldError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.VALIDATION_FAILED, "cursor", "cursor is not one that the server returned."
        )


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return f"{(timestamp - EPOCH) // MICROSECOND}_{row_id.hex}"


def decode_cursor(cursor: str) -> Keyset:
    try:
        microseconds, row_id = cursor.split("_")
        return Keyset(EPOCH + int(microseconds) * MICROSECOND, UUID(row_id))
    except (ValueError, OverflowError) as error:
        raise InvalidCursorError from error


def split_page(
    rows: Sequence[RowT], limit: int, get_cursor: Callable[[RowT], str]
) -> tuple[Sequence[RowT], str | None]:
    """Split the result of a query for `limit + 1` rows into a page and the next page's cursor."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], get_cursor(rows[limit - 1])
