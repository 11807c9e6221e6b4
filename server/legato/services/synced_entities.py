"""Rules common to cars, drives and roads, whose ids the device creates.

Callers hold the owner's row lock.
"""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import Executable, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from legato.core.errors import ApiError, ErrorCode, NotFoundError
from legato.core.extensions import db
from legato.models.car import Car
from legato.models.drive import Drive
from legato.models.enums import EntityType
from legato.models.road import Road
from legato.models.sync import Synced, Tombstone

ENTITY_TYPES: dict[type[Car | Drive | Road], EntityType] = {
    Car: EntityType.CAR,
    Drive: EntityType.DRIVE,
    Road: EntityType.ROAD,
}

SELECT_OWN_ENTITY: dict[type[Synced], Executable] = {
    model: select(model).where(model.id == bindparam("id"), model.owner_id == bindparam("owner_id"))
    for model in ENTITY_TYPES
}
SELECT_TOMBSTONE = select(Tombstone.revision).filter_by(
    owner_id=bindparam("owner_id"), entity_type=bindparam("type"), entity_id=bindparam("id")
)
INSERT_TOMBSTONE = insert(Tombstone).on_conflict_do_nothing()

EntityT = TypeVar("EntityT", Car, Drive, Road)


def find_own_entity(model: type[EntityT], owner_id: UUID, entity_id: UUID) -> EntityT | None:
    entity: EntityT | None = db.session.scalar(
        SELECT_OWN_ENTITY[model], {"id": entity_id, "owner_id": owner_id}
    )
    return entity


def find_undeleted_entity(model: type[EntityT], owner_id: UUID, entity_id: UUID) -> EntityT | None:
    """Return None for an id that is free to create, and refuse a deleted one with 410."""
    entity = find_own_entity(model, owner_id, entity_id)
    if entity is not None:
        return entity
    entity_type = ENTITY_TYPES[model]
    key = {"owner_id": owner_id, "type": entity_type, "id": entity_id}
    if db.session.connection().scalar(SELECT_TOMBSTONE, key) is not None:
        raise ApiError(ErrorCode.GONE, 410, f"The {entity_type} has been deleted.")
    return None


def get_undeleted_entity(model: type[EntityT], owner_id: UUID, entity_id: UUID) -> EntityT:
    entity = find_undeleted_entity(model, owner_id, entity_id)
    if entity is None:
        raise NotFoundError(ENTITY_TYPES[model])
    return entity


def insert_entity(entity: EntityT) -> None:
    """An id that belongs to another user gets the 404 of any hidden object."""
    db.session.add(entity)
    try:
        db.session.flush()
    except IntegrityError as error:
        if f"pk_{entity.__tablename__}" not in str(error.orig):
            raise
        raise NotFoundError(ENTITY_TYPES[type(entity)]) from error


def apply_changes(entity: object, changes: dict[str, object]) -> None:
    for attribute_name, value in changes.items():
        setattr(entity, attribute_name, value)


def insert_tombstone(
    entity_type: EntityType, owner_id: UUID, entity_id: UUID, revision: int
) -> None:
    key = {"owner_id": owner_id, "entity_type": entity_type, "entity_id": entity_id}
    db.session.connection().execute(INSERT_TOMBSTONE, {**key, "revision": revision})
