"""Renewal and refund notifications: authenticated by the request, applied by a worker."""

import logging
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from legato.core.errors import (
    AccountDeletedError,
    ApiError,
    ErrorCode,
    NotFoundError,
    UnauthorizedError,
)
from legato.core.extensions import db
from legato.core.task_queue import enqueue_after_commit
from legato.models.billing import Store, StoreNotification
from legato.services.billing.registry import get_verifiers
from legato.services.billing.subscriptions import apply_store_update, lock_subscriptions
from legato.services.billing.verifier import ReceiptRefusedError, StoreUnavailableError

APPLY_NOTIFICATION_TASK = "billing.apply_notification"

logger = logging.getLogger(__name__)


def store_notification(store: Store, body: bytes, bearer_token: str | None) -> None:
    """Both stores redeliver a notification until they get a success status."""
    verifier = get_verifiers().get(store)
    if verifier is None:
        raise NotFoundError("store")
    try:
        notification = verifier.authenticate_notification(body, bearer_token)
    except ReceiptRefusedError as error:
        logger.warning("%s notification refused: %s", store, error)
        raise UnauthorizedError("The notification could not be authenticated.") from error
    except StoreUnavailableError as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, 503, str(error)) from error
    if notification is None:
        return
    row_id = db.session.scalar(
        insert(StoreNotification)
        .values(
            store=store, notification_id=notification.notification_id, payload=notification.payload
        )
        .on_conflict_do_nothing()
        .returning(StoreNotification.id)
    )
    if row_id is not None:
        enqueue_after_commit(APPLY_NOTIFICATION_TASK, str(row_id))


def apply_pending_notification(row_id: UUID) -> None:
    notification = db.session.get(StoreNotification, row_id)
    if notification is None or notification.payload is None:
        return
    try:
        purchase = get_verifiers()[notification.store].verify_notification(notification.payload)
        lock_subscriptions()
        apply_store_update(notification.store, purchase)
    except (ReceiptRefusedError, AccountDeletedError) as error:
        logger.info("notification %s discarded: %s", row_id, error)
    notification.payload = None


def enqueue_pending_notifications() -> None:
    pending_ids = select(StoreNotification.id).where(StoreNotification.payload.is_not(None))
    for row_id in db.session.scalars(pending_ids):
        enqueue_after_commit(APPLY_NOTIFICATION_TASK, str(row_id))


def delete_finished_notifications(before: datetime) -> None:
    db.session.execute(
        delete(StoreNotification).where(
            StoreNotification.payload.is_(None), StoreNotification.created_at < before
        )
    )
