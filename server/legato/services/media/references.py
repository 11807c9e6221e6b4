"""Attaches uploads to users, cars and drives. Callers hold the owner's row lock."""

from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, delete, exists, select

from legato.core.errors import ErrorCode, FieldError
from legato.core.extensions import db
from legato.core.transactions import run_after_commit
from legato.models.car import Car
from legato.models.drive import Drive
from legato.models.enums import MediaKind
from legato.models.media import Media
from legato.models.user import User
from legato.services.media.storage import delete_media_files
from legato.services.media.urls import parse_media_url

IS_UNREFERENCED = and_(
    ~exists().where(User.avatar_id == Media.id),
    ~exists().where(Car.photo_id == Media.id),
    ~exists().where(Drive.track_id == Media.id),
)
SELECT_OWN_MEDIA_ID = select(Media.id).filter_by(
    id=bindparam("id"), owner_id=bindparam("owner_id"), kind=bindparam("kind")
)


def resolve_media_url(owner_id: UUID, url: str | None, kind: MediaKind, field: str) -> UUID | None:
    """Return the id of the owner's upload at `url`, which came from the request's `field`."""
    if url is None:
        return None
    parameters = {"id": parse_media_url(url, kind), "owner_id": owner_id, "kind": kind}
    media_id = db.session.connection().scalar(SELECT_OWN_MEDIA_ID, parameters)
    if media_id is None:
        raise FieldError(ErrorCode.MEDIA_MISSING, field, f"The {kind} must be uploaded again.")
    return media_id


def release_media(media_id: UUID | None) -> None:
    """Delete an upload that has lost a reference, unless it has another."""
    if media_id is not None:
        delete_unreferenced_media(Media.id == media_id)


def delete_unreferenced_media(*conditions: ColumnElement[bool]) -> None:
    deleted_rows = db.session.execute(
        delete(Media).where(IS_UNREFERENCED, *conditions).returning(Media.owner_id, Media.id),
        execution_options={"synchronize_session": False},
    )
    for owner_id, media_id in deleted_rows:
        run_after_commit(partial(delete_media_files, owner_id, media_id))
