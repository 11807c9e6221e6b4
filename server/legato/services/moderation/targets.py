"""The objects that can be reported, and the moderation state of drives and comments."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select

from legato.core.extensions import db
from legato.models.drive import Drive
from legato.models.moderation import ReportTargetType
from legato.models.social import Comment


@dataclass(frozen=True)
class Target:
    type: ReportTargetType
    id: UUID


@dataclass(frozen=True)
class Content:
    """A drive or a comment. `text` is the drive's title or the comment's body."""

    target: Target
    author_id: UUID
    text: str | None
    is_hidden: bool


def find_content(target: Target) -> Content | None:
    """Return None for deleted content, and for a user."""
    match target.type:
        case ReportTargetType.DRIVE:
            return next(iter(_list_drives(Drive.id == target.id)), None)
        case ReportTargetType.COMMENT:
            return next(iter(_list_comments(Comment.id == target.id)), None)
        case ReportTargetType.USER:
            return None


def list_hidden_content(author_id: UUID) -> list[Content]:
    return [
        *_list_drives(Drive.owner_id == author_id, Drive.hidden_at.is_not(None)),
        *_list_comments(Comment.author_id == author_id, Comment.hidden_at.is_not(None)),
    ]


def _list_drives(*conditions: ColumnElement[bool]) -> list[Content]:
    rows = db.session.execute(
        select(Drive.id, Drive.owner_id, Drive.title, Drive.hidden_at).where(*conditions)
    )
    return [
        Content(Target(ReportTargetType.DRIVE, drive_id), owner_id, title, hidden_at is not None)
        for drive_id, owner_id, title, hidden_at in rows
    ]


def _list_comments(*conditions: ColumnElement[bool]) -> list[Content]:
    rows = db.session.execute(
        select(Comment.id, Comment.author_id, Comment.body, Comment.hidden_at).where(
            Comment.deleted_at.is_(None), *conditions
        )
    )
    return [
        Content(Target(ReportTargetType.COMMENT, row_id), author_id, body, hidden_at is not None)
        for row_id, author_id, body, hidden_at in rows
    ]
