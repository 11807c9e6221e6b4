import json
import logging
import re
from collections.abc import Iterator
from email.message import EmailMessage
from io import StringIO

import pytest
from flask.testing import FlaskClient

from legato.api.v1 import media
from legato.core.logs import create_log_handler
from legato.core.settings import Settings
from tests.support.accounts import create_account, create_client
from tests.support.client import read_json
from tests.support.factories import create_drive, upload_image
from tests.support.sign_in import EMAIL, post_code_request, post_refresh, request_code, submit_code


@pytest.fixture
def log(caplog: pytest.LogCaptureFixture) -> Iterator[StringIO]:
    """The lines that production would write. The fake SMTP server logs to `mail.log`."""
    caplog.set_level(logging.INFO)
    caplog.set_level(logging.WARNING, "mail.log")
    stream = StringIO()
    handler = create_log_handler(stream)
    logging.root.addHandler(handler)
    yield stream
    logging.root.removeHandler(handler)


def test_request_is_logged_with_the_id_that_its_response_carries(
    client: FlaskClient, log: StringIO
) -> None:
    response = client.get("/v1/me")

    entry = json.loads(log.getvalue())
    assert (entry["route"], entry["status"]) == ("/v1/me", 401)
    assert entry["request_id"] == response.headers["X-Request-Id"]


@pytest.mark.parametrize(("request_id", "is_kept"), [("proxy-1", True), ('"} {"', False)])
def test_only_a_well_formed_request_id_is_kept(
    client: FlaskClient, request_id: str, is_kept: bool
) -> None:
    response = client.get("/health/live", headers={"X-Request-Id": request_id})

    assert (response.headers["X-Request-Id"] == request_id) is is_kept


def test_sign_in_logs_no_address_code_or_token(
    client: FlaskClient, inbox: list[EmailMessage], log: StringIO
) -> None:
    mailed_code = request_code(client, inbox)
    result = read_json(submit_code(client, mailed_code))
    create_client(result["accessToken"]).get("/v1/me")
    post_refresh(client, result["refreshToken"])

    for secret in (EMAIL, result["accessToken"], result["refreshToken"]):
        assert secret not in log.getvalue()
    assert not re.search(rf"(?<![\w.]){mailed_code.code}\b", log.getvalue())


def test_logs_hold_no_route_or_image_url(log: StringIO) -> None:
    account = create_account()
    drive, image_url = create_drive(account), upload_image(account)
    account.client.get(image_url)

    assert drive["polyline"][0] not in log.getvalue()
    assert image_url not in log.getvalue()


def test_unexpected_failure_is_logged_without_the_path(
    client: FlaskClient, log: StringIO, monkeypatch: pytest.MonkeyPatch
) -> None:
    image_url = upload_image(create_account())
    monkeypatch.setattr(media, "send_image", lambda _: 1 / 0)

    client.get(image_url)

    assert "ZeroDivisionError" in log.getvalue()
    assert image_url not in log.getvalue()


def test_exceeded_rate_limit_is_logged_without_the_client_address(
    client: FlaskClient, log: StringIO, settings: Settings
) -> None:
    settings.rate_limit_code_per_client = "1 per hour"
    post_code_request(client)

    assert post_code_request(client).status_code == 429
    assert "127.0.0.1" not in log.getvalue()
