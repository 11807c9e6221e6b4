"""Reads a report's target, if the reporter is entitled to report it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, or_, select

from legato.core.extensions import db
from legato.models.car import Car
from legato.models.drive import Drive
from legato.models.moderation import ReportTargetType
from legato.models.social import Comment
from legato.models.user import User
from legato.services.moderation.targets import Target
from legato.services.social.statements import VIEWER_ID
from legato.services.social.visibility import (
    Id,
    Predicate,
    has_blocked,
    has_reported,
    is_drive_shared,
    is_drive_visible,
)


@dataclass(frozen=True)
class Snapshot:
    author_id: UUID
    fields: dict[str, str]
    image_id: UUID | None = None


def take_snapshot(reporter_id: UUID, target: Target) -> Snapshot | None:
    match target.type:
        case ReportTargetType.USER:
            return _take_user_snapshot(target.id)
        case ReportTargetType.DRIVE:
            return _take_drive_snapshot(reporter_id, target.id)
        case ReportTargetType.COMMENT:
            return _take_comment_snapshot(reporter_id, target.id)


def _take_user_snapshot(user_id: UUID) -> Snapshot | None:
    user = db.session.get(User, user_id)
    if user is None or user.nickname is None:
        return None
    return Snapshot(user.id, {"nickname": user.nickname}, user.avatar_id)


def _take_drive_snapshot(reporter_id: UUID, drive_id: UUID) -> Snapshot | None:
    """The route is left out: a moderator does not need to know where anyone drove."""
    drive = db.session.execute(
        select(Drive.owner_id, Drive.title, User.nickname, Car.make, Car.model, Car.photo_id)
        .join(User, User.id == Drive.owner_id)
        .outerjoin(Car, Car.id == Drive.car_id)
        .where(Drive.id == drive_id, _is_drive_reportable()),
        {VIEWER_ID.key: reporter_id},
    ).first()
    if drive is None:
        return None
    car_name = f"{drive.make} {drive.model}" if drive.make else None
    fields = {"nickname": drive.nickname, "title": drive.title, "car": car_name}
    present_fields = {name: text for name, text in fields.items() if text}
    return Snapshot(drive.owner_id, present_fields, drive.photo_id)


def _take_comment_snapshot(reporter_id: UUID, comment_id: UUID) -> Snapshot | None:
    comment = db.session.execute(
        select(Comment.author_id, Comment.body, User.nickname)
        .join(User, User.id == Comment.author_id)
        .join(Drive, Drive.id == Comment.drive_id)
        .where(Comment.id == comment_id, Comment.deleted_at.is_(None), _is_drive_reportable()),
        {VIEWER_ID.key: reporter_id},
    ).first()
    if comment is None:
        return None
    return Snapshot(comment.author_id, {"nickname": comment.nickname, "comment": comment.body})


def _is_drive_reportable() -> Predicate:
    """A block or an earlier report hides a drive, but must not prevent a report about it."""
    return or_(
        is_drive_visible(),
        and_(
            is_drive_shared(),
            or_(
                _has_block_with(Drive.owner_id),
                has_reported(VIEWER_ID, ReportTargetType.DRIVE, Drive.id),
            ),
        ),
    )


def _has_block_with(user_id: Id) -> Predicate:
    return or_(has_blocked(VIEWER_ID, user_id), has_blocked(user_id, VIEWER_ID))
