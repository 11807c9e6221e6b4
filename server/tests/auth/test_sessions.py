from datetime import timedelta
from functools import partial

import jwt
import pytest
from flask import Flask
from flask.testing import FlaskClient

from legato.core.clock import get_utc_now
from legato.core.extensions import db
from legato.models.auth import UserSession
from legato.services.sessions import create_session
from tests.support.accounts import create_account, create_client
from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.rows import backdate_all_rows
from tests.support.sign_in import post_refresh

UNAUTHORIZED = (401, "unauthorized")


def test_request_without_a_token_is_refused_before_validation(client: FlaskClient) -> None:
    assert read_error(client.patch("/v1/me", json={"nickname": "!"})) == UNAUTHORIZED


@pytest.mark.parametrize("token", ["", "garbage", "a.b.c", "é"])
def test_malformed_token_is_refused_with_401(token: str) -> None:
    assert read_error(create_client(token).get("/v1/me")) == UNAUTHORIZED


def test_token_signed_with_another_key_is_refused() -> None:
    claims = jwt.decode(create_account().access_token, options={"verify_signature": False})

    response = create_client(jwt.encode(claims, jwt.Key.from_secret("k" * 32, "HS256"))).get(
        "/v1/me"
    )

    assert read_error(response) == UNAUTHORIZED


def test_expired_access_token_is_refused(app: Flask, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setitem(app.config, "JWT_ACCESS_TOKEN_EXPIRES", timedelta(minutes=-1))

    assert read_error(create_account().client.get("/v1/me")) == UNAUTHORIZED


def test_refresh_token_is_not_an_access_token() -> None:
    assert read_error(create_client(create_account().refresh_token).get("/v1/me")) == UNAUTHORIZED


def test_access_token_is_not_a_refresh_token(client: FlaskClient) -> None:
    assert read_error(post_refresh(client, create_account().access_token)) == UNAUTHORIZED


def test_refresh_returns_a_new_working_pair(client: FlaskClient) -> None:
    account = create_account()

    tokens = read_json(post_refresh(client, account.refresh_token))

    assert tokens["refreshToken"] != account.refresh_token
    assert create_client(tokens["accessToken"]).get("/v1/me").status_code == 200
    assert post_refresh(client, tokens["refreshToken"]).status_code == 200


def test_refresh_can_be_retried_after_a_lost_response(client: FlaskClient) -> None:
    account = create_account()
    post_refresh(client, account.refresh_token)

    tokens = read_json(post_refresh(client, account.refresh_token))

    assert post_refresh(client, tokens["refreshToken"]).status_code == 200


def test_concurrent_uses_of_a_refresh_token_rotate_it_once(client: FlaskClient) -> None:
    account = create_account()

    responses = run_concurrently(*[partial(post_refresh, client, account.refresh_token)] * 4)

    tokens = [read_json(response)["refreshToken"] for response in responses]
    jtis = {jwt.decode(token, options={"verify_signature": False})["jti"] for token in tokens}
    assert len(jtis) == 1


def test_reuse_after_the_grace_period_revokes_the_session(client: FlaskClient) -> None:
    account = create_account()
    tokens = read_json(post_refresh(client, account.refresh_token))
    backdate_all_rows(UserSession, "rotated_at", timedelta(hours=1))

    assert read_error(post_refresh(client, account.refresh_token)) == UNAUTHORIZED
    assert read_error(post_refresh(client, tokens["refreshToken"])) == UNAUTHORIZED


def test_sign_out_revokes_both_tokens(client: FlaskClient) -> None:
    account = create_account()

    account.client.post("/v1/auth/sign-out")

    assert read_error(account.client.get("/v1/me")) == UNAUTHORIZED
    assert read_error(post_refresh(client, account.refresh_token)) == UNAUTHORIZED


def test_sign_out_leaves_other_devices_signed_in() -> None:
    account = create_account()
    other_device = create_client(create_session(account.id).access_token)
    db.session.commit()

    account.client.post("/v1/auth/sign-out")

    assert other_device.get("/v1/me").status_code == 200


def test_suspended_user_is_refused() -> None:
    account = create_account(suspended_at=get_utc_now(), suspension_reason="Spam")

    assert read_error(account.client.get("/v1/sync")) == (403, "account_suspended")


def test_suspended_user_can_refresh_and_read_the_reason(client: FlaskClient) -> None:
    account = create_account(suspended_at=get_utc_now(), suspension_reason="Spam")

    tokens = read_json(post_refresh(client, account.refresh_token))

    me = read_json(create_client(tokens["accessToken"]).get("/v1/me"))
    assert me["suspensionReason"] == "Spam"
