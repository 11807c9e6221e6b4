"""What is stored about a user beyond the cars, drives, roads and runs that sync carries."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from legato.models.billing import PurchaseState, ReceiptStatus, RefusalReason, Store
from legato.models.moderation import ActionKind, ReportReason, ReportStatus, ReportTargetType
from legato.schemas.base import QuerySchema, Schema
from legato.schemas.me import Me


class ExportQuery(QuerySchema):
    cursor: str | None = Field(default=None, max_length=200)


class ExportedComment(Schema):
    id: UUID
    drive_id: UUID
    body: str
    created_at: datetime
    hidden_at: datetime | None


class ExportedLike(Schema):
    drive_id: UUID
    created_at: datetime


class ExportedRelation(Schema):
    user_id: UUID
    nickname: str | None
    created_at: datetime


class ExportedFollow(ExportedRelation):
    accepted_at: datetime | None


class ExportedReport(Schema):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    note: str | None
    status: ReportStatus
    created_at: datetime


class ExportedModerationAction(Schema):
    kind: ActionKind
    target_type: ReportTargetType | None
    target_id: UUID | None
    detail: str | None
    created_at: datetime


class ExportedSubscription(Schema):
    store: Store
    product_id: str
    state: PurchaseState
    purchased_at: datetime
    expires_at: datetime


class ExportedReceipt(Schema):
    store: Store
    status: ReceiptStatus
    refusal_reason: RefusalReason | None
    created_at: datetime


class ExportedSession(Schema):
    created_at: datetime
    expires_at: datetime


class ExportedImage(Schema):
    url: str
    created_at: datetime


class ExportRecords(Schema):
    comments: list[ExportedComment]
    likes: list[ExportedLike]
    following: list[ExportedFollow]
    followers: list[ExportedFollow]
    blocks: list[ExportedRelation]
    reports: list[ExportedReport]
    moderation_actions: list[ExportedModerationAction]
    subscriptions: list[ExportedSubscription]
    receipts: list[ExportedReceipt]
    sessions: list[ExportedSession]
    images: list[ExportedImage]


class ExportPage(Schema):
    """Concatenating each list of `records` over all pages gives the complete data."""

    user: Me
    records: ExportRecords
    next_cursor: str | None
