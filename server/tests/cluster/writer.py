"""A phone that keeps writing through faults, retrying as the app does."""

import time
from dataclasses import dataclass, field
from threading import Event
from typing import Any
from uuid import uuid4

import requests

from tests.cluster.installation import Instance
from tests.cluster.phone import Phone, build_track_upload
from tests.cluster.processes import DEFAULT_TIMEOUT_S
from tests.support.payloads import Json, build_drive_body

PAUSE_S = 0.1


@dataclass(frozen=True)
class Attempt:
    instance: Instance
    # None when the connection was refused or broke.
    status: int | None
    duration_s: float


@dataclass
class Writer:
    phone: Phone
    instances: tuple[Instance, ...]
    attempts: list[Attempt] = field(default_factory=list)
    drive_ids: list[str] = field(default_factory=list)
    emails: list[str] = field(default_factory=list)

    def write_until(self, stop: Event) -> None:
        while not stop.wait(PAUSE_S):
            self.write_drive_with_comment()
            email = f"{uuid4().hex}@example.com"
            self.send_until_acknowledged("POST", "/v1/auth/code", json={"email": email})
            self.emails.append(email)

    def write_drive_with_comment(self) -> None:
        drive_id = str(uuid4())
        track = self.send_until_acknowledged("POST", "/v1/media", **build_track_upload())
        body = build_drive_body(trackUrl=track["url"])
        self.send_until_acknowledged("PUT", f"/v1/drives/{drive_id}", json=body)
        comment_path = f"/v1/posts/{drive_id}/comments/{uuid4()}"
        self.send_until_acknowledged("PUT", comment_path, json={"body": "Smooth"})
        self.drive_ids.append(drive_id)

    def send_until_acknowledged(self, method: str, path: str, **options: Any) -> Json:
        """Try the instances in turn, as a load balancer would."""
        deadline_s = time.monotonic() + DEFAULT_TIMEOUT_S
        while time.monotonic() < deadline_s:
            instance = self.instances[len(self.attempts) % len(self.instances)]
            started_at_s = time.monotonic()
            try:
                response = self.phone.send(instance, method, path, **options)
            except requests.RequestException:
                response = None
            status = None if response is None else response.status_code
            self.attempts.append(Attempt(instance, status, time.monotonic() - started_at_s))
            if response is not None and response.ok:
                return dict(response.json())
            time.sleep(PAUSE_S)
        raise TimeoutError(f"{method} {path} not acknowledged; last attempt: {self.attempts[-1]}")
