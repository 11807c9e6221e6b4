"""Reads a report's target, if the reporter is entitled to report it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select

from legato.core.extensions import db
from legato.models.car import Car
from legato.models.drive import Drive
from legato.models.moderation import ReportTargetType
from legato.models.social import Comment
from legato.models.user import User
from legato.services.moderation.targets import Target
from legato.services.social.statements import VIEWER_ID, execute_statement
from legato.services.social.visibility import (
    has_block_with,
    has_reported,
    is_drive_shared,
    is_drive_visible,
)

# A block or an earlier report hides a drive, but must not prevent a report about it.
IS_DRIVE_REPORTABLE = or_(
    is_drive_visible(),
    and_(
        is_drive_shared(),
        or_(
            has_block_with(VIEWER_ID, Drive.owner_id),
            has_reported(VIEWER_ID, ReportTargetType.DRIVE, Drive.id),
        ),
    ),
)

# The route is left out: a moderator does not need to know where anyone drove.
SELECT_DRIVE = (
    select(Drive.owner_id, Drive.title, User.nickname, Car.make, Car.model, Car.photo_id)
    .join(User, User.id == Drive.owner_id)
    .outerjoin(Car, Car.id == Drive.car_id)
    .where(Drive.id == bindparam("target_id"), IS_DRIVE_REPORTABLE)
)

SELECT_COMMENT = (
    select(Comment.author_id, Comment.body, User.nickname)
    .join(User, User.id == Comment.author_id)
    .join(Drive, Drive.id == Comment.drive_id)
    .where(Comment.id == bindparam("target_id"), Comment.deleted_at.is_(None), IS_DRIVE_REPORTABLE)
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
    drive = execute_statement(SELECT_DRIVE, viewer_id=reporter_id, target_id=drive_id).first()
    if drive is None:
        return None
    car_name = f"{drive.make} {drive.model}" if drive.make else None
    fields = {"nickname": drive.nickname, "title": drive.title, "car": car_name}
    present_fields = {name: text for name, text in fields.items() if text}
    return Snapshot(drive.owner_id, present_fields, drive.photo_id)


def _take_comment_snapshot(reporter_id: UUID, comment_id: UUID) -> Snapshot | None:
    comment = execute_statement(SELECT_COMMENT, viewer_id=reporter_id, target_id=comment_id).first()
    if comment is None:
        return None
    return Snapshot(comment.author_id, {"nickname": comment.nickname, "comment": comment.body})
