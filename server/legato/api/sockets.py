"""The Socket.IO endpoint: authentication, `post.watch`, and closing unauthorized sockets."""

import logging
from collections.abc import Callable
from threading import Lock

from flask import current_app, request
from flask.ctx import AppContext
from flask_socketio import Namespace
from pydantic import ValidationError
from socketio import Server
from socketio.exceptions import ConnectionRefusedError as RefusedConnection
from sqlalchemy.exc import SQLAlchemyError

from legato.core.errors import ApiError, ErrorCode
from legato.core.extensions import socketio
from legato.core.transactions import commit_transaction
from legato.schemas.posts import PostWatch
from legato.services.social import socket_connections

NAMESPACE = "/"
SWEEP_INTERVAL_S = 2

logger = logging.getLogger(__name__)


class SocketNamespace(Namespace):
    """Events stop the moment a socket loses its authorization; the sweep then closes it."""

    def __init__(self) -> None:
        super().__init__(NAMESPACE)
        self.sweep_lock = Lock()

    def trigger_event(self, event: str, *arguments: object) -> object:
        # Namespace dispatches to the method `on_<event>`, and a method name cannot hold a dot.
        return super().trigger_event(event.replace(".", "_"), *arguments)

    def on_connect(self, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str) or not token.isascii():
            raise RefusedConnection(ErrorCode.UNAUTHORIZED.value)
        try:
            socket_connections.register_connection(get_socket_id(), token)
            commit_transaction()
        except ApiError as error:
            raise RefusedConnection(error.code.value) from error
        except SQLAlchemyError as error:
            raise RefusedConnection(ErrorCode.SERVICE_UNAVAILABLE.value) from error
        # Started here rather than with the application, which workers and commands also create.
        if self.sweep_lock.acquire(blocking=False):
            socketio.start_background_task(sweep_forever, current_app.app_context)

    def on_disconnect(self, _reason: object = None) -> None:
        try:
            socket_connections.delete_connection(get_socket_id())
            commit_transaction()
        except SQLAlchemyError:
            logger.warning("socket row not deleted; it is pruned after its token expires")

    def on_post_watch(self, payload: object = None) -> str | None:
        """The return value is the event's acknowledgement: an error code or nothing."""
        try:
            watch = PostWatch.model_validate(payload)
        except ValidationError:
            return ErrorCode.VALIDATION_FAILED.value
        socket_connections.set_watched_drive(get_socket_id(), watch.drive_id)
        commit_transaction()
        return None


def register_socket_handlers() -> None:
    """Call after `socketio.init_app`."""
    socketio.on_namespace(SocketNamespace())


def sweep_forever(create_app_context: Callable[[], AppContext]) -> None:
    while True:
        socketio.sleep(SWEEP_INTERVAL_S)
        try:
            with create_app_context():
                close_unauthorized_sockets()
        except Exception:
            logger.exception("socket sweep failed")


def close_unauthorized_sockets() -> None:
    """Close this instance's sockets whose token, session or account is no longer valid."""
    server: Server = socketio.server  # type: ignore[attr-defined]
    # For the room None, this leaves out sockets whose `on_connect` has yet to register them.
    participants = server.manager.get_participants(NAMESPACE, None)
    socket_ids = [socket_id for socket_id, _ in participants]
    if not socket_ids:
        return
    unauthorized_ids = socket_connections.find_unauthorized_socket_ids(socket_ids)
    commit_transaction()
    for socket_id in unauthorized_ids:
        server.disconnect(socket_id, NAMESPACE, ignore_queue=True)


def get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]
    return socket_id
