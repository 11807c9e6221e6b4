"""Files in the media directory, which holds one subdirectory per owner."""

import os
import shutil
from contextlib import suppress
from enum import StrEnum
from pathlib import Path
from typing import IO
from uuid import UUID

from legato.core.settings import get_settings


class FileVariant(StrEnum):
    """The value is the file name's suffix."""

    IMAGE = ".jpg"
    THUMBNAIL = ".thumbnail.jpg"
    TRACK = ".zip"


def get_owner_directory(owner_id: UUID) -> Path:
    return get_settings().media_directory / str(owner_id)


def get_file_path(owner_id: UUID, media_id: UUID, variant: FileVariant) -> Path:
    return get_owner_directory(owner_id) / f"{media_id}{variant}"


def write_file(path: Path, content: IO[bytes]) -> None:
    """Return only when the file is on disk, because the response acknowledges it."""
    path.parent.mkdir(parents=True, exist_ok=True)
    content.seek(0)
    with path.open("xb") as file:
        shutil.copyfileobj(content, file)
        file.flush()
        os.fsync(file.fileno())


def delete_media_files(owner_id: UUID, media_id: UUID) -> None:
    for variant in FileVariant:
        get_file_path(owner_id, media_id, variant).unlink(missing_ok=True)


def delete_owner_files(owner_id: UUID) -> None:
    """Not `shutil.rmtree`, which stops at a file that another request has just deleted."""
    directory = get_owner_directory(owner_id)
    with suppress(FileNotFoundError):
        for path in directory.iterdir():
            path.unlink(missing_ok=True)
        directory.rmdir()
