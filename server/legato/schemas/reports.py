from typing import Annotated
from uuid import UUID

from legato.models.moderation import ReportReason, ReportTargetType
from legato.schemas.base import RequestSchema
from legato.schemas.fields import text_rules

MAX_NOTE_LENGTH = 500


class ReportSubmission(RequestSchema):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    note: Annotated[str, *text_rules(0, MAX_NOTE_LENGTH)] | None = None
