"""The verifier of each store, held by the application."""

from collections.abc import Mapping

from flask import Flask, current_app

from legato.core.settings import Settings
from legato.models.billing import Store
from legato.services.billing.apple import AppleVerifier
from legato.services.billing.apple_jws import APPLE_ROOT_CA_G3_SHA256
from legato.services.billing.google import GoogleVerifier
from legato.services.billing.google_client import GOOGLE_ENDPOINTS, GooglePlayClient, ServiceAccount
from legato.services.billing.google_push import PushAuthenticator
from legato.services.billing.verifier import ReceiptVerifier

EXTENSION_NAME = "receipt_verifiers"

ReceiptVerifiers = Mapping[Store, ReceiptVerifier]


def register_verifiers(app: Flask, verifiers: ReceiptVerifiers) -> None:
    app.extensions[EXTENSION_NAME] = verifiers


def get_verifiers() -> ReceiptVerifiers:
    verifiers: ReceiptVerifiers = current_app.extensions[EXTENSION_NAME]
    return verifiers


def create_store_verifiers(settings: Settings) -> ReceiptVerifiers:
    """Create the verifier of each store that `settings` configures."""
    verifiers: dict[Store, ReceiptVerifier] = {}
    if apple := settings.apple:
        verifiers[Store.APPLE] = AppleVerifier(
            bundle_id=apple.bundle_id,
            app_apple_id=apple.app_id,
            root_sha256=APPLE_ROOT_CA_G3_SHA256,
            accepts_test_purchases=settings.accept_test_purchases,
        )
    if google := settings.google:
        account = ServiceAccount.model_validate_json(google.service_account_file.read_bytes())
        verifiers[Store.GOOGLE] = GoogleVerifier(
            client=GooglePlayClient(google.package_name, account, GOOGLE_ENDPOINTS),
            push_authenticator=PushAuthenticator(
                audience=google.push_audience,
                sender_email=google.push_sender_email,
                endpoints=GOOGLE_ENDPOINTS,
            ),
            accepts_test_purchases=settings.accept_test_purchases,
        )
    return verifiers
