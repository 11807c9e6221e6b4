"""Applies the stores' statements to subscriptions, and subscriptions to `pro_expires_at`."""

import logging
from uuid import UUID

from sqlalchemy import bindparam, func, select, update

from legato.core.clock import get_utc_now
from legato.core.extensions import db
from legato.core.task_queue import enqueue_after_commit
from legato.models.billing import PurchaseState, RefusalReason, Store, Subscription
from legato.models.user import User
from legato.services.billing.registry import get_verifiers
from legato.services.billing.verifier import (
    ANNUAL_PRODUCT_ID,
    PRODUCT_IDS,
    Purchase,
    ReceiptRefusedError,
)
from legato.services.revisions import find_and_lock_user, lock_user

ACKNOWLEDGE_TASK = "billing.acknowledge_purchase"

logger = logging.getLogger(__name__)

DETACH_REFUNDED = (
    update(Subscription)
    .filter_by(user_id=bindparam("owner_id"), state=PurchaseState.REVOKED)
    .values(user_id=None)
)


def lock_subscriptions() -> None:
    """Serialise subscription writes until commit. Take this lock before any user's row lock.

    One statement can concern two purchases and two users. Writes are rare and make no store call
    under the lock, so a single lock is enough.
    """
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("subscriptions"))))


def claim_purchase(store: Store, purchase: Purchase, user: User) -> None:
    """Record `purchase` for the locked `user`. The record stands even when this then refuses."""
    owner_id = find_owner_id(store, purchase.purchase_id)
    names_another_account = (purchase.account_id or str(user.id)).lower() != str(user.id)
    if names_another_account or owner_id not in (None, user.id):
        raise ReceiptRefusedError(RefusalReason.OTHER_ACCOUNT, "purchase has another owner")
    require_entitlement(record_purchase(store, purchase, user))


def apply_store_update(store: Store, purchase: Purchase) -> None:
    """Record a notified `purchase`. Raises AccountDeletedError if its buyer no longer exists."""
    owner_id = find_owner_id(store, purchase.purchase_id) or parse_account_id(purchase)
    if owner_id is None and purchase.replaced_purchase_id:
        # A plan change or re-signup made in the store names no account.
        owner_id = find_owner_id(store, purchase.replaced_purchase_id)
    record_purchase(store, purchase, lock_user(owner_id) if owner_id else None)


def parse_account_id(purchase: Purchase) -> UUID | None:
    try:
        return UUID(purchase.account_id) if purchase.account_id else None
    except ValueError:
        raise ReceiptRefusedError(RefusalReason.OTHER_ACCOUNT, "account id is no UUID") from None


def find_subscription(store: Store, purchase_id: str) -> Subscription | None:
    return db.session.scalar(select(Subscription).filter_by(store=store, purchase_id=purchase_id))


def find_owner_id(store: Store, purchase_id: str) -> UUID | None:
    subscription = find_subscription(store, purchase_id)
    return subscription.user_id if subscription else None


def record_purchase(store: Store, purchase: Purchase, owner: User | None) -> Subscription:
    if purchase.product_id not in PRODUCT_IDS:
        message = f"product {purchase.product_id!r} is not a Legato Pro plan"
        raise ReceiptRefusedError(RefusalReason.OTHER_APP, message)
    subscription = upsert_subscription(store, purchase.purchase_id, purchase)
    if purchase.replaced_purchase_id:
        end_replaced_subscription(store, purchase.replaced_purchase_id, purchase)
    if owner is not None:
        subscription.user_id = owner.id
        refresh_entitlement(owner)
        if purchase.needs_acknowledgement:
            subscription.needs_acknowledgement = True
            enqueue_after_commit(ACKNOWLEDGE_TASK, str(subscription.id))
    return subscription


