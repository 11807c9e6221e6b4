"""The receipt verifier for development, paired with the app's fake billing service."""

from datetime import UTC, datetime, timedelta

from legato.models.billing import PurchaseState, RefusalReason, Store
from legato.services.billing.verifier import (
    ANNUAL_PRODUCT_ID,
    Notification,
    Purchase,
    ReceiptRefusedError,
    ReceiptVerifier,
)


class FakeReceiptVerifier:
    """Accepts `fake:<product id>:<unique text>` as a purchase made at the time of the call."""

    def verify_receipt(self, receipt: str) -> Purchase:
        match receipt.split(":", 2):
            case ["fake", product_id, _]:
                now = datetime.now(UTC)
                day_count = 365 if product_id == ANNUAL_PRODUCT_ID else 30
                return Purchase(
                    purchase_id=receipt,
                    product_id=product_id,
                    state=PurchaseState.ACTIVE,
                    purchased_at=now,
                    observed_at=now,
                    expires_at=now + timedelta(days=day_count),
                )
        raise ReceiptRefusedError(RefusalReason.INVALID, "expected fake:<product id>:<text>")

    def authenticate_notification(
        self, body: bytes, bearer_token: str | None
    ) -> Notification | None:
        raise ReceiptRefusedError(RefusalReason.INVALID, "the fake store sends no notifications")

    def verify_notification(self, payload: str) -> Purchase:
        return self.verify_receipt(payload)

    def acknowledge_purchase(self, purchase_id: str, product_id: str) -> None:
        """Do nothing: a fake purchase needs no acknowledgement."""


def create_fake_verifiers() -> dict[Store, ReceiptVerifier]:
    return {store: FakeReceiptVerifier() for store in Store}
