from uuid import UUID

from pydantic import Field

from legato.schemas.base import QuerySchema, Schema
from legato.schemas.car import Car
from legato.schemas.drive import Drive
from legato.schemas.road import Road, RoadRun


class SyncQuery(QuerySchema):
    cursor: str = Field(default="0", pattern=r"^[0-9]{1,16}$")


class SyncPage(Schema):
    """Changes after the cursor. Deleting a drive or a road also deletes its runs."""

    cars: list[Car]
    drives: list[Drive]
    roads: list[Road]
    road_runs: list[RoadRun]
    deleted_car_ids: list[UUID]
    deleted_drive_ids: list[UUID]
    deleted_road_ids: list[UUID]
    cursor: str
    has_more: bool
    remaining_count: int = Field(description="Changes after this page")
