"""Binds Flask-SocketIO to the application."""

import logging
from collections.abc import Callable
from typing import Any

from flask import Flask
from socketio import RedisManager

from legato.core.concurrency import is_gevent_active
from legato.core.extensions import socketio
from legato.core.flask_config import REDIS_OPTIONS
from legato.core.settings import Settings

# Clients send only their token and the id of the post that they have open.
MAX_MESSAGE_BYTES = 16 * 1024
POLL_INTERVAL_S = 1

# At INFO, the libraries log every packet, tokens included.
logger = logging.getLogger("legato.socket")
logger.setLevel(logging.WARNING)


def configure_socket_server(app: Flask, settings: Settings, allowed_origins: str | None) -> None:
    options: dict[str, Any] = {
        "async_mode": "gevent" if is_gevent_active() else "threading",
        # Without HTTP long-polling, a load balancer needs no sticky sessions.
        "transports": ["websocket"],
        "cors_allowed_origins": allowed_origins,
        "max_http_buffer_size": MAX_MESSAGE_BYTES,
        "logger": logger,
        "engineio_logger": logger,
        "client_manager": (
            RedisManager(settings.redis_url, redis_options=REDIS_OPTIONS)
            if settings.redis_url
            else None
        ),
    }
    socketio.init_app(app, **options)


def close_sockets_when(is_shutting_down: Callable[[], bool]) -> None:
    """Close the transports rather than the namespace, so that clients reconnect by themselves."""
    server = socketio.server  # type: ignore[attr-defined]

    def wait_and_close() -> None:
        while not is_shutting_down():
            socketio.sleep(POLL_INTERVAL_S)
        for engine_id in list(server.eio.sockets):
            socketio.start_background_task(server.eio.disconnect, engine_id)

    # The benchmarks run an application without sockets on the same gunicorn settings.
    if server is not None:
        socketio.start_background_task(wait_and_close)
