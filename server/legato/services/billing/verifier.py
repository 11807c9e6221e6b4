"""The interface between subscription handling and an app store."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from legato.models.billing import PurchaseState, RefusalReason

MONTHLY_PRODUCT_ID = "legato.pro.monthly"
ANNUAL_PRODUCT_ID = "legato.pro.annual"
PRODUCT_IDS = frozenset({MONTHLY_PRODUCT_ID, ANNUAL_PRODUCT_ID})


@dataclass(frozen=True, kw_only=True)
class Purchase:
    """A store's authenticated statement about one subscription."""

    purchase_id: str
    """Constant across renewals: Apple's original transaction id or Google's purchase token."""
    product_id: str
    state: PurchaseState
    purchased_at: datetime
    """With `observed_at`, orders the statements about one `purchase_id`."""
    observed_at: datetime
    expires_at: datetime
    grace_expires_at: datetime | None = None
    account_id: str | None = None
    """The user id that the app gave the store; None for a purchase made outside the app."""
    replaced_purchase_id: str | None = None
    needs_acknowledgement: bool = False


@dataclass(frozen=True)
class Notification:
    """An authenticated store notification. `payload` is the input of `verify_notification`."""

    notification_id: str
    payload: str


class ReceiptRefusedError(Exception):
    """The receipt or notification is unacceptable, and a retry would not change that."""

    def __init__(self, reason: RefusalReason, message: str) -> None:
        super().__init__(message)
        self.reason = reason


class StoreUnavailableError(Exception):
    """The store gave no usable response; the call should be retried."""


class ReceiptVerifier(Protocol):
    """Every method may raise ReceiptRefusedError or StoreUnavailableError."""

    def verify_receipt(self, receipt: str) -> Purchase: ...

    def authenticate_notification(
        self, body: bytes, bearer_token: str | None
    ) -> Notification | None:
        """Return None for an authentic notification that concerns no subscription."""

    def verify_notification(self, payload: str) -> Purchase: ...

    def acknowledge_purchase(self, purchase_id: str, product_id: str) -> None: ...
