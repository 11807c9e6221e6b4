from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from legato.models.base import Base, cascade_foreign_key, enum_type
from legato.models.enums import EntityType


class Synced:
    """Columns of a row that is replicated to its owner's devices."""

    owner_id: Mapped[UUID] = mapped_column(cascade_foreign_key("users.id"))
    # The owner's `sync_revision` at the row's last change.
    revision: Mapped[int] = mapped_column(BigInteger)


class Tombstone(Synced, Base):
    """The id of a deleted entity, which can never be created again."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "owner_id", "revision"),)

    owner_id: Mapped[UUID] = mapped_column(cascade_foreign_key("users.id"), primary_key=True)
    entity_type: Mapped[EntityType] = mapped_column(enum_type(EntityType), primary_key=True)
    entity_id: Mapped[UUID] = mapped_column(primary_key=True)
