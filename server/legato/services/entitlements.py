"""What each tier may do. Every gate on the server asks this module."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from legato.core.clock import get_utc_now
from legato.core.errors import ApiError, ErrorCode
from legato.core.extensions import db
from legato.models.car import Car
from legato.models.drive import Drive
from legato.models.enums import Tier
from legato.services.authentication import CurrentUser

FREE_CAR_COUNT = 1
FREE_DRIVE_COUNT = 15


def get_tier(pro_expires_at: datetime | None) -> Tier:
    is_active = pro_expires_at is not None and pro_expires_at > get_utc_now()
    return Tier.PRO if is_active else Tier.FREE


def require_pro(user: CurrentUser, feature_name: str) -> None:
    if get_tier(user.pro_expires_at) is not Tier.PRO:
        raise ApiError(ErrorCode.PRO_REQUIRED, 403, f"{feature_name} requires Legato Pro.")


def require_car_capacity(user: CurrentUser) -> None:
    """The caller holds the user's row lock, so that concurrent requests count in turn."""
    if get_tier(user.pro_expires_at) is Tier.PRO:
        return
    car_count = db.session.execute(
        select(func.count()).where(Car.owner_id == user.id, Car.archived_at.is_(None))
    ).scalar_one()
    if car_count >= FREE_CAR_COUNT:
        message = f"A free account is limited to {FREE_CAR_COUNT} car."
        raise ApiError(ErrorCode.CAR_LIMIT_REACHED, 403, message)


def require_unlocked_drive(user: CurrentUser, drive_id: UUID) -> None:
    if get_tier(user.pro_expires_at) is Tier.PRO:
        return
    unlocked_ids = db.session.scalars(
        select(Drive.id)
        .where(Drive.owner_id == user.id)
        .order_by(Drive.started_at.desc(), Drive.id.desc())
        .limit(FREE_DRIVE_COUNT)
    ).all()
    if drive_id not in unlocked_ids:
        require_pro(user, f"A drive older than the newest {FREE_DRIVE_COUNT}")
