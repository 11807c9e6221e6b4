import os
from functools import partial
from threading import Lock
from typing import IO
from uuid import UUID, uuid4

from legato.core.concurrency import run_blocking
from legato.core.errors import ErrorCode, FieldError
from legato.core.extensions import db
from legato.core.http import BYTES_PER_MB
from legato.models.enums import MediaKind
from legato.models.media import Media
from legato.schemas import media as schemas
from legato.services.media.images import reencode_image
from legato.services.media.storage import FileVariant, get_file_path, write_file
from legato.services.media.track_file import check_track_archive
from legato.services.media.urls import get_media_url, get_thumbnail_url
from legato.services.revisions import lock_user

MAX_FILE_MB = {MediaKind.IMAGE: 15, MediaKind.TRACK: 25}
MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_UPLOAD_BODY_BYTES = max(MAX_FILE_MB.values()) * BYTES_PER_MB + MULTIPART_OVERHEAD_BYTES

# The largest image takes about 300 MB to decode, so a process decodes one at a time.
image_decoding_lock = Lock()


def store_upload(owner_id: UUID, kind: MediaKind, file: IO[bytes]) -> schemas.Media:
    check_file_size(kind, file)
    contents = prepare_contents(kind, file)

    # Account deletion takes the same lock, so it either precedes the files or removes them.
    lock_user(owner_id)
    media = Media(id=uuid4(), owner_id=owner_id, kind=kind)
    db.session.add(media)
    for variant, content in contents.items():
        run_blocking(partial(write_file, get_file_path(owner_id, media.id, variant), content))
    return schemas.Media(
        url=get_media_url(media.id, kind),
        thumbnail_url=get_thumbnail_url(media.id) if kind is MediaKind.IMAGE else None,
    )


def check_file_size(kind: MediaKind, file: IO[bytes]) -> None:
    size_bytes = file.seek(0, os.SEEK_END)
    file.seek(0)
    if size_bytes > MAX_FILE_MB[kind] * BYTES_PER_MB:
        message = f"The {kind} exceeds the limit of {MAX_FILE_MB[kind]} MB."
        raise FieldError(ErrorCode.PAYLOAD_TOO_LARGE, "file", message, status=413)


def prepare_contents(kind: MediaKind, file: IO[bytes]) -> dict[FileVariant, IO[bytes]]:
    if kind is MediaKind.TRACK:
        run_blocking(partial(check_track_archive, file))
        return {FileVariant.TRACK: file}
    with image_decoding_lock:
        encoded = run_blocking(partial(reencode_image, file))
    return {FileVariant.IMAGE: encoded.image, FileVariant.THUMBNAIL: encoded.thumbnail}
