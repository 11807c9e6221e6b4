"""Rules common to cars, drives and roads, whose ids the device creates.

Callers hold the owner's row lock.
"""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from legato.core.errors import ApiError, ErrorCode, NotFoundError
from legato.core.extensions import db
from legato.models.car import Car
from legato.models.drive import Drive
from legato.models.enums import EntityType
from legato.models.road import Road
from legato.models.sync import Tombstone

ENTITY_TYPES = {Car: EntityType.CAR, Drive: EntityType.DRIVE, Road: EntityType.ROAD}

EntityT = TypeVar("EntityT", Car, Drive, Road)


def find_own_entity(model: type[EntityT], owner_id: UUID, entity_id: UUID) -> EntityT | None:
    return db.session.scalar(select(model).where(model.id == entity_id, model.owner_id == owner_id))


def find_undeleted_entity(model: type[EntityT], owner_id: UUID, entity_id: UUID) -> EntityT | None:
    """Return None for an id that is free to create, and refuse a deleted one with 410."""
    entity = find_own_entity(model, owner_id, entity_id)
    if entity is not None:
        return entity
    entity_type = ENTITY_TYPES[model]
    if db.session.get(Tombstone, (owner_id, entity_type, entity_id)) is not None:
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
    db.session.execute(
        insert(Tombstone)
        .values(owner_id=owner_id, entity_type=entity_type, entity_id=entity_id, revision=revision)
        .on_conflict_do_nothing()
    )
