"""Reports, and a browser-like client for the moderation pages."""

import re
from typing import Any
from uuid import UUID

from flask import current_app
from sqlalchemy import select
from werkzeug.security import generate_password_hash
from werkzeug.test import TestResponse

from legato.core.extensions import db
from legato.models.moderation import Moderator, Report
from tests.support.accounts import Account

USERNAME = "moderator"
PASSWORD = "a long test password"
CSRF_TOKEN = re.compile(r'name="csrf_token" value="([^"]+)"')


class AdminClient:
    def __init__(self) -> None:
        self.client = current_app.test_client()

    def get_page(self, path: str = "/") -> str:
        response = self.client.get(f"/admin{path}")
        assert response.status_code == 200, response.status
        return response.text

    def submit_form(self, path: str, **fields: str) -> TestResponse:
        match = CSRF_TOKEN.search(self.get_page("/sign-in"))
        assert match
        return self.client.post(f"/admin{path}", data={"csrf_token": match[1], **fields})

    def sign_in(self, username: str = USERNAME, password: str = PASSWORD) -> TestResponse:
        return self.submit_form("/sign-in", username=username, password=password)

    def is_signed_in(self) -> bool:
        return self.client.get("/admin/").status_code == 200


def create_moderator() -> None:
    # A cheap hash: the default work factor would dominate the tests' run time.
    password_hash = generate_password_hash(PASSWORD, "pbkdf2:sha256:1")
    db.session.add(Moderator(username=USERNAME, password_hash=password_hash))
    db.session.commit()


def create_admin_client() -> AdminClient:
    create_moderator()
    admin = AdminClient()
    assert admin.sign_in().status_code == 303
    return admin


def post_report(
    reporter: Account, target_type: str, target_id: UUID | str, **fields: Any
) -> TestResponse:
    body = {"targetType": target_type, "targetId": str(target_id), "reason": "abuse", **fields}
    return reporter.client.post("/v1/reports", json=body)


def create_report(
    reporter: Account, target_type: str, target_id: UUID | str, **fields: Any
) -> UUID:
    response = post_report(reporter, target_type, target_id, **fields)
    assert response.status_code == 204, response.text
    return db.session.scalars(select(Report.id).order_by(Report.created_at.desc()).limit(1)).one()
