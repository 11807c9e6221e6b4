"""A user's profile, counted from only the users and drives that the viewer may see."""

from uuid import UUID

from sqlalchemy import ScalarSelect, func, select, true

from legato.core.errors import NotFoundError
from legato.models.car import Car
from legato.models.drive import Drive
from legato.models.enums import Audience
from legato.models.social import Follow
from legato.models.user import User
from legato.schemas.users import Profile, ProfileCar, ProfileDetails, PublicExposure
from legato.services.media.urls import get_image_url, get_thumbnail_url
from legato.services.social.drive_totals import TOTALS_COLUMNS, build_drive_totals
from legato.services.social.statements import TARGET_USER_ID, VIEWER_ID, AnyRow, execute_statement
from legato.services.social.user_rows import RELATED_USER_COLUMNS, build_related_user
from legato.services.social.visibility import (
    Id,
    Predicate,
    is_drive_shared,
    is_drive_visible,
    is_profile_open,
    is_user_visible,
)


def count_follows(counted_user_id: Id, *conditions: Predicate) -> ScalarSelect[int]:
    return (
        select(func.count())
        .select_from(Follow)
        .where(*conditions, is_user_visible(counted_user_id))
        .scalar_subquery()
    )


IS_ACCEPTED = Follow.accepted_at.is_not(None)

SELECT_IS_PROFILE_OPEN = select(User.id).where(
    User.id == TARGET_USER_ID, is_profile_open(TARGET_USER_ID)
)

USER_TOTALS = (
    select(*TOTALS_COLUMNS).where(Drive.owner_id == TARGET_USER_ID, is_drive_visible()).subquery()
)

SELECT_PROFILE = (
    select(
        *RELATED_USER_COLUMNS,
        is_profile_open(TARGET_USER_ID).label("is_open"),
        count_follows(Follow.follower_id, Follow.followee_id == TARGET_USER_ID, IS_ACCEPTED).label(
            "follower_count"
        ),
        count_follows(Follow.followee_id, Follow.follower_id == TARGET_USER_ID, IS_ACCEPTED).label(
            "following_count"
        ),
        USER_TOTALS,
    )
    .join_from(User, USER_TOTALS, true())
    .where(User.id == TARGET_USER_ID, is_user_visible(TARGET_USER_ID))
)

CAR_TOTALS = (
    select(*TOTALS_COLUMNS)
    .where(Drive.car_id == Car.id, Drive.owner_id == TARGET_USER_ID, is_drive_visible())
    .correlate(Car)
    .lateral()
)

SELECT_CARS = (
    select(
        Car.id,
        Car.make,
        Car.model,
        Car.year,
        Car.power_kw,
        Car.drivetrain,
        Car.photo_id,
        CAR_TOTALS,
    )
    .join_from(Car, CAR_TOTALS, true())
    .where(Car.owner_id == TARGET_USER_ID, Car.archived_at.is_(None))
    .order_by(Car.created_at, Car.id)
)

SELECT_PUBLIC_EXPOSURE = select(
    func.count().filter(Drive.audience == Audience.EVERYONE).label("everyone_drive_count"),
    func.count().filter(Drive.audience == Audience.FOLLOWERS).label("followers_drive_count"),
    count_follows(Follow.follower_id, Follow.followee_id == VIEWER_ID, ~IS_ACCEPTED).label(
        "pending_request_count"
    ),
).where(Drive.owner_id == VIEWER_ID, is_drive_shared())


def require_open_profile(viewer_id: UUID, user_id: UUID) -> None:
    result = execute_statement(SELECT_IS_PROFILE_OPEN, viewer_id=viewer_id, target_user_id=user_id)
    if result.first() is None:
        raise NotFoundError("profile")


def get_profile(viewer_id: UUID, user_id: UUID) -> Profile:
    row = execute_statement(SELECT_PROFILE, viewer_id=viewer_id, target_user_id=user_id).first()
    if row is None:
        raise NotFoundError("user")
    details = None
    if row.is_open:
        car_rows = execute_statement(SELECT_CARS, viewer_id=viewer_id, target_user_id=user_id)
        details = ProfileDetails(
            follower_count=row.follower_count,
            following_count=row.following_count,
            totals=build_drive_totals(row),
            cars=[build_profile_car(car_row) for car_row in car_rows],
        )
    return Profile(**dict(build_related_user(row)), details=details)


def get_public_exposure(viewer_id: UUID) -> PublicExposure:
    row = execute_statement(SELECT_PUBLIC_EXPOSURE, viewer_id=viewer_id).one()
    return PublicExposure.model_validate(row)


def build_profile_car(row: AnyRow) -> ProfileCar:
    return ProfileCar(
        id=row.id,
        make=row.make,
        model=row.model,
        year=row.year,
        power_kw=row.power_kw,
        drivetrain=row.drivetrain,
        photo_url=get_image_url(row.photo_id),
        photo_thumbnail_url=get_thumbnail_url(row.photo_id),
        totals=build_drive_totals(row),
    )
