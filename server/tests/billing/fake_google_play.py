"""Google's token, signing key and Play Developer endpoints, served on the loopback interface."""

import json
import time
from base64 import b64encode
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from functools import cache
from threading import Thread
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from flask import Flask, abort, request
from jwt.algorithms import RSAAlgorithm
from pydantic import SecretStr
from werkzeug.serving import make_server

from legato.services.billing.google import GoogleVerifier
from legato.services.billing.google_client import GoogleEndpoints, GooglePlayClient, ServiceAccount
from legato.services.billing.google_push import PushAuthenticator
from legato.services.billing.verifier import MONTHLY_PRODUCT_ID

PACKAGE_NAME = "app.legato"
PUSH_AUDIENCE = "legato-notifications"
PUSH_SENDER_EMAIL = "push@example.com"


@cache
def get_rsa_key(name: str) -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def create_push_body(package_name: str = PACKAGE_NAME, /, **content: object) -> bytes:
    data = b64encode(json.dumps({"packageName": package_name, **content}).encode()).decode()
    return json.dumps({"message": {"messageId": str(uuid4()), "data": data}}).encode()


def create_push_token(key_name: str = "google", **overrides: object) -> str:
    claims = {
        "iss": "https://accounts.google.com",
        "aud": PUSH_AUDIENCE,
        "email": PUSH_SENDER_EMAIL,
        "email_verified": True,
        "exp": int(time.time()) + 3600,
    }
    key = jwt.Key.load(get_rsa_key(key_name), "RS256")
    return jwt.encode(claims | overrides, key, "RS256", headers={"kid": "1"})


class FakeGooglePlay:
    def __init__(self) -> None:
        self.subscriptions: dict[str, dict[str, object]] = {}
        self.acknowledged_tokens: list[str] = []
        self.access_tokens: list[str] = []
        self.failure_statuses: dict[str, int] = {}
        """HTTP status by handler name, returned in place of the handler's response."""
        self._server = make_server("127.0.0.1", 0, self._create_app())
        url = f"http://127.0.0.1:{self._server.port}"
        self.endpoints = GoogleEndpoints(
            publisher_url=url, token_url=f"{url}/token", signing_keys_url=f"{url}/certs"
        )

    @contextmanager
    def serve_requests(self) -> Iterator[None]:
        thread = Thread(target=self._server.serve_forever, kwargs={"poll_interval": 0.01})
        thread.start()
        try:
            yield
        finally:
            self._server.shutdown()
            thread.join()

    def create_verifier(self, *, accepts_test_purchases: bool = False) -> GoogleVerifier:
        pem = get_rsa_key("account").private_bytes(
            Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
        )
        account = ServiceAccount(
            client_email="api@example.com", private_key=SecretStr(pem.decode())
        )
        return GoogleVerifier(
            client=GooglePlayClient(PACKAGE_NAME, account, self.endpoints),
            push_authenticator=PushAuthenticator(
                audience=PUSH_AUDIENCE, sender_email=PUSH_SENDER_EMAIL, endpoints=self.endpoints
            ),
            accepts_test_purchases=accepts_test_purchases,
        )

    def set_subscription(
        self, token: str, state: str = "ACTIVE", *, days_left: int = 30, **overrides: object
    ) -> None:
        expiry_time = (datetime.now(UTC) + timedelta(days=days_left)).isoformat()
        self.subscriptions[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "startTime": "2025-01-01T10:00:00.123456789Z",
            "lineItems": [{"productId": MONTHLY_PRODUCT_ID, "expiryTime": expiry_time}],
            **overrides,
        }

    def _create_app(self) -> Flask:
        app = Flask(__name__)
        purchases_path = f"/applications/{PACKAGE_NAME}/purchases"

        @app.before_request
        def check_request() -> None:
            if status := self.failure_statuses.get(str(request.endpoint)):
                abort(status)
            bearer_token = request.authorization.token if request.authorization else None
            if request.path.startswith(purchases_path) and bearer_token not in self.access_tokens:
                abort(401)

        @app.post("/token")
        def issue_token() -> dict[str, object]:
            claims = jwt.decode(
                request.form["assertion"],
                jwt.Key.load(get_rsa_key("account").public_key(), "RS256"),
                algorithms=["RS256"],
                audience=self.endpoints.token_url,
            )
            assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
            self.access_tokens.append(str(uuid4()))
            return {"access_token": self.access_tokens[-1], "expires_in": 3600}

        @app.get("/certs")
        def get_signing_keys() -> dict[str, object]:
            key = RSAAlgorithm.to_jwk(get_rsa_key("google").public_key(), as_dict=True)
            return {"keys": [{**key, "kid": "1", "use": "sig", "alg": "RS256"}]}

        @app.get(f"{purchases_path}/subscriptionsv2/tokens/<token>")
        def get_subscription(token: str) -> dict[str, object]:
            return self.subscriptions.get(token) or abort(400)

        @app.post(f"{purchases_path}/subscriptions/{MONTHLY_PRODUCT_ID}/tokens/<token>:acknowledge")
        def acknowledge_subscription(token: str) -> dict[str, object]:
            self.acknowledged_tokens.append(token)
            self.subscriptions[token]["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
            return {}

        return app
