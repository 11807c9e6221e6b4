from flask import Response

from legato.api.current_user import get_current_user
from legato.api.files import ZIP_TYPE, send_track
from legato.api.routing import Router
from legato.schemas.base import IdPath
from legato.schemas.drive import Drive, DriveCreate, DriveUpdate
from legato.services import drives
from legato.services.media.downloads import locate_drive_track

router = Router("drives")


@router.put("/drives/<id>")
def put_drive(path: IdPath, body: DriveCreate) -> Drive:
    """Create a drive. A repeat returns the stored one."""
    return drives.create_drive(get_current_user().id, path.id, body)


@router.patch("/drives/<id>")
def patch_drive(path: IdPath, body: DriveUpdate) -> Drive:
    return drives.update_drive(get_current_user().id, path.id, body)


@router.delete("/drives/<id>")
def delete_drive(path: IdPath) -> None:
    drives.delete_drive(get_current_user().id, path.id)


@router.get("/drives/<id>/track", file_type=ZIP_TYPE)
def get_drive_track(path: IdPath) -> Response:
    """Download the track. A drive outside the free history needs Legato Pro."""
    return send_track(locate_drive_track(get_current_user(), path.id))
