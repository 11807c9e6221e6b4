"""Converts stored rows into the schemas that their owner receives."""

from typing import TypeVar

from legato.models.base import Base
from legato.models.car import Car
from legato.models.drive import Drive
from legato.schemas import car as car_schemas
from legato.schemas import drive as drive_schemas
from legato.schemas.base import Schema
from legato.services.media.urls import get_image_url, get_thumbnail_url, get_track_url
from legato.services.social.statements import AnyRow

SchemaT = TypeVar("SchemaT", bound=Schema)


def build_response(
    schema: type[SchemaT], entity: Base | AnyRow, **derived_fields: object
) -> SchemaT:
    """Fill the schema from the entity's attributes of the same names and `derived_fields`."""
    stored_names = schema.model_fields.keys() - derived_fields.keys()
    stored_fields = {name: getattr(entity, name) for name in stored_names}
    return schema.model_validate(stored_fields | derived_fields, by_alias=False, by_name=True)


def serialize_car(car: Car | AnyRow) -> car_schemas.Car:
    return build_response(
        car_schemas.Car,
        car,
        photo_url=get_image_url(car.photo_id),
        photo_thumbnail_url=get_thumbnail_url(car.photo_id),
    )


def serialize_drive(drive: Drive | AnyRow) -> drive_schemas.Drive:
    return build_response(
        drive_schemas.Drive,
        drive,
        track_url=get_track_url(drive.track_id),
        is_hidden_by_moderator=drive.hidden_at is not None,
    )
