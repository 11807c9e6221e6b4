"""Liking and unliking. A repeated request changes nothing and emits no event."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from legato.models.social import Like
from legato.schemas.posts import LikeEvent, LikeState
from legato.services.authentication import CurrentUser
from legato.services.social.counters import adjust_like_count, lock_visible_drive
from legato.services.social.events import EventName, emit_after_commit
from legato.services.social.statements import TARGET_DRIVE_ID, VIEWER_ID, execute_statement
from legato.services.social.user_rows import require_nickname

INSERT_LIKE = insert(Like).on_conflict_do_nothing().returning(Like.user_id)
DELETE_LIKE = delete(Like).where(Like.drive_id == TARGET_DRIVE_ID, Like.user_id == VIEWER_ID)


def like_post(viewer: CurrentUser, drive_id: UUID) -> LikeState:
    require_nickname(viewer)
    drive = lock_visible_drive(viewer.id, drive_id)
    like_count = drive.like_count
    result = execute_statement(
        INSERT_LIKE, drive_id=drive_id, user_id=viewer.id, drive_owner_id=drive.owner_id
    )
    if result.first() is not None:
        like_count = adjust_like_count(drive_id, 1)
        emit_like_event(EventName.LIKE_ADDED, viewer.id, drive_id, like_count)
    return LikeState(drive_id=drive_id, like_count=like_count, is_liked=True)


def unlike_post(viewer_id: UUID, drive_id: UUID) -> LikeState:
    like_count = lock_visible_drive(viewer_id, drive_id).like_count
    if execute_statement(DELETE_LIKE, viewer_id=viewer_id, target_drive_id=drive_id).rowcount:
        like_count = adjust_like_count(drive_id, -1)
        emit_like_event(EventName.LIKE_REMOVED, viewer_id, drive_id, like_count)
    return LikeState(drive_id=drive_id, like_count=like_count, is_liked=False)


def emit_like_event(name: EventName, user_id: UUID, drive_id: UUID, like_count: int) -> None:
    event = LikeEvent(drive_id=drive_id, user_id=user_id, like_count=like_count)
    emit_after_commit(name, event, drive_id=drive_id, actor_id=user_id)
