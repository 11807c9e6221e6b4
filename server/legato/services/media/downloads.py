"""Finds the file behind a media URL, for a caller who may have it."""

from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, select

from legato.core.errors import NotFoundError
from legato.core.extensions import db
from legato.models.drive import Drive
from legato.models.enums import MediaKind
from legato.models.media import Media
from legato.services.authentication import CurrentUser
from legato.services.entitlements import require_unlocked_drive
from legato.services.media.storage import FileVariant, get_file_path


def locate_image(media_id: UUID, variant: FileVariant) -> Path:
    """Knowing the id is the permission."""
    owner_id = db.session.scalar(
        select(Media.owner_id).where(Media.id == media_id, Media.kind == MediaKind.IMAGE)
    )
    if owner_id is None:
        raise NotFoundError("image")
    return get_file_path(owner_id, media_id, variant)


def locate_track(user: CurrentUser, media_id: UUID) -> Path:
    return locate_track_of_drive(user, Drive.track_id == media_id)


def locate_drive_track(user: CurrentUser, drive_id: UUID) -> Path:
    return locate_track_of_drive(user, Drive.id == drive_id)


def locate_track_of_drive(user: CurrentUser, condition: ColumnElement[bool]) -> Path:
    drive = db.session.execute(
        select(Drive.id, Drive.track_id).where(Drive.owner_id == user.id, condition)
    ).first()
    if drive is None or drive.track_id is None:
        raise NotFoundError("track")
    require_unlocked_drive(user, drive.id)
    return get_file_path(user.id, drive.track_id, FileVariant.TRACK)
