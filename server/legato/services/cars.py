from uuid import UUID

from sqlalchemy import exists, select, update

from legato.core.clock import get_utc_now
from legato.core.errors import ErrorCode, FieldError
from legato.core.extensions import db
from legato.models.car import Car
from legato.models.drive import Drive
from legato.models.enums import EntityType, MediaKind
from legato.models.user import User
from legato.schemas import car as schemas
from legato.services.authentication import CurrentUser
from legato.services.entitlements import require_car_capacity
from legato.services.media.references import release_media, resolve_media_url
from legato.services.representations import serialize_car
from legato.services.revisions import allocate_revision
from legato.services.synced_entities import (
    apply_changes,
    find_own_entity,
    find_undeleted_entity,
    get_undeleted_entity,
    insert_entity,
    insert_tombstone,
)


def create_car(user: CurrentUser, car_id: UUID, body: schemas.CarCreate) -> schemas.Car:
    """A repeat returns the stored car unchanged."""
    revision = allocate_revision(user.id)
    car = find_undeleted_entity(Car, user.id, car_id)
    if car is None:
        if body.archived_at is None:
            require_car_capacity(user)
        car = Car(
            id=car_id,
            owner_id=user.id,
            revision=revision,
            photo_id=resolve_media_url(user.id, body.photo_url, MediaKind.IMAGE, "photoUrl"),
            **body.model_dump(by_alias=False, exclude={"photo_url"}),
        )
        insert_entity(car)
    return serialize_car(car)


def update_car(user: CurrentUser, car_id: UUID, body: schemas.CarUpdate) -> schemas.Car:
    revision = allocate_revision(user.id)
    car = get_undeleted_entity(Car, user.id, car_id)
    previous_photo_id = car.photo_id
    changes = body.model_dump(by_alias=False, exclude_unset=True, exclude={"photo_url"})
    if "photo_url" in body.model_fields_set:
        changes["photo_id"] = resolve_media_url(
            user.id, body.photo_url, MediaKind.IMAGE, "photoUrl"
        )
    if body.archived_at is not None:
        deactivate_car(car)
    elif "archived_at" in changes and car.archived_at is not None:
        require_car_capacity(user)

    apply_changes(car, {**changes, "revision": revision})
    if car.photo_id != previous_photo_id:
        release_media(previous_photo_id)
    return serialize_car(car)


def delete_car(owner_id: UUID, car_id: UUID) -> None:
    """A car that has drives is archived instead, so that they keep it."""
    revision = allocate_revision(owner_id)
    car = find_own_entity(Car, owner_id, car_id)
    if car is not None:
        if db.session.scalar(select(exists().where(Drive.car_id == car_id))):
            car.archived_at = car.archived_at or get_utc_now()
            car.revision = revision
            deactivate_car(car)
            return
        db.session.delete(car)
        release_media(car.photo_id)
    insert_tombstone(EntityType.CAR, owner_id, car_id, revision)


def require_own_car(owner_id: UUID, car_id: UUID | None, field: str) -> None:
    if car_id is not None and find_own_entity(Car, owner_id, car_id) is None:
        raise FieldError(ErrorCode.CAR_MISSING, field, "The car is not in the user's garage.")


def deactivate_car(car: Car) -> None:
    db.session.execute(
        update(User)
        .where(User.id == car.owner_id, User.active_car_id == car.id)
        .values(active_car_id=None)
    )
