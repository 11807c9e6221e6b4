"""Socket events. Recipients are chosen after the commit, by the same predicate as a read."""

from enum import StrEnum
from functools import partial
from uuid import UUID

from sqlalchemy import select, union

from legato.core.concurrency import is_gevent_active
from legato.core.extensions import db, socketio
from legato.core.transactions import run_after_commit
from legato.models.drive import Drive
from legato.models.social import Follow
from legato.models.socket_connection import SocketConnection
from legato.schemas.base import Schema
from legato.services.social.socket_connections import IS_CONNECTION_AUTHORIZED
from legato.services.social.statements import TARGET_DRIVE_ID, TARGET_USER_ID, execute_statement
from legato.services.social.visibility import is_drive_visible, is_user_visible


class EventName(StrEnum):
    LIKE_ADDED = "like.added"
    LIKE_REMOVED = "like.removed"
    COMMENT_ADDED = "comment.added"
    COMMENT_DELETED = "comment.deleted"


OWNER_ID = select(Drive.owner_id).where(Drive.id == TARGET_DRIVE_ID).scalar_subquery()
SELECT_SOCKET_IDS = select(SocketConnection.socket_id)

# The sockets that can have the drive on screen. Without this step, a like on a public drive would
# go to every connected user.
INTERESTED_SOCKETS = union(
    SELECT_SOCKET_IDS.where(SocketConnection.user_id == OWNER_ID),
    SELECT_SOCKET_IDS.join(Follow, Follow.follower_id == SocketConnection.user_id).where(
        Follow.followee_id == OWNER_ID, Follow.accepted_at.is_not(None)
    ),
    SELECT_SOCKET_IDS.where(SocketConnection.watched_drive_id == TARGET_DRIVE_ID),
).cte("interested_sockets")

SELECT_RECIPIENTS = (
    SELECT_SOCKET_IDS.join(
        INTERESTED_SOCKETS, INTERESTED_SOCKETS.c.socket_id == SocketConnection.socket_id
    )
    .join(Drive, Drive.id == TARGET_DRIVE_ID)
    .where(
        IS_CONNECTION_AUTHORIZED,
        is_drive_visible(SocketConnection.user_id),
        is_user_visible(TARGET_USER_ID, SocketConnection.user_id),
    )
)


def emit_after_commit(name: EventName, payload: Schema, *, drive_id: UUID, actor_id: UUID) -> None:
    """Send `payload` to the users who may see both the drive and the user `actor_id`."""

    def emit_event() -> None:
        result = execute_statement(
            SELECT_RECIPIENTS, target_drive_id=drive_id, target_user_id=actor_id
        )
        socket_ids = list(result.scalars())
        # Otherwise the request would end with a rollback, which discards prepared statements.
        db.session.commit()
        # Socket.IO broadcasts to everyone when the list is empty.
        if socket_ids:
            send_event(name, payload, socket_ids)

    run_after_commit(emit_event)


def send_event(name: EventName, payload: Schema, socket_ids: list[str]) -> None:
    """On gevent the response waits neither for the fan-out nor for a slow Redis."""
    data = payload.model_dump(mode="json")
    emit = partial(socketio.emit, name.value, data, to=socket_ids)  # type: ignore[arg-type]
    if is_gevent_active():
        socketio.start_background_task(emit)
    else:
        emit()
