"""Receipts from the app: stored by the request, verified by a worker."""

import logging
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update

from legato.core.errors import AccountDeletedError, ApiError, ErrorCode, NotFoundError
from legato.core.extensions import db
from legato.core.task_queue import enqueue_after_commit
from legato.models.billing import Receipt, ReceiptStatus, Store
from legato.services.billing.registry import get_verifiers
from legato.services.billing.subscriptions import claim_purchase, lock_subscriptions
from legato.services.billing.verifier import ReceiptRefusedError
from legato.services.revisions import lock_user

VERIFY_RECEIPT_TASK = "billing.verify_receipt"

logger = logging.getLogger(__name__)


def store_receipt(user_id: UUID, store: Store, payload: str) -> Receipt:
    """Return the pending row for `payload`; a repeated request shares it."""
    if store not in get_verifiers():
        message = f"Verification is not configured for the store {store.value!r}."
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, 503, message)
    lock_user(user_id)
    values = {"user_id": user_id, "store": store, "payload": payload}
    receipt = db.session.scalar(select(Receipt).filter_by(**values)) or Receipt(**values)
    db.session.add(receipt)
    db.session.flush()
    enqueue_after_commit(VERIFY_RECEIPT_TASK, str(receipt.id))
    return receipt


def get_own_receipt(user_id: UUID, receipt_id: UUID) -> Receipt:
    receipt = db.session.get(Receipt, receipt_id)
    if receipt is None or receipt.user_id != user_id:
        raise NotFoundError("receipt")
    return receipt


def verify_pending_receipt(receipt_id: UUID) -> None:
    """StoreUnavailableError propagates, which leaves the receipt pending and the tier as it is."""
    receipt = db.session.get(Receipt, receipt_id)
    if receipt is None or receipt.payload is None:
        return
    refusal_reason = None
    try:
        purchase = get_verifiers()[receipt.store].verify_receipt(receipt.payload)
        lock_subscriptions()
        claim_purchase(receipt.store, purchase, lock_user(receipt.user_id))
    except ReceiptRefusedError as error:
        logger.info("receipt %s refused as %s: %s", receipt_id, error.reason, error)
        refusal_reason = error.reason
    except AccountDeletedError:
        return
    # An UPDATE statement, because an account deletion may have removed the row meanwhile.
    db.session.execute(
        update(Receipt)
        .filter_by(id=receipt_id, status=ReceiptStatus.PENDING)
        .values(
            payload=None,
            status=ReceiptStatus.REFUSED if refusal_reason else ReceiptStatus.VERIFIED,
            refusal_reason=refusal_reason,
        )
    )


def enqueue_pending_receipts() -> None:
    for receipt_id in db.session.scalars(select(Receipt.id).where(Receipt.payload.is_not(None))):
        enqueue_after_commit(VERIFY_RECEIPT_TASK, str(receipt_id))


def delete_finished_receipts(before: datetime) -> None:
    db.session.execute(
        delete(Receipt).where(Receipt.payload.is_(None), Receipt.created_at < before)
    )
