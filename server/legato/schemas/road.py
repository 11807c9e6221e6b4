from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from legato.core.clock import get_utc_now
from legato.schemas.base import RequestSchema, Schema, omittable
from legato.schemas.fields import (
    Count,
    EncodedPolyline,
    Latitude,
    Longitude,
    Quantity,
    Score,
    UtcDatetime,
    text_rules,
)

MAX_RUNS_PER_BATCH = 1000

RoadName = Annotated[str, *text_rules(1, 40)]


class RoadContent(Schema):
    name: RoadName
    source_drive_id: UUID | None
    polyline: EncodedPolyline
    start_lat: Latitude
    start_lon: Longitude
    end_lat: Latitude
    end_lon: Longitude
    length_m: Quantity
    corner_count: Count
    elev_gain_m: Quantity


class RoadCreate(RoadContent):
    created_at: UtcDatetime = Field(default_factory=get_utc_now)


class RoadUpdate(RequestSchema):
    name: RoadName = omittable()


class Road(RoadContent):
    id: UUID
    created_at: datetime
    revision: int


class RoadRunCreate(Schema):
    drive_id: UUID
    lap_index: Count
    started_at: UtcDatetime
    duration_s: Count
    flow_score: Score | None
    is_braking_only: bool
    matched_at: UtcDatetime


class RoadRun(RoadRunCreate):
    road_id: UUID


class RoadRunBatch(RequestSchema):
    runs: list[RoadRunCreate] = Field(max_length=MAX_RUNS_PER_BATCH, fail_fast=True)


class RoadRunList(Schema):
    runs: list[RoadRun]
