"""Google Play purchase tokens and real-time developer notifications."""

from dataclasses import dataclass
from datetime import UTC, datetime

from pydantic import AwareDatetime, Base64Bytes, Field

from legato.models.billing import PurchaseState, RefusalReason
from legato.services.billing.google_client import GooglePlayClient
from legato.services.billing.google_push import PushAuthenticator
from legato.services.billing.store_payload import StorePayload
from legato.services.billing.verifier import (
    Notification,
    Purchase,
    ReceiptRefusedError,
    StoreUnavailableError,
)

# A cancelled subscription does not renew, but its current period is paid for.
ENTITLED_STATES = frozenset(
    {
        "SUBSCRIPTION_STATE_ACTIVE",
        "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
        "SUBSCRIPTION_STATE_CANCELED",
    }
)
ACKNOWLEDGEMENT_PENDING = "ACKNOWLEDGEMENT_STATE_PENDING"
SUBSCRIPTION_PRODUCT_TYPE = 1
_UNPAID_TIME = datetime.fromtimestamp(0, UTC)


class _LineItem(StorePayload):
    product_id: str
    expiry_time: AwareDatetime = _UNPAID_TIME


class _AccountIdentifiers(StorePayload):
    obfuscated_external_account_id: str | None = None


class _Subscription(StorePayload):
    subscription_state: str
    line_items: list[_LineItem] = Field(min_length=1)
    start_time: AwareDatetime = _UNPAID_TIME
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    external_account_identifiers: _AccountIdentifiers = _AccountIdentifiers()
    test_purchase: dict[str, object] | None = None


class _PurchaseReference(StorePayload):
    purchase_token: str
    product_type: int = SUBSCRIPTION_PRODUCT_TYPE


class _DeveloperNotification(StorePayload):
    package_name: str
    subscription_notification: _PurchaseReference | None = None
    voided_purchase_notification: _PurchaseReference | None = None


class _PushMessage(StorePayload):
    message_id: str
    data: Base64Bytes


class _PushBody(StorePayload):
    message: _PushMessage


@dataclass(frozen=True, kw_only=True)
class GoogleVerifier:
    client: GooglePlayClient
    push_authenticator: PushAuthenticator
    accepts_test_purchases: bool

    def verify_receipt(self, receipt: str) -> Purchase:
        observed_at = datetime.now(UTC)
        subscription = self._fetch_subscription(receipt)
        if subscription.test_purchase is not None and not self.accepts_test_purchases:
            raise ReceiptRefusedError(RefusalReason.TEST_PURCHASE, "testPurchase is set")
        line_item = max(subscription.line_items, key=lambda item: item.expiry_time)
        is_entitled = subscription.subscription_state in ENTITLED_STATES
        is_unacknowledged = subscription.acknowledgement_state == ACKNOWLEDGEMENT_PENDING
        return Purchase(
            purchase_id=receipt,
            product_id=line_item.product_id,
            state=PurchaseState.ACTIVE if is_entitled else PurchaseState.INACTIVE,
            purchased_at=subscription.start_time,
            observed_at=observed_at,
            expires_at=line_item.expiry_time,
            account_id=subscription.external_account_identifiers.obfuscated_external_account_id,
            # A plan change that is still unpaid must not end the plan that it would replace.
            replaced_purchase_id=subscription.linked_purchase_token if is_entitled else None,
            needs_acknowledgement=is_entitled and is_unacknowledged,
        )

    def authenticate_notification(
        self, body: bytes, bearer_token: str | None
    ) -> Notification | None:
        self.push_authenticator.verify_token(bearer_token or "")
        message = _PushBody.parse_document(body).message
        content = _DeveloperNotification.parse_document(message.data)
        if content.package_name != self.client.package_name:
            reason = f"packageName is {content.package_name!r}, not {self.client.package_name!r}"
            raise ReceiptRefusedError(RefusalReason.OTHER_APP, reason)
        reference = content.subscription_notification or content.voided_purchase_notification
        if reference is None or reference.product_type != SUBSCRIPTION_PRODUCT_TYPE:
            return None
        return Notification(message.message_id, reference.purchase_token)

    def verify_notification(self, payload: str) -> Purchase:
        """Read the purchase again, because a notification only says that it changed."""
        return self.verify_receipt(payload)

    def acknowledge_purchase(self, purchase_id: str, product_id: str) -> None:
        self.client.acknowledge_subscription(purchase_id, product_id)

    def _fetch_subscription(self, purchase_token: str) -> _Subscription:
        document = self.client.fetch_subscription(purchase_token)
        try:
            return _Subscription.parse_document(document)
        except ReceiptRefusedError as error:
            # An unreadable response says nothing about the purchase.
            raise StoreUnavailableError(str(error)) from None
