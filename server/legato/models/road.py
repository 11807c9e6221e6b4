from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from legato.models.base import Base, CreatedAt, UuidPrimaryKey, cascade_foreign_key
from legato.models.sync import Synced


class Road(Synced, Base):
    __tablename__ = "roads"
    __table_args__ = (Index(None, "owner_id", "revision"),)

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    # Not a foreign key: a road outlives the drive that it was made from.
    source_drive_id: Mapped[UUID | None]
    polyline: Mapped[str]
    start_lat: Mapped[float]
    start_lon: Mapped[float]
    end_lat: Mapped[float]
    end_lon: Mapped[float]
    length_m: Mapped[float]
    corner_count: Mapped[int]
    elev_gain_m: Mapped[float]
    created_at: Mapped[CreatedAt]


class RoadRun(Synced, Base):
    __tablename__ = "road_runs"
    __table_args__ = (Index(None, "owner_id", "revision"),)

    road_id: Mapped[UUID] = mapped_column(cascade_foreign_key("roads.id"), primary_key=True)
    drive_id: Mapped[UUID] = mapped_column(
        cascade_foreign_key("drives.id"), primary_key=True, index=True
    )
    lap_index: Mapped[int] = mapped_column(primary_key=True)
    started_at: Mapped[datetime]
    duration_s: Mapped[int]
    flow_score: Mapped[int | None]
    is_braking_only: Mapped[bool]
    matched_at: Mapped[datetime]
