from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Index, Text, false, text
from sqlalchemy.orm import Mapped, mapped_column

from legato.models.base import Base, CreatedAt, UuidPrimaryKey, enum_type
from legato.models.enums import Audience


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(
            "ix_users_unlisted",
            "id",
            postgresql_where=text("suspended_at IS NOT NULL OR nickname IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    nickname: Mapped[str | None]
    # The "C" collation lets the unique index serve prefix searches too.
    nickname_key: Mapped[str | None] = mapped_column(
        Text(collation="C"), Computed('lower(nickname COLLATE "C")', persisted=True), unique=True
    )
    avatar_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL", use_alter=True), index=True
    )
    active_car_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("cars.id", ondelete="SET NULL", use_alter=True), index=True
    )
    is_public: Mapped[bool] = mapped_column(default=False, server_default=false())
    default_audience: Mapped[Audience] = mapped_column(
        enum_type(Audience), default=Audience.FOLLOWERS, server_default=Audience.FOLLOWERS.value
    )
    onboarding_completed: Mapped[bool] = mapped_column(default=False, server_default=false())

    # The tier is derived from this column, so that expiry needs no task.
    pro_expires_at: Mapped[datetime | None]
    pro_product_id: Mapped[str | None]
    has_used_trial: Mapped[bool] = mapped_column(default=False, server_default=false())

    suspended_at: Mapped[datetime | None]
    suspension_reason: Mapped[str | None]

    activity_read_at: Mapped[datetime | None]
    sync_revision: Mapped[int] = mapped_column(BigInteger, default=0, server_default="0")
    created_at: Mapped[CreatedAt]
