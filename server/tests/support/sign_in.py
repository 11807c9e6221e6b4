"""The mailed-code flow, as the app performs it."""

from dataclasses import dataclass
from email.message import EmailMessage

from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from tests.support.client import read_json
from tests.support.smtp import read_code

EMAIL = "ada@example.com"


@dataclass(frozen=True)
class MailedCode:
    challenge_id: str
    code: str


def post_code_request(client: FlaskClient, email: str = EMAIL) -> TestResponse:
    return client.post("/v1/auth/code", json={"email": email})


def request_code(client: FlaskClient, inbox: list[EmailMessage], email: str = EMAIL) -> MailedCode:
    challenge = read_json(post_code_request(client, email))
    return MailedCode(challenge["challengeId"], read_code(inbox[-1]))


def submit_code(client: FlaskClient, mailed_code: MailedCode) -> TestResponse:
    body = {"challengeId": mailed_code.challenge_id, "code": mailed_code.code}
    return client.post("/v1/auth/sign-in", json=body)


def post_refresh(client: FlaskClient, refresh_token: str) -> TestResponse:
    return client.post("/v1/auth/refresh", json={"refreshToken": refresh_token})