def upsert_subscription(store: Store, purchase_id: str, purchase: Purchase) -> Subscription:
    subscription = find_subscription(store, purchase_id)
    if subscription is None:
        subscription = Subscription(store=store, purchase_id=purchase_id)
        copy_purchase(purchase, subscription)
    elif not is_superseded(purchase, subscription):
        copy_purchase(purchase, subscription)
    # Only notifications carry the grace period, and one can arrive before or after a restored
    # receipt of the same billing period.
    if purchase.grace_expires_at and purchase.purchased_at == subscription.purchased_at:
        subscription.grace_expires_at = purchase.grace_expires_at
    db.session.add(subscription)
    db.session.flush()
    return subscription


def copy_purchase(purchase: Purchase, subscription: Subscription) -> None:
    subscription.product_id = purchase.product_id
    subscription.state = purchase.state
    subscription.purchased_at = purchase.purchased_at
    subscription.observed_at = purchase.observed_at
    subscription.expires_at = purchase.expires_at


def is_superseded(purchase: Purchase, subscription: Subscription) -> bool:
    """A receipt saved before a refund still verifies, and notifications arrive in any order."""
    stored_version = (subscription.purchased_at, subscription.observed_at)
    is_older = (purchase.purchased_at, purchase.observed_at) <= stored_version
    return is_older or subscription.state is PurchaseState.REPLACED


def end_replaced_subscription(store: Store, purchase_id: str, replacement: Purchase) -> None:
    """The row is created if it is missing, so that nobody can claim the purchase later."""
    subscription = find_subscription(store, purchase_id)
    subscription = subscription or upsert_subscription(store, purchase_id, replacement)
    owner = find_and_lock_user(subscription.user_id) if subscription.user_id else None
    db.session.execute(
        update(Subscription).filter_by(id=subscription.id).values(state=PurchaseState.REPLACED)
    )
    if owner is not None:
        refresh_entitlement(owner)


def refresh_entitlement(user: User) -> None:
    subscriptions = db.session.scalars(
        select(Subscription).filter_by(user_id=user.id, state=PurchaseState.ACTIVE)
    ).all()
    longest = max(subscriptions, key=lambda item: item.entitled_until, default=None)
    user.pro_expires_at = longest.entitled_until if longest else None
    user.pro_product_id = longest.product_id if longest else None
    if any(item.product_id == ANNUAL_PRODUCT_ID for item in subscriptions):
        user.has_used_trial = True


def require_entitlement(subscription: Subscription) -> None:
    if subscription.state is PurchaseState.REVOKED:
        raise ReceiptRefusedError(RefusalReason.REFUNDED, "purchase was revoked")
    if subscription.state is not PurchaseState.ACTIVE:
        raise ReceiptRefusedError(RefusalReason.INACTIVE, f"purchase is {subscription.state}")
    if subscription.entitled_until <= get_utc_now():
        raise ReceiptRefusedError(RefusalReason.EXPIRED, "purchase has expired")


def acknowledge_subscription(subscription_id: UUID) -> None:
    """Google refunds a purchase that is not acknowledged within three days."""
    subscription = db.session.get(Subscription, subscription_id)
    if subscription is None or not subscription.needs_acknowledgement:
        return
    verifier = get_verifiers()[subscription.store]
    try:
        verifier.acknowledge_purchase(subscription.purchase_id, subscription.product_id)
    except ReceiptRefusedError as error:
        # The next receipt or notification sets the flag again if the store still expects one.
        logger.warning("acknowledgement of subscription %s refused: %s", subscription_id, error)
    db.session.execute(
        update(Subscription).filter_by(id=subscription_id).values(needs_acknowledgement=False)
    )


def enqueue_pending_acknowledgements() -> None:
    pending_ids = select(Subscription.id).where(
        Subscription.needs_acknowledgement,
        Subscription.state == PurchaseState.ACTIVE,
        Subscription.expires_at > get_utc_now(),
    )
    for subscription_id in db.session.scalars(pending_ids):
        enqueue_after_commit(ACKNOWLEDGE_TASK, str(subscription_id))


def detach_refunded_subscriptions(user_id: UUID) -> None:
    """Let refunds outlive the account, or a new account could replay the original receipt."""
    db.session.connection().execute(DETACH_REFUNDED, {"owner_id": user_id})
