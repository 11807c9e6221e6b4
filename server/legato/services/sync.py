"""Pages through everything that changed in a user's data after a revision."""

from collections.abc import Sequence
from itertools import accumulate
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    Select,
    bindparam,
    func,
    literal,
    select,
    union_all,
)

from legato.core.http import BYTES_PER_MB
from legato.models.car import Car
from legato.models.drive import Drive
from legato.models.enums import EntityType
from legato.models.road import Road, RoadRun
from legato.models.sync import Synced, Tombstone
from legato.schemas import road as road_schemas
from legato.schemas.sync import SyncPage
from legato.services.representations import build_response, serialize_car, serialize_drive
from legato.services.social.statements import AnyRow, execute_statement

MAX_PAGE_CHANGE_COUNT = 250
MAX_PAGE_BYTES = 4 * BYTES_PER_MB


class Change(NamedTuple):
    model_name: str
    revision: int
    size_bytes: int
    # Of all changes after the cursor, also those beyond the page.
    total_count: int


def select_changes_of(model: type[Synced], size_bytes: ColumnElement[int]) -> Select[str, int, int]:
    return select(
        literal(model.__name__), model.revision.label("revision"), size_bytes.label("size_bytes")
    ).where(model.owner_id == bindparam("owner_id"), model.revision > bindparam("cursor"))


ALL_CHANGES = union_all(
    select_changes_of(Drive, Drive.size_bytes.expression),
    select_changes_of(Road, func.octet_length(Road.polyline)),
    *(select_changes_of(model, literal(0)) for model in (Car, RoadRun, Tombstone)),
).subquery()
SELECT_CHANGES = (
    select(ALL_CHANGES, func.count().over())
    .order_by(ALL_CHANGES.c.revision)
    .limit(MAX_PAGE_CHANGE_COUNT)
)
SELECT_REVISION_RANGE: dict[type[Synced], Executable] = {
    model: select(model)
    .where(model.owner_id == bindparam("owner_id"))
    .where(model.revision.between(bindparam("first"), bindparam("last")))
    .order_by(model.revision)
    for model in (Car, Drive, Road, RoadRun, Tombstone)
}


def get_sync_page(owner_id: UUID, cursor: int) -> SyncPage:
    rows = execute_statement(SELECT_CHANGES, owner_id=owner_id, cursor=cursor)
    changes = limit_page_bytes([Change(*row) for row in rows])
    remaining_count = changes[0].total_count - len(changes) if changes else 0

    tombstones = load_changed_rows(Tombstone, owner_id, changes)
    return SyncPage(
        cars=[serialize_car(car) for car in load_changed_rows(Car, owner_id, changes)],
        drives=[serialize_drive(drive) for drive in load_changed_rows(Drive, owner_id, changes)],
        roads=[
            build_response(road_schemas.Road, road)
            for road in load_changed_rows(Road, owner_id, changes)
        ],
        road_runs=[
            build_response(road_schemas.RoadRun, run)
            for run in load_changed_rows(RoadRun, owner_id, changes)
        ],
        deleted_car_ids=get_deleted_ids(tombstones, EntityType.CAR),
        deleted_drive_ids=get_deleted_ids(tombstones, EntityType.DRIVE),
        deleted_road_ids=get_deleted_ids(tombstones, EntityType.ROAD),
        cursor=str(changes[-1].revision if changes else cursor),
        has_more=remaining_count > 0,
        remaining_count=remaining_count,
    )


def limit_page_bytes(changes: list[Change]) -> list[Change]:
    """Keep at least one change, so that the cursor always advances."""
    running_sizes = accumulate(change.size_bytes for change in changes)
    fitting_count = sum(size_bytes <= MAX_PAGE_BYTES for size_bytes in running_sizes)
    return changes[: max(1, fitting_count)]


def load_changed_rows(
    model: type[Synced], owner_id: UUID, changes: list[Change]
) -> Sequence[AnyRow]:
    """A row that changed again meanwhile has a higher revision and arrives with a later page."""
    revisions = [change.revision for change in changes if change.model_name == model.__name__]
    if not revisions:
        return []
    return execute_statement(
        SELECT_REVISION_RANGE[model], owner_id=owner_id, first=revisions[0], last=revisions[-1]
    ).all()


def get_deleted_ids(tombstones: Sequence[AnyRow], entity_type: EntityType) -> list[UUID]:
    return [tombstone.entity_id for tombstone in tombstones if tombstone.entity_type is entity_type]
