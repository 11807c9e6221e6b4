from typing import Any

from flask import Flask

from legato.core.extensions import socketio
from tests.support.payloads import Json


class SocketClient:
    """A Socket.IO client that is connected to the server in this process."""

    def __init__(self, app: Flask, auth: Any) -> None:
        self.app = app
        with app.app_context():
            self.client: Any = socketio.test_client(app, auth=auth)

    @property
    def is_connected(self) -> bool:
        return bool(self.client.is_connected())

    @property
    def events(self) -> list[tuple[str, Json]]:
        return [(packet["name"], packet["args"][0]) for packet in self.client.queue]

    @property
    def event_names(self) -> list[str]:
        return [name for name, _ in self.events]

    def emit(self, event_name: str, payload: object) -> object:
        """Return the acknowledgement."""
        with self.app.app_context():
            return self.client.emit(event_name, payload, callback=True)

    def watch(self, drive: Json) -> None:
        self.emit("post.watch", {"driveId": drive["id"]})

    def close(self) -> None:
        if self.is_connected:
            with self.app.app_context():
                self.client.disconnect()
