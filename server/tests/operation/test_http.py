"""Behaviour common to all routes."""

import pytest
from flask.testing import FlaskClient
from sqlalchemy import func, select

from legato.core.extensions import db
from legato.core.settings import Settings
from legato.models.user import User
from legato.services import me
from tests.support.accounts import create_account
from tests.support.client import read_error, read_json


def test_unknown_path_has_the_error_shape(client: FlaskClient) -> None:
    assert read_json(client.get("/v1/unknown"), 404).keys() == {"code", "message"}


def test_unsupported_method_lists_the_supported_ones(client: FlaskClient) -> None:
    response = client.post("/v1/sync")

    assert read_error(response) == (405, "method_not_allowed")
    assert "GET" in response.headers["Allow"]


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"null", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 10_000],
    ids=lambda body: ascii(body[:4]),
)
def test_body_that_is_not_a_json_object_is_refused(body: bytes) -> None:
    response = create_account().client.patch("/v1/me", data=body, content_type="application/json")

    assert read_error(response) == (422, "validation_failed")


def test_unexpected_failure_reveals_no_detail(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(me, "get_me", lambda _: db.session.execute(select(func.secret_name())))

    error = read_json(create_account().client.get("/v1/me"), 500)

    assert error == {"code": "internal_error", "message": "Internal Server Error."}


def test_statement_timeout_answers_503(monkeypatch: pytest.MonkeyPatch) -> None:
    def run_slow_query(_: object) -> None:
        db.session.execute(select(func.set_config("statement_timeout", "10", True)))
        db.session.execute(select(func.pg_sleep(30)))

    monkeypatch.setattr(me, "get_me", run_slow_query)

    assert read_error(create_account().client.get("/v1/me")) == (503, "service_unavailable")


def test_connections_have_a_statement_timeout() -> None:
    assert db.session.scalar(select(func.current_setting("statement_timeout"))) == "10s"


def test_refused_request_changes_nothing() -> None:
    account = create_account()

    account.client.delete("/v1/cars/not-an-id")
    account.client.patch(f"/v1/cars/{account.id}", json={})

    assert db.session.scalar(select(User.sync_revision)) == 0


def test_writes_share_one_rate_limit_per_user(settings: Settings) -> None:
    settings.rate_limit_write = "1 per hour"
    account = create_account()
    account.client.patch("/v1/me", json={})

    response = account.client.delete(f"/v1/cars/{account.id}")

    assert read_error(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 3000
    assert create_account().client.patch("/v1/me", json={}).status_code == 200


def test_responses_carry_security_headers(client: FlaskClient) -> None:
    headers = client.get("/v1/me").headers

    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Cache-Control"] == "no-store"
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]


def test_proxy_headers_are_ignored_by_default(client: FlaskClient) -> None:
    response = client.get("/health/live", headers={"X-Forwarded-Proto": "https"})

    assert "Strict-Transport-Security" not in response.headers


def test_production_sends_no_cors_headers(client: FlaskClient) -> None:
    response = client.options("/v1/me", headers={"Origin": "https://example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize("path", ["/health/live", "/health/ready"])
def test_health_checks_need_no_token(client: FlaskClient, path: str) -> None:
    assert read_json(client.get(path)) == {"status": "ok"}
