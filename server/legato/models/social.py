"""Follows, blocks, likes and comments."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from legato.models.base import Base, CreatedAt, UuidPrimaryKey, cascade_foreign_key


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (
        CheckConstraint("follower_id <> followee_id", name="distinct_users"),
        Index(
            "ix_follows_following",
            "follower_id",
            "created_at",
            "followee_id",
            postgresql_include=["accepted_at"],
        ),
        Index(
            "ix_follows_followers",
            "followee_id",
            "created_at",
            "follower_id",
            postgresql_include=["accepted_at"],
        ),
        Index(
            "ix_follows_requests",
            "followee_id",
            "created_at",
            "follower_id",
            postgresql_where=text("accepted_at IS NULL"),
        ),
    )

    follower_id: Mapped[UUID] = mapped_column(cascade_foreign_key("users.id"), primary_key=True)
    followee_id: Mapped[UUID] = mapped_column(cascade_foreign_key("users.id"), primary_key=True)
    created_at: Mapped[CreatedAt]
    # Null while the request is pending; equal to `created_at` when no approval was needed.
    accepted_at: Mapped[datetime | None]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (
        CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),
        Index(None, "blocked_id", "blocker_id"),
    )

    blocker_id: Mapped[UUID] = mapped_column(cascade_foreign_key("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(cascade_foreign_key("users.id"), primary_key=True)
    created_at: Mapped[CreatedAt]


class Like(Base):
    __tablename__ = "likes"
    __table_args__ = (
        Index(None, "user_id", "drive_id"),
        Index("ix_likes_activity", "drive_owner_id", "created_at", "user_id"),
    )

    drive_id: Mapped[UUID] = mapped_column(cascade_foreign_key("drives.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(cascade_foreign_key("users.id"), primary_key=True)
    # A copy of the drive's `owner_id`, so that the owner's activity is one index range.
    drive_owner_id: Mapped[UUID]
    created_at: Mapped[CreatedAt]


class Comment(Base):
    """Deletion empties `body` and keeps the row, so that a late retry cannot recreate it."""

    __tablename__ = "comments"
    __table_args__ = (
        Index(None, "drive_id", "created_at", "id"),
        Index("ix_comments_activity", "drive_owner_id", "created_at", "author_id"),
    )

    id: Mapped[UuidPrimaryKey]
    drive_id: Mapped[UUID] = mapped_column(cascade_foreign_key("drives.id"))
    author_id: Mapped[UUID] = mapped_column(cascade_foreign_key("users.id"), index=True)
    # A copy of the drive's `owner_id`, so that the owner's activity is one index range.
    drive_owner_id: Mapped[UUID]
    body: Mapped[str]
    created_at: Mapped[CreatedAt]
    deleted_at: Mapped[datetime | None]
    # Set by a moderator.
    hidden_at: Mapped[datetime | None]
