"""A drive as its owner sends and receives it. Other users get the post schemas."""

from datetime import datetime, timedelta
from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    AfterValidator,
    Field,
    GetPydanticSchema,
    TypeAdapter,
    ValidationInfo,
    field_validator,
)

from legato.core.clock import get_utc_now
from legato.models.enums import Audience, DriveSource, UnscoredReason
from legato.schemas.base import RequestSchema, Schema, omittable
from legato.schemas.fields import (
    Count,
    EncodedPolyline,
    Latitude,
    Longitude,
    MediaUrl,
    Quantity,
    Revision,
    Score,
    SignedQuantity,
    TimeZoneName,
    UtcDatetime,
    text_rules,
)

MAX_CLOCK_SKEW = timedelta(hours=24)
MAX_THUMBNAIL_LENGTH = 4000


def limit_thumbnail_length(route: list[str]) -> list[str]:
    """Thumbnails are sent in other users' feeds, 20 to a page."""
    if sum(len(segment) + 1 for segment in route) > MAX_THUMBNAIL_LENGTH:
        raise ValueError(f"a thumbnail route is limited to {MAX_THUMBNAIL_LENGTH} characters")
    return route


Title = Annotated[
    Annotated[str, *text_rules(0, 80)] | None, AfterValidator(lambda title: title or None)
]
Route = Annotated[list[EncodedPolyline], Field(fail_fast=True)]
ThumbnailRoute = Annotated[Route, AfterValidator(limit_thumbnail_length)]


class Moment(Schema):
    id: UUID
    kind: Literal["hardBrake", "topSpeed", "peakCorner", "penalty"]
    category: Literal["braking", "throttle", "cornering"] | None
    t: Annotated[int, Field(ge=0, le=2**53 - 1, description="Epoch milliseconds")]
    lat: Latitude
    lon: Longitude
    distance_m: Quantity
    value_g: SignedQuantity
    speed_kmh: Quantity
    speed_before_kmh: Quantity
    speed_after_kmh: Quantity
    points_lost: Quantity


# Moments are stored in their wire format, so a response documents them and passes them through.
StoredMoments = Annotated[
    object,
    GetPydanticSchema(
        get_pydantic_json_schema=lambda _, handler: handler(TypeAdapter(list[Moment]).core_schema)
    ),
]


class DriveContent(Schema):
    """The fields that the device computes and the server stores unchanged."""

    source: DriveSource
    analysis_version: Count
    distance_m: Quantity
    moving_time_s: Count
    avg_speed_kmh: Quantity
    top_speed_kmh: Quantity
    elev_gain_m: Quantity
    corner_count: Count
    twist_index: Annotated[float, Field(ge=0, le=999)]
    flow_score: Score | None
    brake_score: Score | None
    throttle_score: Score | None
    corner_score: Score | None
    brake_points_lost: Quantity | None
    throttle_points_lost: Quantity | None
    corner_points_lost: Quantity | None
    motion_coverage: Annotated[float, Field(ge=0, le=1)]
    unscored_reason: UnscoredReason | None


class DriveCreate(DriveContent):
    car_id: UUID | None
    title: Title
    audience: Audience
    show_route_ends: bool
    track_url: MediaUrl | None
    time_zone: TimeZoneName
    import_hash: Annotated[str, *text_rules(1, 128)] | None
    started_at: UtcDatetime
    ended_at: UtcDatetime
    polyline: Route
    shared_polyline: Route
    thumbnail_polyline: ThumbnailRoute
    shared_thumbnail_polyline: ThumbnailRoute
    moments: Annotated[list[Moment], Field(fail_fast=True)]

    @field_validator("started_at")
    @classmethod
    def reject_future_start(cls, started_at: datetime) -> datetime:
        """A drive dated in the future would stay at the top of every follower's feed."""
        if started_at > get_utc_now() + MAX_CLOCK_SKEW:
            raise ValueError("startedAt is more than 24 hours ahead of the server's clock")
        return started_at

    @field_validator("ended_at")
    @classmethod
    def reject_end_before_start(cls, ended_at: datetime, info: ValidationInfo) -> datetime:
        if ended_at < info.data.get("started_at", ended_at):
            raise ValueError("endedAt is before startedAt")
        return ended_at


class DriveUpdate(RequestSchema):
    """If the drive has changed since `baseRevision`, the more private settings win."""

    base_revision: Revision
    car_id: UUID | None = None
    title: Title = None
    audience: Audience = omittable()
    show_route_ends: bool = omittable()


# Stored routes, times and zone names are not held to the input rules again: the check is slow,
# and a zone that the time zone database later drops must not make the drive unreadable.
class Drive(DriveContent):
    id: UUID
    car_id: UUID | None
    title: str | None
    audience: Audience
    show_route_ends: bool
    track_url: str | None
    time_zone: str
    import_hash: str | None
    started_at: datetime
    ended_at: datetime
    polyline: list[str]
    shared_polyline: list[str]
    thumbnail_polyline: list[str]
    shared_thumbnail_polyline: list[str]
    moments: StoredMoments
    is_hidden_by_moderator: bool
    created_at: datetime
    revision: int
