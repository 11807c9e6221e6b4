"""Saved roads and their runs. Devices do the matching; the server stores the results."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from legato.core.errors import ErrorCode, FieldError
from legato.core.extensions import db
from legato.models.drive import Drive
from legato.models.enums import EntityType
from legato.models.road import Road, RoadRun
from legato.models.sync import Tombstone
from legato.schemas import road as schemas
from legato.services.authentication import CurrentUser
from legato.services.entitlements import require_pro
from legato.services.revisions import allocate_revision, allocate_revisions
from legato.services.synced_entities import (
    apply_changes,
    find_own_entity,
    find_undeleted_entity,
    get_undeleted_entity,
    insert_entity,
    insert_tombstone,
)


def create_road(user: CurrentUser, road_id: UUID, body: schemas.RoadCreate) -> schemas.Road:
    """A repeat returns the stored road unchanged."""
    revision = allocate_revision(user.id)
    road = find_undeleted_entity(Road, user.id, road_id)
    if road is None:
        require_pro(user, "Saving a road")
        road = Road(
            id=road_id, owner_id=user.id, revision=revision, **body.model_dump(by_alias=False)
        )
        insert_entity(road)
    return schemas.Road.model_validate(road)


def update_road(user: CurrentUser, road_id: UUID, body: schemas.RoadUpdate) -> schemas.Road:
    revision = allocate_revision(user.id)
    road = get_undeleted_entity(Road, user.id, road_id)
    require_pro(user, "Renaming a road")
    changes = body.model_dump(by_alias=False, exclude_unset=True)
    apply_changes(road, {**changes, "revision": revision})
    return schemas.Road.model_validate(road)


def delete_road(owner_id: UUID, road_id: UUID) -> None:
    revision = allocate_revision(owner_id)
    road = find_own_entity(Road, owner_id, road_id)
    if road is not None:
        db.session.delete(road)
    insert_tombstone(EntityType.ROAD, owner_id, road_id, revision)


def add_runs(user: CurrentUser, road_id: UUID, body: schemas.RoadRunBatch) -> schemas.RoadRunList:
    """Store the runs that are new, and return the stored runs of the batch's drives."""
    revisions = allocate_revisions(user.id, len(body.runs))
    get_undeleted_entity(Road, user.id, road_id)
    require_pro(user, "Adding runs to a road")

    drive_ids = exclude_deleted_drives(user.id, {run.drive_id for run in body.runs})
    rows = [
        run.model_dump(by_alias=False)
        | {"road_id": road_id, "owner_id": user.id, "revision": revision}
        for run, revision in zip(body.runs, revisions, strict=True)
        if run.drive_id in drive_ids
    ]
    if rows:
        db.session.execute(insert(RoadRun).on_conflict_do_nothing(), rows)
    stored_runs = db.session.scalars(
        select(RoadRun)
        .where(RoadRun.road_id == road_id, RoadRun.drive_id.in_(drive_ids))
        .order_by(RoadRun.revision)
    )
    return schemas.RoadRunList(runs=[schemas.RoadRun.model_validate(run) for run in stored_runs])


def exclude_deleted_drives(owner_id: UUID, drive_ids: set[UUID]) -> set[UUID]:
    """Another device may have deleted a drive; an id that was never uploaded is refused."""
    stored_ids = set(
        db.session.scalars(
            select(Drive.id).where(Drive.owner_id == owner_id, Drive.id.in_(drive_ids))
        )
    )
    if absent_ids := drive_ids - stored_ids:
        deleted_ids = db.session.scalars(
            select(Tombstone.entity_id).where(
                Tombstone.owner_id == owner_id,
                Tombstone.entity_type == EntityType.DRIVE,
                Tombstone.entity_id.in_(absent_ids),
            )
        )
        if unknown_ids := absent_ids.difference(deleted_ids):
            message = f"The drive {min(unknown_ids)} has not been uploaded."
            raise FieldError(ErrorCode.DRIVE_MISSING, "runs", message)
    return stored_ids
