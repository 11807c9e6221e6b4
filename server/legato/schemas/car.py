from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from legato.core.clock import get_utc_now
from legato.models.enums import Drivetrain
from legato.schemas.base import RequestSchema, Schema, omittable
from legato.schemas.fields import MediaUrl, UtcDatetime, text_rules

CarName = Annotated[str, *text_rules(1, 40)]
ModelYear = Annotated[int, Field(ge=1886, le=2200)]
PowerKw = Annotated[float, Field(gt=0, le=5000)]


class CarCreate(RequestSchema):
    make: CarName
    model: CarName
    year: ModelYear
    power_kw: PowerKw | None = None
    drivetrain: Drivetrain | None = None
    photo_url: MediaUrl | None = None
    archived_at: UtcDatetime | None = None
    created_at: UtcDatetime = Field(default_factory=get_utc_now)


class CarUpdate(RequestSchema):
    """The last write of each field wins."""

    make: CarName = omittable()
    model: CarName = omittable()
    year: ModelYear = omittable()
    power_kw: PowerKw | None = None
    drivetrain: Drivetrain | None = None
    photo_url: MediaUrl | None = None
    archived_at: UtcDatetime | None = None


class Car(Schema):
    id: UUID
    make: str
    model: str
    year: int
    power_kw: float | None
    drivetrain: Drivetrain | None
    photo_url: str | None
    photo_thumbnail_url: str | None
    archived_at: datetime | None
    created_at: datetime
    revision: int
