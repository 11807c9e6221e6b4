from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Index, Text, false, text, true
from sqlalchemy.dialects.postgresql import ARRAY, JSON
from sqlalchemy.orm import Mapped, mapped_column

from legato.models.base import Base, CreatedAt, UuidPrimaryKey, enum_type
from legato.models.enums import Audience, DriveSource, UnscoredReason
from legato.models.sync import Synced

IS_SHARED = text("audience <> 'private' AND hidden_at IS NULL")


class Drive(Synced, Base):
    """A drive as its device analysed it. Deletion removes the row and leaves a `Tombstone`."""

    __tablename__ = "drives"
    __table_args__ = (
        Index(None, "owner_id", "revision"),
        Index(None, "owner_id", "started_at", "id"),
        Index(
            "ix_drives_shared_by_owner",
            "owner_id",
            "started_at",
            "id",
            postgresql_include=[
                "audience",
                "car_id",
                "distance_m",
                "flow_score",
                "source",
                "is_leaderboard_eligible",
            ],
            postgresql_where=IS_SHARED,
        ),
        Index(
            "ix_drives_shared_by_time",
            "started_at",
            "id",
            postgresql_include=["owner_id"],
            postgresql_where=IS_SHARED,
        ),
        Index(
            "ix_drives_unchecked",
            "created_at",
            postgresql_where=text("track_id IS NOT NULL AND track_checked_at IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    car_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("cars.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str | None]
    audience: Mapped[Audience] = mapped_column(enum_type(Audience))
    show_route_ends: Mapped[bool] = mapped_column(default=False, server_default=false())
    time_zone: Mapped[str]
    source: Mapped[DriveSource] = mapped_column(enum_type(DriveSource))
    import_hash: Mapped[str | None]

    analysis_version: Mapped[int]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime]
    distance_m: Mapped[float]
    moving_time_s: Mapped[int]
    avg_speed_kmh: Mapped[float]
    top_speed_kmh: Mapped[float]
    elev_gain_m: Mapped[float]
    corner_count: Mapped[int]
    twist_index: Mapped[float]
    flow_score: Mapped[int | None]
    brake_score: Mapped[int | None]
    throttle_score: Mapped[int | None]
    corner_score: Mapped[int | None]
    brake_points_lost: Mapped[float | None]
    throttle_points_lost: Mapped[float | None]
    corner_points_lost: Mapped[float | None]
    motion_coverage: Mapped[float]
    unscored_reason: Mapped[UnscoredReason | None] = mapped_column(enum_type(UnscoredReason))

    like_count: Mapped[int] = mapped_column(default=0, server_default="0")
    comment_count: Mapped[int] = mapped_column(default=0, server_default="0")
    # Set by a moderator.
    hidden_at: Mapped[datetime | None]

    track_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    track_checked_at: Mapped[datetime | None]
    # False when there is no track or it contradicts `distance_m`.
    is_leaderboard_eligible: Mapped[bool] = mapped_column(default=True, server_default=true())
    # Size of the drive as JSON, by which sync bounds a page without reading the large columns.
    size_bytes: Mapped[int] = mapped_column(default=0, server_default="0")
    created_at: Mapped[CreatedAt]

    thumbnail_polyline: Mapped[list[str]] = mapped_column(ARRAY(Text))
    shared_thumbnail_polyline: Mapped[list[str]] = mapped_column(ARRAY(Text))
    polyline: Mapped[list[str]] = mapped_column(ARRAY(Text))
    shared_polyline: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Moments never change and are only read with their drive, so they need no table.
    # JSON rather than JSONB, whose every read formats each number again.
    moments: Mapped[list[dict[str, JsonValue]]] = mapped_column(
        JSON, default=list, server_default="[]"
    )
