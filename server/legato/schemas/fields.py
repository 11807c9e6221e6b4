"""Field types that accept only what PostgreSQL can store and JSON can return."""

import re
from datetime import UTC, datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, StringConstraints

UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
EARLIEST_TIME = datetime(1970, 1, 1, tzinfo=UTC)
LATEST_TIME = datetime(2200, 1, 1, tzinfo=UTC)
MAX_INT32 = 2**31 - 1
MAX_QUANTITY = 1e9


def reject_unstorable_characters(value: object) -> object:
    if isinstance(value, str) and UNSTORABLE_CHARACTER.search(value):
        raise ValueError("text must not contain NUL characters or lone surrogates")
    return value


def text_rules(min_length: int, max_length: int) -> tuple[StringConstraints, BeforeValidator]:
    """Rules for trimmed text, counted in code points: `Annotated[str, *text_rules(1, 40)]`."""
    return (
        StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length),
        BeforeValidator(reject_unstorable_characters),
    )


def convert_to_utc(value: datetime) -> datetime:
    if not EARLIEST_TIME <= value < LATEST_TIME:
        raise ValueError(f"year must be from {EARLIEST_TIME.year} to {LATEST_TIME.year - 1}")
    return value.astimezone(UTC)


@cache
def get_time_zone_names() -> frozenset[str]:
    return frozenset(available_timezones())


def require_known_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("expected an IANA time zone name such as Europe/Berlin")
    return name


UtcDatetime = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
TimeZoneName = Annotated[
    str,
    *text_rules(1, 64),
    AfterValidator(require_known_time_zone),
    Field(examples=["Europe/Berlin"]),
]
Count = Annotated[int, Field(ge=0, le=MAX_INT32)]
Quantity = Annotated[float, Field(ge=0, le=MAX_QUANTITY)]
SignedQuantity = Annotated[float, Field(ge=-MAX_QUANTITY, le=MAX_QUANTITY)]
Score = Annotated[int, Field(ge=0, le=100)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Revision = Annotated[int, Field(ge=0, le=2**53 - 1)]
EncodedPolyline = Annotated[str, StringConstraints(pattern=r"^[?-~]*$")]
MediaUrl = Annotated[str, *text_rules(1, 200)]
