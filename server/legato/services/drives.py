from uuid import UUID

from legato.core.extensions import db
from legato.core.task_queue import enqueue_after_commit
from legato.models.drive import Drive
from legato.models.enums import Audience, EntityType, MediaKind
from legato.schemas import drive as schemas
from legato.services.cars import require_own_car
from legato.services.media.references import release_media, resolve_media_url
from legato.services.moderation.blocked_terms import reject_blocked_terms
from legato.services.representations import serialize_drive
from legato.services.revisions import allocate_revision
from legato.services.social.leaderboard_totals import invalidate_leaderboard_total
from legato.services.synced_entities import (
    apply_changes,
    find_own_entity,
    find_undeleted_entity,
    get_undeleted_entity,
    insert_entity,
    insert_tombstone,
)
from legato.services.track_check import CHECK_TRACK_TASK


def create_drive(owner_id: UUID, drive_id: UUID, body: schemas.DriveCreate) -> schemas.Drive:
    """A repeat returns the stored drive unchanged."""
    revision = allocate_revision(owner_id)
    stored_drive = find_undeleted_entity(Drive, owner_id, drive_id)
    if stored_drive is not None:
        return serialize_drive(stored_drive)

    check_title_and_car(owner_id, body)
    track_id = resolve_media_url(owner_id, body.track_url, MediaKind.TRACK, "trackUrl")
    drive = Drive(
        id=drive_id,
        owner_id=owner_id,
        revision=revision,
        track_id=track_id,
        is_leaderboard_eligible=track_id is not None,
        size_bytes=len(body.model_dump_json()),
        moments=body.model_dump(mode="json", include={"moments"})["moments"],
        **body.model_dump(by_alias=False, exclude={"track_url", "moments"}),
    )
    insert_entity(drive)
    invalidate_leaderboard_total(owner_id)
    if track_id is not None:
        enqueue_after_commit(CHECK_TRACK_TASK, str(drive_id))
    return serialize_drive(drive)


def update_drive(owner_id: UUID, drive_id: UUID, body: schemas.DriveUpdate) -> schemas.Drive:
    revision = allocate_revision(owner_id)
    drive = get_undeleted_entity(Drive, owner_id, drive_id)
    check_title_and_car(owner_id, body)
    previous_audience = drive.audience
    apply_changes(drive, {**resolve_changes(drive, body), "revision": revision})
    if drive.audience != previous_audience:
        invalidate_leaderboard_total(owner_id)
    return serialize_drive(drive)


def delete_drive(owner_id: UUID, drive_id: UUID) -> None:
    revision = allocate_revision(owner_id)
    drive = find_own_entity(Drive, owner_id, drive_id)
    if drive is not None:
        db.session.delete(drive)
        release_media(drive.track_id)
        invalidate_leaderboard_total(owner_id)
    insert_tombstone(EntityType.DRIVE, owner_id, drive_id, revision)


def check_title_and_car(owner_id: UUID, body: schemas.DriveCreate | schemas.DriveUpdate) -> None:
    reject_blocked_terms(body.title, field="title")
    require_own_car(owner_id, body.car_id, "carId")


def resolve_changes(drive: Drive, body: schemas.DriveUpdate) -> dict[str, object]:
    """An edit made without knowledge of the drive's last change never exposes more of it."""
    changes = body.model_dump(by_alias=False, exclude_unset=True, exclude={"base_revision"})
    if body.base_revision != drive.revision:
        if "audience" in changes:
            changes["audience"] = min(body.audience, drive.audience, key=list(Audience).index)
        if "show_route_ends" in changes:
            changes["show_route_ends"] = body.show_route_ends and drive.show_route_ends
    return changes
