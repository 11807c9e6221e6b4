"""Reports, moderators, the log of their actions, and blocked terms."""

from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from legato.models.base import Base, CreatedAt, UuidPrimaryKey, cascade_foreign_key, enum_type
from legato.models.user import User


class ReportTargetType(StrEnum):
    USER = "user"
    DRIVE = "drive"
    COMMENT = "comment"


class ReportReason(StrEnum):
    SPAM = "spam"
    ABUSE = "abuse"
    UNSAFE_DRIVING = "unsafeDriving"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class ActionKind(StrEnum):
    HIDE = "hide"
    RESTORE = "restore"
    SUSPEND = "suspend"
    REINSTATE = "reinstate"
    DISMISS = "dismiss"
    ADD_TERM = "addTerm"
    REMOVE_TERM = "removeTerm"


class Report(Base):
    """A report with a copy of its target, which the author can edit or delete afterwards."""

    __tablename__ = "reports"
    __table_args__ = (
        Index("ix_reports_reporter_target", "reporter_id", "target_type", "target_id"),
        Index("ix_reports_reported_user", "reported_user_id", "created_at"),
        Index("ix_reports_queue", "status", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UUID] = mapped_column(cascade_foreign_key("users.id"))
    reported_user_id: Mapped[UUID] = mapped_column(cascade_foreign_key("users.id"))
    target_type: Mapped[ReportTargetType] = mapped_column(enum_type(ReportTargetType))
    target_id: Mapped[UUID]
    reason: Mapped[ReportReason] = mapped_column(enum_type(ReportReason))
    note: Mapped[str | None]
    status: Mapped[ReportStatus] = mapped_column(enum_type(ReportStatus), default=ReportStatus.OPEN)
    # The target's text by field name: nickname, and title and car, or comment.
    snapshot_fields: Mapped[dict[str, str]] = mapped_column(JSONB)
    # A JPEG thumbnail of the avatar or the car photo.
    snapshot_image: Mapped[bytes | None]
    created_at: Mapped[CreatedAt]

    reporter: Mapped[User] = relationship(foreign_keys=reporter_id)
    reported_user: Mapped[User] = relationship(foreign_keys=reported_user_id)


class Moderator(Base):
    __tablename__ = "moderators"

    id: Mapped[UuidPrimaryKey]
    username: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # Session cookies hold this key, so replacing it ends every session of the moderator.
    session_key: Mapped[UUID] = mapped_column(default=uuid4, unique=True)
    created_at: Mapped[CreatedAt]


class ModerationAction(Base):
    __tablename__ = "moderation_actions"
    __table_args__ = (Index("ix_moderation_actions_log", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    # A name and not a foreign key, so that the log outlives the moderator's account.
    moderator_name: Mapped[str]
    kind: Mapped[ActionKind] = mapped_column(enum_type(ActionKind))
    user_id: Mapped[UUID | None] = mapped_column(cascade_foreign_key("users.id"), index=True)
    # Null for an action on a blocked term.
    target_type: Mapped[ReportTargetType | None] = mapped_column(enum_type(ReportTargetType))
    target_id: Mapped[UUID | None]
    # The suspension reason or the blocked term.
    detail: Mapped[str | None]
    created_at: Mapped[CreatedAt]

    user: Mapped[User | None] = relationship()


class BlockedTerm(Base):
    __tablename__ = "blocked_terms"

    id: Mapped[UuidPrimaryKey]
    term: Mapped[str]
    # The normalised form of `term`, searched for as a substring of normalised text.
    pattern: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]
