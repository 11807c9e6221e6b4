from dataclasses import replace
from datetime import timedelta
from email.message import EmailMessage
from functools import partial
from unittest.mock import Mock

import pytest
from flask import Flask
from flask.testing import FlaskClient
from sqlalchemy import select
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from legato.core.extensions import db
from legato.core.settings import Settings
from legato.models.auth import SignInChallenge
from legato.models.user import User
from tests.support.accounts import create_account, create_client
from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.rows import backdate_all_rows, count_rows
from tests.support.sign_in import EMAIL, MailedCode, post_code_request, request_code, submit_code
from tests.support.smtp import read_code
from tests.support.tasks import HeldTasks

Inbox = list[EmailMessage]


def mistype(mailed_code: MailedCode) -> MailedCode:
    return replace(mailed_code, code=f"{(int(mailed_code.code) + 1) % 10**6:06}")


def test_first_sign_in_creates_a_private_free_account(client: FlaskClient, inbox: Inbox) -> None:
    user = read_json(submit_code(client, request_code(client, inbox)))["user"]

    expected = {
        "email": EMAIL,
        "nickname": None,
        "isPublic": False,
        "defaultAudience": "followers",
        "onboardingCompleted": False,
        "tier": "free",
    }
    assert {name: user[name] for name in expected} == expected


def test_sign_in_returns_a_working_access_token(client: FlaskClient, inbox: Inbox) -> None:
    result = read_json(submit_code(client, request_code(client, inbox)))

    assert read_json(create_client(result["accessToken"]).get("/v1/me")) == result["user"]


def test_address_is_compared_trimmed_and_without_case(client: FlaskClient, inbox: Inbox) -> None:
    account = create_account(email=EMAIL)

    result = read_json(submit_code(client, request_code(client, inbox, "  Ada@EXAMPLE.com ")))

    assert result["user"]["id"] == str(account.id)


def test_known_and_unknown_addresses_get_the_same_reply(client: FlaskClient) -> None:
    known_reply = read_json(post_code_request(client, create_account().email))
    unknown_reply = read_json(post_code_request(client))

    assert known_reply.keys() == unknown_reply.keys() == {"challengeId"}


@pytest.mark.parametrize(
    "email", ["", "ada", "a@b", "ü@example.com", "a\0@example.com", "a@example.com\nBcc: x"]
)
def test_malformed_address_is_refused(client: FlaskClient, email: str) -> None:
    assert read_json(post_code_request(client, email), 422)["fields"].keys() == {"email"}


def test_code_is_stored_as_a_hash(client: FlaskClient, inbox: Inbox) -> None:
    request_code(client, inbox)

    assert str(db.session.scalar(select(SignInChallenge.code_hash))).startswith("pbkdf2:")


def test_broker_receives_only_the_challenge_id(client: FlaskClient, held_tasks: HeldTasks) -> None:
    challenge = read_json(post_code_request(client))

    assert held_tasks.messages == [("sign_in.send_code", (challenge["challengeId"],))]


def test_wrong_code_is_refused(client: FlaskClient, inbox: Inbox) -> None:
    response = submit_code(client, mistype(request_code(client, inbox)))

    assert read_error(response) == (422, "code_incorrect")


@pytest.mark.parametrize(("mistake_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(
    client: FlaskClient, inbox: Inbox, mistake_count: int, expected_status: int
) -> None:
    mailed_code = request_code(client, inbox)
    for _ in range(mistake_count):
        submit_code(client, mistype(mailed_code))

    assert submit_code(client, mailed_code).status_code == expected_status


def test_concurrent_guesses_share_the_five_attempts(app: Flask, inbox: Inbox) -> None:
    guess = mistype(request_code(app.test_client(), inbox))

    responses = run_concurrently(*[partial(submit_code, app.test_client(), guess)] * 8)

    assert [read_error(response)[1] for response in responses].count("code_incorrect") == 5


def test_expired_code_is_refused(client: FlaskClient, inbox: Inbox) -> None:
    mailed_code = request_code(client, inbox)
    backdate_all_rows(SignInChallenge, "expires_at", timedelta(seconds=1))

    assert read_error(submit_code(client, mailed_code)) == (422, "code_expired")


def test_only_one_of_concurrent_uses_of_a_code_succeeds(client: FlaskClient, inbox: Inbox) -> None:
    mailed_code = request_code(client, inbox)

    responses = run_concurrently(*[partial(submit_code, client, mailed_code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_concurrent_first_sign_ins_create_one_account(client: FlaskClient, inbox: Inbox) -> None:
    mailed_codes = [request_code(client, inbox) for _ in range(3)]

    responses = run_concurrently(*(partial(submit_code, client, code) for code in mailed_codes))

    assert [response.status_code for response in responses] == [200] * 3
    assert count_rows(User) == 1


def test_code_cannot_be_guessed_before_it_is_sent(
    client: FlaskClient, held_tasks: HeldTasks
) -> None:
    challenge_id = read_json(post_code_request(client))["challengeId"]

    assert read_error(submit_code(client, MailedCode(challenge_id, "000000")))[0] == 422


def test_codes_differ_between_challenges(client: FlaskClient, inbox: Inbox) -> None:
    for _ in range(4):
        post_code_request(client)

    assert len({read_code(message) for message in inbox}) > 1


def test_codes_are_rate_limited_per_address(client: FlaskClient, settings: Settings) -> None:
    settings.rate_limit_code_per_address = "1 per hour"
    post_code_request(client)

    assert read_error(post_code_request(client, EMAIL.upper())) == (429, "rate_limited")
    assert post_code_request(client, "grace@example.com").status_code == 200


def test_rate_limited_request_sends_no_mail(
    client: FlaskClient, settings: Settings, inbox: Inbox
) -> None:
    settings.rate_limit_code_per_address = "1 per hour"

    post_code_request(client)
    post_code_request(client)

    assert len(inbox) == count_rows(SignInChallenge) == 1


def test_database_outage_does_not_use_up_the_address_limit(
    client: FlaskClient, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    settings.rate_limit_code_per_address = "1 per hour"
    with monkeypatch.context() as patch:
        patch.setattr(db.session, "flush", Mock(side_effect=PoolTimeoutError))
        assert post_code_request(client).status_code == 503

    assert post_code_request(client).status_code == 200


def test_codes_are_rate_limited_per_client(client: FlaskClient, settings: Settings) -> None:
    settings.rate_limit_code_per_client = "1 per hour"
    post_code_request(client)

    assert read_error(post_code_request(client, "grace@example.com")) == (429, "rate_limited")
