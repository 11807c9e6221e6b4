from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from legato.models.base import Base, CreatedAt, UuidPrimaryKey, cascade_foreign_key


class SignInChallenge(Base):
    """One request for an emailed code. It precedes the user, so it has no foreign key."""

    __tablename__ = "sign_in_challenges"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(index=True)
    # Null until the mail task has generated and sent the code.
    code_hash: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]


class UserSession(Base):
    """One signed-in device. Deleting the row revokes its tokens."""

    __tablename__ = "sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(cascade_foreign_key("users.id"), index=True)
    refresh_jti: Mapped[UUID]
    previous_refresh_jti: Mapped[UUID | None]
    rotated_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]


class DeletionMarker(Base):
    """Distinguishes a deleted account from one that this database never had."""

    __tablename__ = "deletion_markers"

    user_id_hash: Mapped[str] = mapped_column(primary_key=True)
    # No token of the account is valid after this time.
    expires_at: Mapped[datetime] = mapped_column(index=True)
