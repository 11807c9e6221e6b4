"""A signed-in client that talks to real instances."""

import json
from contextlib import AbstractContextManager, closing
from dataclasses import dataclass
from http.client import HTTPConnection
from typing import Any
from uuid import uuid4

import requests
from websocket import WebSocket, create_connection

from tests.cluster.installation import Instance
from tests.support.payloads import Json, build_drive_body, build_track_file

REQUEST_TIMEOUT_S = 30
SLOW_REQUEST_BODY = b'{"isPublic": false}'

# Socket.IO packets inside Engine.IO messages.
CONNECT_PACKET = "40"
EVENT_PACKET = "42"
CLOSE_PACKET = "1"
PING_PACKET = "2"
PONG_PACKET = "3"


@dataclass(frozen=True)
class Phone:
    access_token: str

    def send(self, instance: Instance, method: str, path: str, **options: Any) -> requests.Response:
        return requests.request(
            method,
            instance.url + path,
            headers={"Authorization": f"Bearer {self.access_token}"},
            timeout=REQUEST_TIMEOUT_S,
            **options,
        )

    def call(self, instance: Instance, method: str, path: str, **options: Any) -> Json:
        response = self.send(instance, method, path, **options)
        assert response.ok, response.text
        return dict(response.json())

    def upload_drive(self, instance: Instance) -> Json:
        track = self.call(instance, "POST", "/v1/media", **build_track_upload())
        body = build_drive_body(trackUrl=track["url"], audience="everyone")
        return self.call(instance, "PUT", f"/v1/drives/{uuid4()}", json=body)

    def list_drives(self, instance: Instance) -> list[Json]:
        drives: list[Json] = []
        page: Json = {"cursor": "0", "hasMore": True}
        while page["hasMore"]:
            page = self.call(instance, "GET", "/v1/sync", params={"cursor": page["cursor"]})
            drives += page["drives"]
        return drives

    def start_slow_request(self, instance: Instance) -> AbstractContextManager[HTTPConnection]:
        """Send the headers of a request that still needs `SLOW_REQUEST_BODY`."""
        connection = HTTPConnection("127.0.0.1", instance.port, timeout=REQUEST_TIMEOUT_S)
        headers = {
            "Authorization": f"Bearer {self.access_token}",
            "Content-Type": "application/json",
            "Content-Length": str(len(SLOW_REQUEST_BODY)),
        }
        connection.request("PATCH", "/v1/me", headers=headers)
        return closing(connection)

    def open_socket(self, instance: Instance, **options: Any) -> AbstractContextManager[WebSocket]:
        url = f"ws://127.0.0.1:{instance.port}/socket.io/?EIO=4&transport=websocket"
        socket = create_connection(url, timeout=REQUEST_TIMEOUT_S, **options)
        socket.recv()
        socket.send(CONNECT_PACKET + json.dumps({"token": self.access_token}))
        assert str(socket.recv()).startswith(CONNECT_PACKET)
        return closing(socket)


def build_track_upload() -> Json:
    return {"data": {"kind": "track"}, "files": {"file": build_track_file()}}


def receive_event(socket: WebSocket) -> tuple[str, Json]:
    while (packet := str(socket.recv())) == PING_PACKET:
        socket.send(PONG_PACKET)
    name, payload = json.loads(packet.removeprefix(EVENT_PACKET))
    return name, payload
