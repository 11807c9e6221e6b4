from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from legato.models.base import Base, CreatedAt, UuidPrimaryKey, enum_type
from legato.models.enums import Drivetrain
from legato.models.sync import Synced


class Car(Synced, Base):
    __tablename__ = "cars"
    __table_args__ = (Index(None, "owner_id", "revision"),)

    id: Mapped[UuidPrimaryKey]
    make: Mapped[str]
    model: Mapped[str]
    year: Mapped[int]
    power_kw: Mapped[float | None]
    drivetrain: Mapped[Drivetrain | None] = mapped_column(enum_type(Drivetrain))
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    archived_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
