from pathlib import Path

from flask import Response, send_file

from legato.core.errors import NotFoundError

JPEG_TYPE = "image/jpeg"
ZIP_TYPE = "application/zip"


def send_image(path: Path) -> Response:
    # Private, so that no shared cache keeps an image after its deletion.
    return send_stored_file(path, JPEG_TYPE, "private, max-age=31536000, immutable")


def send_track(path: Path) -> Response:
    return send_stored_file(path, ZIP_TYPE, "no-store")


def send_stored_file(path: Path, mimetype: str, cache_control: str) -> Response:
    try:
        response = send_file(path, mimetype, conditional=False, etag=False)
    except FileNotFoundError as error:
        raise NotFoundError("file") from error
    response.headers["Cache-Control"] = cache_control
    return response
