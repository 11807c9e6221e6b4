"""Drives as posts. The columns selected here are all that another user gets of a drive."""

from uuid import UUID

from sqlalchemy import Integer, case, cast, exists, select

from legato.core.errors import NotFoundError
from legato.core.pagination import encode_cursor, split_page
from legato.models.car import Car
from legato.models.drive import Drive
from legato.models.social import Like
from legato.models.user import User
from legato.schemas.base import PageQuery
from legato.schemas.posts import Post, PostCardPage
from legato.services.media.urls import get_image_url, get_thumbnail_url
from legato.services.social.drive_totals import DISTANCE_KM
from legato.services.social.profiles import require_open_profile
from legato.services.social.statements import (
    ROW_LIMIT,
    TARGET_DRIVE_ID,
    TARGET_USER_ID,
    VIEWER_ID,
    AnyRow,
    AnySelect,
    build_page_parameters,
    execute_statement,
    is_before_cursor,
)
from legato.services.social.user_rows import USER_SUMMARY_COLUMNS, build_user_summary
from legato.services.social.visibility import is_drive_visible

MIN_FULL_MOTION_COVERAGE = 0.8

POLYLINE = case((Drive.show_route_ends, Drive.polyline), else_=Drive.shared_polyline)
THUMBNAIL_POLYLINE = case(
    (Drive.show_route_ends, Drive.thumbnail_polyline), else_=Drive.shared_thumbnail_polyline
)
IS_BRAKING_ONLY = Drive.flow_score.is_not(None) & (Drive.motion_coverage < MIN_FULL_MOTION_COVERAGE)
IS_LIKED = exists().where(Like.drive_id == Drive.id, Like.user_id == VIEWER_ID)

SELECT_VISIBLE_CARDS = (
    select(
        Drive.id,
        Drive.title,
        Drive.started_at,
        Drive.time_zone,
        Drive.source,
        DISTANCE_KM.label("distance_km"),
        Drive.flow_score,
        Drive.unscored_reason,
        IS_BRAKING_ONLY.label("is_braking_only"),
        Drive.corner_count,
        cast(Drive.elev_gain_m, Integer).label("elev_gain_m"),
        THUMBNAIL_POLYLINE.label("thumbnail_polyline"),
        Drive.like_count,
        Drive.comment_count,
        IS_LIKED.label("is_liked"),
        Drive.hidden_at.is_not(None).label("is_hidden_by_moderator"),
        *USER_SUMMARY_COLUMNS,
        Drive.car_id,
        Car.make,
        Car.model,
        Car.photo_id,
    )
    .join_from(Drive, User, User.id == Drive.owner_id)
    .outerjoin(Car, Car.id == Drive.car_id)
    .where(is_drive_visible())
)

SELECT_POST = SELECT_VISIBLE_CARDS.add_columns(
    POLYLINE.label("polyline"),
    Drive.show_route_ends,
    Drive.brake_score,
    Drive.throttle_score,
    Drive.corner_score,
    cast(Drive.twist_index, Integer).label("twist_index"),
).where(Drive.id == TARGET_DRIVE_ID)

SELECT_USER_CARDS = (
    SELECT_VISIBLE_CARDS.where(
        Drive.owner_id == TARGET_USER_ID, is_before_cursor(Drive.started_at, Drive.id)
    )
    .order_by(Drive.started_at.desc(), Drive.id.desc())
    .limit(ROW_LIMIT)
)

SELECT_IS_POST_VISIBLE = select(Drive.id).where(Drive.id == TARGET_DRIVE_ID, is_drive_visible())


def require_visible_post(viewer_id: UUID, drive_id: UUID) -> None:
    result = execute_statement(
        SELECT_IS_POST_VISIBLE, viewer_id=viewer_id, target_drive_id=drive_id
    )
    if result.first() is None:
        raise NotFoundError("post")


def get_post(viewer_id: UUID, drive_id: UUID) -> Post:
    row = execute_statement(SELECT_POST, viewer_id=viewer_id, target_drive_id=drive_id).first()
    if row is None:
        raise NotFoundError("post")
    return Post.model_validate(build_post_fields(row))


def list_user_posts(viewer_id: UUID, user_id: UUID, page: PageQuery) -> PostCardPage:
    require_open_profile(viewer_id, user_id)
    return fetch_card_page(SELECT_USER_CARDS, page, viewer_id=viewer_id, target_user_id=user_id)


def fetch_card_page(statement: AnySelect, page: PageQuery, **parameters: object) -> PostCardPage:
    rows = execute_statement(statement, **parameters, **build_page_parameters(page)).all()
    rows, next_cursor = split_page(
        rows, page.limit, lambda row: encode_cursor(row.started_at, row.id)
    )
    items = [build_post_fields(row) for row in rows]
    return PostCardPage.model_validate({"items": items, "next_cursor": next_cursor})


def build_post_fields(row: AnyRow) -> dict[str, object]:
    car = None
    if row.car_id is not None:
        car = {
            "id": row.car_id,
            "make": row.make,
            "model": row.model,
            "photo_url": get_image_url(row.photo_id),
            "photo_thumbnail_url": get_thumbnail_url(row.photo_id),
        }
    return {**row._asdict(), "author": build_user_summary(row), "car": car}
