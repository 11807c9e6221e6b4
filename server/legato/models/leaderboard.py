from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from legato.models.base import Base, cascade_foreign_key


class LeaderboardTotal(Base):
    """A user's all-time totals. The row is either current or absent, never stale."""

    __tablename__ = "leaderboard_totals"

    user_id: Mapped[UUID] = mapped_column(cascade_foreign_key("users.id"), primary_key=True)
    drive_count: Mapped[int]
    distance_km: Mapped[int] = mapped_column(BigInteger)
    avg_score: Mapped[int | None]
