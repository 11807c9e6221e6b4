from flask import Response

from legato.api.current_user import Access, get_current_user
from legato.api.files import JPEG_TYPE, ZIP_TYPE, send_image, send_track
from legato.api.routing import Router
from legato.core.rate_limits import RateLimit
from legato.schemas.base import IdPath
from legato.schemas.media import Media, MediaUpload
from legato.services.media.downloads import locate_image, locate_track
from legato.services.media.storage import FileVariant
from legato.services.media.uploads import MAX_UPLOAD_BODY_BYTES, store_upload

router = Router("media")


@router.post(
    "/media", status=201, rate_limit=RateLimit.UPLOAD, max_body_bytes=MAX_UPLOAD_BODY_BYTES
)
def upload_media(form: MediaUpload) -> Media:
    """Upload an image or a track. It is kept for 7 days unless something refers to it."""
    return store_upload(get_current_user().id, form.kind, form.file.stream)


@router.get("/media/images/<id>", access=Access.PUBLIC, file_type=JPEG_TYPE)
def get_image(path: IdPath) -> Response:
    return send_image(locate_image(path.id, FileVariant.IMAGE))


@router.get("/media/images/<id>/thumbnail", access=Access.PUBLIC, file_type=JPEG_TYPE)
def get_thumbnail(path: IdPath) -> Response:
    return send_image(locate_image(path.id, FileVariant.THUMBNAIL))


@router.get("/media/tracks/<id>", file_type=ZIP_TYPE)
def get_track(path: IdPath) -> Response:
    """Download the track at a drive's `trackUrl`."""
    return send_track(locate_track(get_current_user(), path.id))
