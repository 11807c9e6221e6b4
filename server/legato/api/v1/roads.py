from legato.api.current_user import get_current_user
from legato.api.routing import Router
from legato.schemas.base import IdPath
from legato.schemas.road import Road, RoadCreate, RoadRunBatch, RoadRunList, RoadUpdate
from legato.services import roads

router = Router("roads")


@router.put("/roads/<id>")
def put_road(path: IdPath, body: RoadCreate) -> Road:
    """Create a road. A repeat returns the stored one."""
    return roads.create_road(get_current_user(), path.id, body)


@router.patch("/roads/<id>")
def patch_road(path: IdPath, body: RoadUpdate) -> Road:
    return roads.update_road(get_current_user(), path.id, body)


@router.delete("/roads/<id>")
def delete_road(path: IdPath) -> None:
    roads.delete_road(get_current_user().id, path.id)


@router.put("/roads/<id>/runs")
def put_road_runs(path: IdPath, body: RoadRunBatch) -> RoadRunList:
    """Add runs. Stored runs stay unchanged, and runs of deleted drives are skipped."""
    return roads.add_runs(get_current_user(), path.id, body)
