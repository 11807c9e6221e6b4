"""Finds the file behind a media URL, for a caller who may have it."""

from pathlib import Path
from uuid import UUID

from sqlalchemy import bindparam, select

from legato.core.errors import NotFoundError
from legato.core.extensions import db
from legato.models.drive import Drive
from legato.models.enums import MediaKind
from legato.models.media import Media
from legato.services.authentication import CurrentUser
from legato.services.entitlements import require_unlocked_drive
from legato.services.media.storage import FileVariant, get_file_path

IS_OWN_DRIVE = Drive.owner_id == bindparam("owner_id")
SELECT_TRACK_ID = select(Drive.track_id).where(IS_OWN_DRIVE, Drive.id == bindparam("drive_id"))
SELECT_DRIVE_IDS = select(Drive.id).where(IS_OWN_DRIVE, Drive.track_id == bindparam("track_id"))


def locate_image(media_id: UUID, variant: FileVariant) -> Path:
    """Knowing the id is the permission."""
    owner_id = db.session.scalar(
        select(Media.owner_id).where(Media.id == media_id, Media.kind == MediaKind.IMAGE)
    )
    if owner_id is None:
        raise NotFoundError("image")
    return get_file_path(owner_id, media_id, variant)


def locate_track(user: CurrentUser, media_id: UUID) -> Path:
    """Each drive is checked, so that attaching a locked track to a new one does not unlock it."""
    parameters = {"owner_id": user.id, "track_id": media_id}
    drive_ids = db.session.connection().scalars(SELECT_DRIVE_IDS, parameters).all()
    if not drive_ids:
        raise NotFoundError("track")
    for drive_id in drive_ids:
        require_unlocked_drive(user, drive_id)
    return get_file_path(user.id, media_id, FileVariant.TRACK)


def locate_drive_track(user: CurrentUser, drive_id: UUID) -> Path:
    parameters = {"owner_id": user.id, "drive_id": drive_id}
    track_id = db.session.connection().scalar(SELECT_TRACK_ID, parameters)
    if track_id is None:
        raise NotFoundError("track")
    return locate_track(user, track_id)
