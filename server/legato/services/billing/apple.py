"""App Store transactions and Server Notifications V2, verified without a network call."""

from dataclasses import dataclass, replace

from pydantic import AwareDatetime, Field

from legato.models.billing import PurchaseState, RefusalReason
from legato.services.billing.apple_jws import SignedPayload, verify_jws
from legato.services.billing.store_payload import StorePayload
from legato.services.billing.verifier import Notification, Purchase, ReceiptRefusedError

PRODUCTION_ENVIRONMENT = "Production"
SANDBOX_ENVIRONMENT = "Sandbox"


class _Transaction(SignedPayload):
    original_transaction_id: str
    bundle_id: str
    environment: str
    product_id: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    is_upgraded: bool = False
    app_account_token: str | None = None

    @property
    def state(self) -> PurchaseState:
        if self.revocation_date is not None:
            return PurchaseState.REVOKED
        return PurchaseState.INACTIVE if self.is_upgraded else PurchaseState.ACTIVE


class _RenewalInfo(SignedPayload):
    grace_period_expires_date: AwareDatetime | None = None


class _NotificationData(StorePayload):
    bundle_id: str
    environment: str
    app_apple_id: int | None = None
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class _NotificationPayload(SignedPayload):
    notification_id: str = Field(alias="notificationUUID")
    data: _NotificationData | None = None


class _NotificationBody(StorePayload):
    signed_payload: str


@dataclass(frozen=True, kw_only=True)
class AppleVerifier:
    bundle_id: str
    app_apple_id: int
    root_sha256: str
    accepts_test_purchases: bool

    def verify_receipt(self, receipt: str) -> Purchase:
        transaction = verify_jws(receipt, _Transaction, self.root_sha256)
        self._require_own_app(transaction.bundle_id, transaction.environment)
        return Purchase(
            purchase_id=transaction.original_transaction_id,
            product_id=transaction.product_id,
            state=transaction.state,
            purchased_at=transaction.purchase_date,
            observed_at=transaction.signed_date,
            expires_at=transaction.expires_date,
            account_id=transaction.app_account_token,
        )

    def authenticate_notification(
        self, body: bytes, bearer_token: str | None
    ) -> Notification | None:
        signed_payload = _NotificationBody.parse_document(body).signed_payload
        payload = verify_jws(signed_payload, _NotificationPayload, self.root_sha256)
        data = payload.data
        if data is None or data.signed_transaction_info is None:
            return None
        if data.environment == SANDBOX_ENVIRONMENT and not self.accepts_test_purchases:
            return None
        self._require_own_app(data.bundle_id, data.environment)
        if data.environment == PRODUCTION_ENVIRONMENT and data.app_apple_id != self.app_apple_id:
            message = f"appAppleId is {data.app_apple_id}, expected {self.app_apple_id}"
            raise ReceiptRefusedError(RefusalReason.OTHER_APP, message)
        return Notification(payload.notification_id, data.model_dump_json(by_alias=True))

    def verify_notification(self, payload: str) -> Purchase:
        """Read the dates and ignore the notification type, so that new types need no code."""
        data = _NotificationData.parse_document(payload)
        purchase = self.verify_receipt(data.signed_transaction_info or "")
        if data.signed_renewal_info is None:
            return purchase
        renewal = verify_jws(data.signed_renewal_info, _RenewalInfo, self.root_sha256)
        return replace(purchase, grace_expires_at=renewal.grace_period_expires_date)

    def acknowledge_purchase(self, purchase_id: str, product_id: str) -> None:
        """Do nothing: the app finishes an App Store transaction on the device."""

    def _require_own_app(self, bundle_id: str, environment: str) -> None:
        if bundle_id != self.bundle_id:
            message = f"bundleId is {bundle_id!r}, expected {self.bundle_id!r}"
            raise ReceiptRefusedError(RefusalReason.OTHER_APP, message)
        is_accepted_sandbox = environment == SANDBOX_ENVIRONMENT and self.accepts_test_purchases
        if environment != PRODUCTION_ENVIRONMENT and not is_accepted_sandbox:
            message = f"environment {environment!r} is not accepted"
            raise ReceiptRefusedError(RefusalReason.TEST_PURCHASE, message)
