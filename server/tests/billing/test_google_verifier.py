import pytest

from legato.models.billing import PurchaseState, RefusalReason
from legato.services.billing.verifier import ReceiptRefusedError, StoreUnavailableError
from tests.billing.fake_google_play import FakeGooglePlay, create_push_body, create_push_token

RENEWAL = {"purchaseToken": "token", "notificationType": 2}


@pytest.mark.parametrize(
    ("google_state", "expected_state"),
    [
        ("ACTIVE", PurchaseState.ACTIVE),
        ("IN_GRACE_PERIOD", PurchaseState.ACTIVE),
        ("CANCELED", PurchaseState.ACTIVE),
        ("PENDING", PurchaseState.INACTIVE),
        ("ON_HOLD", PurchaseState.INACTIVE),
        ("PAUSED", PurchaseState.INACTIVE),
        ("EXPIRED", PurchaseState.INACTIVE),
        ("PENDING_PURCHASE_CANCELED", PurchaseState.INACTIVE),
        ("ADDED_IN_A_LATER_VERSION", PurchaseState.INACTIVE),
    ],
)
def test_subscription_state_decides_the_purchase_state(
    google_play: FakeGooglePlay, google_state: str, expected_state: PurchaseState
) -> None:
    google_play.set_subscription("token", google_state)

    assert google_play.create_verifier().verify_receipt("token").state is expected_state


@pytest.mark.parametrize("receipt", ["unknown", "token?x=1", "token#x", "../tokens/token", ".."])
def test_unknown_purchase_token_is_refused(google_play: FakeGooglePlay, receipt: str) -> None:
    google_play.set_subscription("token")

    with pytest.raises(ReceiptRefusedError) as refusal:
        google_play.create_verifier().verify_receipt(receipt)

    assert refusal.value.reason is RefusalReason.INVALID


def test_test_purchase_is_refused_by_default(google_play: FakeGooglePlay) -> None:
    google_play.set_subscription("token", testPurchase={})

    with pytest.raises(ReceiptRefusedError) as refusal:
        google_play.create_verifier().verify_receipt("token")

    assert refusal.value.reason is RefusalReason.TEST_PURCHASE


@pytest.mark.parametrize("handler_name", ["issue_token", "get_subscription"])
@pytest.mark.parametrize("status", [401, 403, 429, 500, 503])
def test_error_status_is_an_outage_and_not_a_refusal(
    google_play: FakeGooglePlay, handler_name: str, status: int
) -> None:
    google_play.failure_statuses[handler_name] = status

    with pytest.raises(StoreUnavailableError):
        google_play.create_verifier().verify_receipt("token")


def test_unreadable_response_is_an_outage(google_play: FakeGooglePlay) -> None:
    google_play.set_subscription("token", lineItems=[])

    with pytest.raises(StoreUnavailableError):
        google_play.create_verifier().verify_receipt("token")


def test_access_token_is_reused(google_play: FakeGooglePlay) -> None:
    google_play.set_subscription("token")
    verifier = google_play.create_verifier()

    verifier.verify_receipt("token")
    verifier.verify_receipt("token")

    assert len(google_play.access_tokens) == 1


def test_revoked_access_token_is_replaced_on_the_retry(google_play: FakeGooglePlay) -> None:
    google_play.set_subscription("token")
    verifier = google_play.create_verifier()
    verifier.verify_receipt("token")
    google_play.access_tokens.clear()
    with pytest.raises(StoreUnavailableError):
        verifier.verify_receipt("token")

    assert verifier.verify_receipt("token").state is PurchaseState.ACTIVE


@pytest.mark.parametrize(
    "overrides",
    [
        {"key_name": "forger"},
        {"iss": "https://example.com"},
        {"aud": "another-service"},
        {"email": "another@example.com"},
        {"email_verified": False},
        {"exp": 1},
    ],
    ids=str,
)
def test_push_with_an_invalid_token_is_refused(
    google_play: FakeGooglePlay, overrides: dict[str, str]
) -> None:
    body = create_push_body(subscriptionNotification=RENEWAL)

    with pytest.raises(ReceiptRefusedError):
        google_play.create_verifier().authenticate_notification(
            body, create_push_token(**overrides)
        )


def test_push_for_another_package_is_refused(google_play: FakeGooglePlay) -> None:
    body = create_push_body("app.other", subscriptionNotification=RENEWAL)

    with pytest.raises(ReceiptRefusedError) as refusal:
        google_play.create_verifier().authenticate_notification(body, create_push_token())

    assert refusal.value.reason is RefusalReason.OTHER_APP


def test_push_that_names_no_subscription_is_ignored(google_play: FakeGooglePlay) -> None:
    body = create_push_body(testNotification={"version": "1.0"})

    notification = google_play.create_verifier().authenticate_notification(
        body, create_push_token()
    )

    assert notification is None
