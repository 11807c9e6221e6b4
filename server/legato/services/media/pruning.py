"""Removes uploads that nothing refers to, and files that a crash left without a row."""

from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import select

from legato.core.clock import get_utc_now
from legato.core.errors import AccountDeletedError
from legato.core.extensions import db
from legato.core.settings import get_settings
from legato.core.transactions import commit_transaction
from legato.models.media import Media
from legato.services.media.references import IS_UNREFERENCED, delete_unreferenced_media
from legato.services.revisions import lock_user

# An offline device may upload a photo days before the car that refers to it.
RETENTION = timedelta(days=7)


def prune_unreferenced_media() -> None:
    is_expired = Media.created_at < get_utc_now() - RETENTION
    owner_ids = db.session.scalars(
        select(Media.owner_id).where(is_expired, IS_UNREFERENCED).distinct()
    ).all()
    for owner_id in owner_ids:
        with suppress(AccountDeletedError):
            lock_user(owner_id)
            delete_unreferenced_media(Media.owner_id == owner_id, is_expired)
        commit_transaction()


def prune_orphaned_files() -> None:
    for directory in get_settings().media_directory.glob("*/"):
        if owner_id := parse_uuid(directory.name):
            prune_owner_directory(directory, owner_id)
            commit_transaction()


def prune_owner_directory(directory: Path, owner_id: UUID) -> None:
    cutoff_s = (get_utc_now() - RETENTION).timestamp()
    stored_ids = set(db.session.scalars(select(Media.id).where(Media.owner_id == owner_id)))
    for path in directory.glob("*"):
        media_id = parse_uuid(path.name.partition(".")[0])
        with suppress(FileNotFoundError):
            if media_id and media_id not in stored_ids and path.stat().st_mtime < cutoff_s:
                path.unlink()


def parse_uuid(name: str) -> UUID | None:
    try:
        return UUID(name)
    except ValueError:
        return None
