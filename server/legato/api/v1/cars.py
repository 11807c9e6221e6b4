from legato.api.current_user import get_current_user
from legato.api.routing import Router
from legato.schemas.base import IdPath
from legato.schemas.car import Car, CarCreate, CarUpdate
from legato.services import cars

router = Router("cars")


@router.put("/cars/<id>")
def put_car(path: IdPath, body: CarCreate) -> Car:
    """Create a car. A repeat returns the stored one."""
    return cars.create_car(get_current_user(), path.id, body)


@router.patch("/cars/<id>")
def patch_car(path: IdPath, body: CarUpdate) -> Car:
    return cars.update_car(get_current_user(), path.id, body)


@router.delete("/cars/<id>")
def delete_car(path: IdPath) -> None:
    """Delete a car, or archive it if it has drives."""
    cars.delete_car(get_current_user().id, path.id)
