from datetime import datetime
from enum import StrEnum
from uuid import UUID

from legato.schemas.base import Page, RequestSchema, Schema
from legato.schemas.fields import UtcDatetime
from legato.schemas.users import UserSummary


class ActivityKind(StrEnum):
    LIKE = "like"
    COMMENT = "comment"
    FOLLOW = "follow"
    FOLLOW_ACCEPTED = "followAccepted"


class ActivityDrive(Schema):
    id: UUID
    thumbnail_polyline: list[str]


class ActivityComment(Schema):
    id: UUID
    body: str


class Activity(Schema):
    id: str
    kind: ActivityKind
    actor: UserSummary
    created_at: datetime
    is_unread: bool
    drive: ActivityDrive | None
    comment: ActivityComment | None


class ActivityPage(Page[Activity]):
    pass


class UnreadActivity(Schema):
    has_unread: bool


class ActivityRead(RequestSchema):
    """`readUntil` is the `createdAt` of the newest item shown, so later items stay unread."""

    read_until: UtcDatetime
