from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from legato.models.base import Base, cascade_foreign_key


class SocketConnection(Base):
    """An open socket on any instance, so that one query finds the recipients of an event."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(cascade_foreign_key("users.id"), index=True)
    session_id: Mapped[UUID] = mapped_column(cascade_foreign_key("sessions.id"), index=True)
    # The expiry of the access token that opened the socket.
    expires_at: Mapped[datetime]
    # Unchecked client input: visibility is decided when an event is emitted.
    watched_drive_id: Mapped[UUID | None] = mapped_column(index=True)
