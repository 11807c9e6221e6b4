"""Store subscriptions, and the receipts and notifications that update them."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from legato.models.base import Base, CreatedAt, UuidPrimaryKey, cascade_foreign_key, enum_type


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class PurchaseState(StrEnum):
    ACTIVE = "active"
    INACTIVE = "inactive"
    REVOKED = "revoked"
    REPLACED = "replaced"


class ReceiptStatus(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    REFUSED = "refused"


class RefusalReason(StrEnum):
    INVALID = "invalid"
    EXPIRED = "expired"
    REFUNDED = "refunded"
    INACTIVE = "inactive"
    OTHER_APP = "otherApp"
    OTHER_ACCOUNT = "otherAccount"
    TEST_PURCHASE = "testPurchase"


class Subscription(Base):
    """The newest known state of one store purchase."""

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "purchase_id"),)

    id: Mapped[UuidPrimaryKey]
    # Null until an account claims the purchase: a refund can be notified before any receipt.
    user_id: Mapped[UUID | None] = mapped_column(cascade_foreign_key("users.id"), index=True)
    store: Mapped[Store] = mapped_column(enum_type(Store))
    purchase_id: Mapped[str]
    product_id: Mapped[str]
    state: Mapped[PurchaseState] = mapped_column(enum_type(PurchaseState))
    purchased_at: Mapped[datetime]
    observed_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    grace_expires_at: Mapped[datetime | None]
    needs_acknowledgement: Mapped[bool] = mapped_column(default=False)

    @property
    def entitled_until(self) -> datetime:
        return max(self.expires_at, self.grace_expires_at or self.expires_at)


class Receipt(Base):
    """A receipt that the app submitted. `payload` is erased once it has been verified."""

    __tablename__ = "receipts"
    __table_args__ = (
        Index("ix_receipts_pending", "created_at", postgresql_where=text("payload IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(cascade_foreign_key("users.id"), index=True)
    store: Mapped[Store] = mapped_column(enum_type(Store))
    payload: Mapped[str | None]
    status: Mapped[ReceiptStatus] = mapped_column(
        enum_type(ReceiptStatus), default=ReceiptStatus.PENDING
    )
    refusal_reason: Mapped[RefusalReason | None] = mapped_column(enum_type(RefusalReason))
    created_at: Mapped[CreatedAt]


class StoreNotification(Base):
    """An authenticated notification. The row outlives `payload`, to detect a redelivery."""

    __tablename__ = "store_notifications"
    __table_args__ = (UniqueConstraint("store", "notification_id"),)

    id: Mapped[UuidPrimaryKey]
    store: Mapped[Store] = mapped_column(enum_type(Store))
    notification_id: Mapped[str]
    payload: Mapped[str | None]
    created_at: Mapped[CreatedAt]
