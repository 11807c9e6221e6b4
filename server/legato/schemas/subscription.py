from typing import Annotated
from uuid import UUID

from legato.models.billing import ReceiptStatus, RefusalReason, Store
from legato.schemas.base import RequestSchema, Schema
from legato.schemas.fields import text_rules

# An App Store transaction with its certificate chain is about 6,000 characters.
MAX_RECEIPT_LENGTH = 32_000


class ReceiptSubmission(RequestSchema):
    store: Store
    receipt: Annotated[str, *text_rules(1, MAX_RECEIPT_LENGTH)]


class ReceiptVerification(Schema):
    id: UUID
    status: ReceiptStatus
    refusal_reason: RefusalReason | None
