"""Hides and restores content for a moderator, together with everything derived from it."""

from uuid import UUID

from sqlalchemy import select, update

from legato.core.clock import get_utc_now
from legato.core.extensions import db
from legato.models.drive import Drive
from legato.models.social import Comment
from legato.services.revisions import allocate_revision
from legato.services.social.comments import withdraw_comment
from legato.services.social.counters import adjust_comment_count
from legato.services.social.leaderboard_totals import invalidate_leaderboard_total


def set_drive_hidden(drive_id: UUID, is_hidden: bool) -> bool:
    """Return False when the drive is deleted or already in that state."""
    owner_id = db.session.scalar(select(Drive.owner_id).where(Drive.id == drive_id))
    if owner_id is None:
        return False
    # The new revision tells the owner's devices.
    revision = allocate_revision(owner_id)
    changed_id = db.session.scalar(
        update(Drive)
        .where(Drive.id == drive_id, Drive.hidden_at.is_(None) == is_hidden)
        .values(hidden_at=get_utc_now() if is_hidden else None, revision=revision)
        .returning(Drive.id)
    )
    invalidate_leaderboard_total(owner_id)
    return changed_id is not None


def set_comment_hidden(comment_id: UUID, is_hidden: bool) -> bool:
    """Return False when the comment is deleted or already in that state."""
    drive_id = db.session.scalar(
        select(Drive.id)
        .join(Comment, Comment.drive_id == Drive.id)
        .where(Comment.id == comment_id)
        .with_for_update(key_share=True, of=Drive)
    )
    author_id = db.session.scalar(
        update(Comment)
        .where(
            Comment.id == comment_id,
            Comment.deleted_at.is_(None),
            Comment.hidden_at.is_(None) == is_hidden,
        )
        .values(hidden_at=get_utc_now() if is_hidden else None)
        .returning(Comment.author_id)
    )
    if drive_id is None or author_id is None:
        return False
    if is_hidden:
        withdraw_comment(drive_id, comment_id, author_id=author_id)
    else:
        adjust_comment_count(drive_id, 1)
    return True
