from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from legato.models.base import Base, CreatedAt, UuidPrimaryKey, cascade_foreign_key, enum_type
from legato.models.enums import MediaKind


class Media(Base):
    """An immutable uploaded file. Its random id is the secret part of an image's URL."""

    __tablename__ = "media"

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(cascade_foreign_key("users.id"), index=True)
    kind: Mapped[MediaKind] = mapped_column(enum_type(MediaKind))
    created_at: Mapped[CreatedAt]
