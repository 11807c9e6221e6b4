from dataclasses import dataclass
from typing import LiteralString
from uuid import uuid4

import psycopg
import requests

from tests.cluster.installation import Installation, Instance
from tests.cluster.phone import REQUEST_TIMEOUT_S, Phone
from tests.cluster.processes import Service, wait_until
from tests.support.smtp import FakeSmtpServer, read_code


@dataclass(frozen=True)
class Cluster:
    """Two API instances, a worker and a scheduler that share PostgreSQL, Redis and media."""

    installation: Installation
    postgres: Service
    redis: Service
    instances: tuple[Instance, Instance]
    worker: Service
    scheduler: Service
    smtp_server: FakeSmtpServer

    def count_rows(self, query: LiteralString) -> int:
        with psycopg.connect(self.installation.environment["DATABASE_URL"]) as connection:
            return connection.execute(query).rowcount

    def find_mailed_codes(self, email: str) -> list[str]:
        return [read_code(mail) for mail in self.smtp_server.messages if mail["To"] == email]

    def sign_up(self) -> Phone:
        """Request the code from one instance and use it on the other."""
        nickname = f"driver_{uuid4().hex[:10]}"
        email = f"{nickname}@example.com"
        first, second = self.instances
        challenge = requests.post(
            f"{first.url}/v1/auth/code", json={"email": email}, timeout=REQUEST_TIMEOUT_S
        ).json()
        wait_until(lambda: self.find_mailed_codes(email), "sign-in mail")
        result = requests.post(
            f"{second.url}/v1/auth/sign-in",
            json={**challenge, "code": self.find_mailed_codes(email)[0]},
            timeout=REQUEST_TIMEOUT_S,
        ).json()
        phone = Phone(result["accessToken"])
        phone.call(first, "PATCH", "/v1/me", json={"nickname": nickname, "isPublic": True})
        return phone
