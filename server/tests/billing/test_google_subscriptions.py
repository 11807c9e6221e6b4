import logging
from uuid import uuid4

import pytest
from flask.testing import FlaskClient

from legato.services.billing.verifier import StoreUnavailableError
from tests.billing.fake_google_play import FakeGooglePlay, create_push_body, create_push_token
from tests.support.accounts import Account, create_account
from tests.support.receipts import get_receipt, get_tier, submit_receipt
from tests.support.tasks import HeldTasks, run_task


def create_subscriber(google_play: FakeGooglePlay) -> Account:
    account = create_account()
    google_play.set_subscription("token")
    submit_receipt(account, "google", "token")
    return account


def send_push(
    client: FlaskClient, kind: str = "subscriptionNotification", *, token: str = "token"
) -> int:
    body = create_push_body(**{kind: {"purchaseToken": token}})
    headers = {"Authorization": f"Bearer {create_push_token()}"}
    return client.post("/webhooks/google", data=body, headers=headers).status_code


def test_valid_token_grants_pro_and_is_acknowledged(google_play: FakeGooglePlay) -> None:
    account = create_subscriber(google_play)

    assert get_tier(account) == "pro"
    assert google_play.acknowledged_tokens == ["token"]


@pytest.mark.parametrize(
    ("state", "days_left", "expected_reason"),
    [("CANCELED", -1, "expired"), ("EXPIRED", -1, "inactive"), ("PENDING", 30, "inactive")],
)
def test_unpaid_purchase_leaves_the_account_free(
    google_play: FakeGooglePlay, state: str, days_left: int, expected_reason: str
) -> None:
    account = create_account()
    google_play.set_subscription("token", state, days_left=days_left)

    assert submit_receipt(account, "google", "token")["refusalReason"] == expected_reason
    assert get_tier(account) == "free"


def test_purchase_of_another_account_is_refused_and_not_acknowledged(
    google_play: FakeGooglePlay,
) -> None:
    identifiers = {"obfuscatedExternalAccountId": str(uuid4())}
    google_play.set_subscription("token", externalAccountIdentifiers=identifiers)

    verification = submit_receipt(create_account(), "google", "token")

    assert verification["refusalReason"] == "otherAccount"
    assert google_play.acknowledged_tokens == []


def test_replaced_token_no_longer_grants_pro(google_play: FakeGooglePlay) -> None:
    first = create_subscriber(google_play)
    second = create_account()
    google_play.set_subscription("new-token", linkedPurchaseToken="token")

    submit_receipt(second, "google", "new-token")
    submit_receipt(first, "google", "token")

    assert (get_tier(first), get_tier(second)) == ("free", "pro")


def test_plan_change_keeps_the_same_account_on_pro(google_play: FakeGooglePlay) -> None:
    account = create_subscriber(google_play)
    google_play.set_subscription("new-token", linkedPurchaseToken="token")

    submit_receipt(account, "google", "new-token")

    assert get_tier(account) == "pro"


def test_replacement_bought_outside_the_app_keeps_pro_and_is_acknowledged(
    google_play: FakeGooglePlay, client: FlaskClient
) -> None:
    account = create_subscriber(google_play)
    google_play.set_subscription("new-token", linkedPurchaseToken="token")

    send_push(client, token="new-token")

    assert get_tier(account) == "pro"
    assert google_play.acknowledged_tokens == ["token", "new-token"]


def test_pending_payment_grants_pro_when_it_completes(
    google_play: FakeGooglePlay, client: FlaskClient
) -> None:
    account = create_account()
    google_play.set_subscription("token", "PENDING")
    submit_receipt(account, "google", "token")
    google_play.set_subscription("token", "ACTIVE")

    send_push(client)

    assert get_tier(account) == "pro"


def test_refund_ends_pro(google_play: FakeGooglePlay, client: FlaskClient) -> None:
    account = create_subscriber(google_play)
    google_play.set_subscription("token", "EXPIRED")

    send_push(client, "voidedPurchaseNotification")

    assert get_tier(account) == "free"


def test_outage_during_a_notification_downgrades_nobody(
    google_play: FakeGooglePlay, client: FlaskClient
) -> None:
    account = create_subscriber(google_play)
    google_play.failure_statuses["get_subscription"] = 503

    assert send_push(client) == 200
    assert get_tier(account) == "pro"


def test_receipt_is_verified_after_an_outage_outlasts_the_retries(
    google_play: FakeGooglePlay,
) -> None:
    account = create_account()
    google_play.set_subscription("token")
    google_play.failure_statuses["get_subscription"] = 503
    pending = submit_receipt(account, "google", "token")
    google_play.failure_statuses.clear()

    run_task("billing.enqueue_pending_work")

    assert pending["status"] == "pending"
    assert get_receipt(account, pending["id"])["status"] == "verified"


def test_failed_acknowledgement_is_retried(
    google_play: FakeGooglePlay, held_tasks: HeldTasks
) -> None:
    google_play.failure_statuses["acknowledge_subscription"] = 503
    create_subscriber(google_play)
    with pytest.raises(StoreUnavailableError):
        held_tasks.run_all()
    google_play.failure_statuses.clear()

    run_task("billing.enqueue_pending_work")
    held_tasks.run_all()

    assert google_play.acknowledged_tokens == ["token"]


def test_acknowledgement_that_google_refuses_is_not_enqueued_again(
    google_play: FakeGooglePlay, held_tasks: HeldTasks
) -> None:
    google_play.failure_statuses["acknowledge_subscription"] = 410
    create_subscriber(google_play)
    held_tasks.run_all()

    run_task("billing.enqueue_pending_work")

    assert held_tasks.messages == []


def test_debug_log_holds_no_purchase_token(
    google_play: FakeGooglePlay, caplog: pytest.LogCaptureFixture
) -> None:
    caplog.set_level(logging.WARNING, "werkzeug")
    caplog.set_level(logging.DEBUG)
    google_play.set_subscription("secret-purchase-token")

    submit_receipt(create_account(), "google", "secret-purchase-token")

    assert "secret-purchase-token" not in caplog.text


@pytest.mark.usefixtures("google_play")
def test_push_without_a_token_is_refused(client: FlaskClient) -> None:
    body = create_push_body(subscriptionNotification={"purchaseToken": "token"})

    assert client.post("/webhooks/google", data=body).status_code == 401


def test_push_gets_503_while_the_signing_keys_are_unavailable(
    google_play: FakeGooglePlay, client: FlaskClient
) -> None:
    google_play.failure_statuses["get_signing_keys"] = 503

    assert send_push(client) == 503
