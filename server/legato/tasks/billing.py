from datetime import timedelta
from uuid import UUID

from legato.core.clock import get_utc_now
from legato.core.task_queue import define_task
from legato.services.billing import notifications, receipts, subscriptions
from legato.services.billing.verifier import StoreUnavailableError

RETENTION_PERIOD = timedelta(days=30)


@define_task(receipts.VERIFY_RECEIPT_TASK, retry_on=(StoreUnavailableError,))
def verify_receipt(receipt_id: str) -> None:
    receipts.verify_pending_receipt(UUID(receipt_id))


@define_task(notifications.APPLY_NOTIFICATION_TASK, retry_on=(StoreUnavailableError,))
def apply_notification(row_id: str) -> None:
    notifications.apply_pending_notification(UUID(row_id))


@define_task(subscriptions.ACKNOWLEDGE_TASK, retry_on=(StoreUnavailableError,))
def acknowledge_purchase(subscription_id: str) -> None:
    subscriptions.acknowledge_subscription(UUID(subscription_id))


@define_task("billing.enqueue_pending_work", interval=timedelta(minutes=2))
def enqueue_pending_work() -> None:
    """Resume the work that a broker outage dropped or whose retries ran out."""
    receipts.enqueue_pending_receipts()
    notifications.enqueue_pending_notifications()
    subscriptions.enqueue_pending_acknowledgements()


@define_task("billing.delete_finished_work", interval=timedelta(hours=1))
def delete_finished_work() -> None:
    before = get_utc_now() - RETENTION_PERIOD
    receipts.delete_finished_receipts(before)
    notifications.delete_finished_notifications(before)
