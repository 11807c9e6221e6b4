from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from flask.testing import FlaskClient
from sqlalchemy import func, select

from legato.core.clock import get_utc_now
from legato.core.extensions import db
from legato.models.billing import Subscription
from legato.services.billing.verifier import ANNUAL_PRODUCT_ID
from tests.billing.fake_app_store import FakeAppStore, get_epoch_ms
from tests.support.accounts import Account, create_account
from tests.support.client import read_json
from tests.support.concurrency import run_concurrently
from tests.support.receipts import get_tier, submit_receipt
from tests.support.tasks import HeldTasks

YESTERDAY_MS = get_epoch_ms(days_from_now=-1)


def send_notification(client: FlaskClient, body: bytes) -> None:
    assert client.post("/webhooks/apple", data=body).status_code == 200


def create_refund(app_store: FakeAppStore, **claims: object) -> bytes:
    transaction = app_store.sign_transaction(revocationDate=YESTERDAY_MS, **claims)
    return app_store.create_notification(transaction, "REFUND")


def get_pro_day_count(account: Account) -> int:
    expires_at = datetime.fromisoformat(read_json(account.client.get("/v1/me"))["proExpiresAt"])
    return round((expires_at - get_utc_now()) / timedelta(days=1))


def test_valid_receipt_grants_pro_until_its_expiry(app_store: FakeAppStore) -> None:
    account = create_account()
    receipt = app_store.sign_transaction(appAccountToken=str(account.id).upper())

    verification = submit_receipt(account, "apple", receipt)

    assert verification["status"] == "verified"
    assert get_tier(account) == "pro"
    assert get_pro_day_count(account) == 30


@pytest.mark.parametrize(
    ("claims", "expected_reason"),
    [
        ({"expiresDate": YESTERDAY_MS}, "expired"),
        ({"revocationDate": YESTERDAY_MS}, "refunded"),
        ({"isUpgraded": True}, "inactive"),
        ({"bundleId": "app.other"}, "otherApp"),
        ({"productId": "other.product"}, "otherApp"),
        ({"appAccountToken": str(uuid4())}, "otherAccount"),
        ({"environment": "Xcode"}, "testPurchase"),
        ({"expiresDate": None}, "invalid"),
    ],
)
def test_refused_receipt_leaves_the_account_free(
    app_store: FakeAppStore, claims: dict[str, object], expected_reason: str
) -> None:
    account = create_account()

    verification = submit_receipt(account, "apple", app_store.sign_transaction(**claims))

    assert (verification["status"], verification["refusalReason"]) == ("refused", expected_reason)
    assert get_tier(account) == "free"


@pytest.mark.usefixtures("app_store")
def test_forged_receipt_leaves_the_account_free() -> None:
    account = create_account()

    verification = submit_receipt(account, "apple", FakeAppStore().sign_transaction())

    assert verification["refusalReason"] == "invalid"
    assert get_tier(account) == "free"


def test_receipt_replayed_by_another_account_is_refused(app_store: FakeAppStore) -> None:
    buyer, other = create_account(), create_account()
    receipt = app_store.sign_transaction()
    submit_receipt(buyer, "apple", receipt)

    verification = submit_receipt(other, "apple", receipt)

    assert verification["refusalReason"] == "otherAccount"
    assert (get_tier(buyer), get_tier(other)) == ("pro", "free")


def test_concurrent_claims_of_one_purchase_grant_one_account(app_store: FakeAppStore) -> None:
    first, second = create_account(), create_account()
    receipt = app_store.sign_transaction()

    run_concurrently(
        lambda: submit_receipt(first, "apple", receipt),
        lambda: submit_receipt(second, "apple", receipt),
    )

    assert sorted([get_tier(first), get_tier(second)]) == ["free", "pro"]


def test_annual_purchase_uses_up_the_trial(app_store: FakeAppStore) -> None:
    account = create_account()

    submit_receipt(account, "apple", app_store.sign_transaction(productId=ANNUAL_PRODUCT_ID))

    assert read_json(account.client.get("/v1/me"))["isTrialAvailable"] is False


def test_renewal_extends_pro(app_store: FakeAppStore, client: FlaskClient) -> None:
    account = create_account()
    submit_receipt(account, "apple", app_store.sign_transaction())
    renewal = app_store.sign_transaction(
        purchaseDate=YESTERDAY_MS, expiresDate=get_epoch_ms(days_from_now=60)
    )

    send_notification(client, app_store.create_notification(renewal))

    assert get_pro_day_count(account) == 60


def test_refund_ends_pro(app_store: FakeAppStore, client: FlaskClient) -> None:
    account = create_account()
    submit_receipt(account, "apple", app_store.sign_transaction(signedDate=YESTERDAY_MS))

    send_notification(client, create_refund(app_store))

    assert get_tier(account) == "free"


def test_receipt_saved_before_a_refund_is_refused(
    app_store: FakeAppStore, client: FlaskClient
) -> None:
    account = create_account()
    saved_receipt = app_store.sign_transaction(signedDate=YESTERDAY_MS)
    send_notification(client, create_refund(app_store))

    assert submit_receipt(account, "apple", saved_receipt)["refusalReason"] == "refunded"
    assert get_tier(account) == "free"


def test_refunded_receipt_stays_refused_after_its_account_is_deleted(
    app_store: FakeAppStore, client: FlaskClient
) -> None:
    buyer, new_account = create_account(), create_account()
    saved_receipt = app_store.sign_transaction(signedDate=YESTERDAY_MS)
    submit_receipt(buyer, "apple", saved_receipt)
    send_notification(client, create_refund(app_store))
    buyer.client.delete("/v1/me")

    assert submit_receipt(new_account, "apple", saved_receipt)["refusalReason"] == "refunded"


def test_reversed_refund_restores_pro(app_store: FakeAppStore, client: FlaskClient) -> None:
    account = create_account()
    owner = {"appAccountToken": str(account.id)}
    send_notification(client, create_refund(app_store, signedDate=YESTERDAY_MS, **owner))
    reversal = app_store.create_notification(app_store.sign_transaction(**owner), "REFUND_REVERSED")

    send_notification(client, reversal)

    assert get_tier(account) == "pro"


def test_refund_of_an_earlier_period_keeps_the_current_one(
    app_store: FakeAppStore, client: FlaskClient
) -> None:
    account = create_account()
    submit_receipt(account, "apple", app_store.sign_transaction(purchaseDate=YESTERDAY_MS))

    send_notification(client, create_refund(app_store))

    assert get_tier(account) == "pro"


def sign_lapsed_transaction(app_store: FakeAppStore, account: Account, **overrides: object) -> str:
    return app_store.sign_transaction(
        expiresDate=YESTERDAY_MS, appAccountToken=str(account.id), **overrides
    )


def send_grace_period(app_store: FakeAppStore, client: FlaskClient, account: Account) -> None:
    failed_renewal = app_store.create_notification(
        sign_lapsed_transaction(app_store, account, signedDate=YESTERDAY_MS),
        "DID_FAIL_TO_RENEW",
        signedRenewalInfo=app_store.sign_payload(
            gracePeriodExpiresDate=get_epoch_ms(days_from_now=15)
        ),
    )
    send_notification(client, failed_renewal)


def test_grace_period_keeps_pro_through_a_restore(
    app_store: FakeAppStore, client: FlaskClient
) -> None:
    account = create_account()
    send_grace_period(app_store, client, account)

    submit_receipt(account, "apple", sign_lapsed_transaction(app_store, account))

    assert get_pro_day_count(account) == 15


def test_grace_period_delivered_after_a_restore_grants_pro(
    app_store: FakeAppStore, client: FlaskClient
) -> None:
    account = create_account()
    submit_receipt(account, "apple", sign_lapsed_transaction(app_store, account))

    send_grace_period(app_store, client, account)

    assert get_pro_day_count(account) == 15


def test_renewal_for_a_deleted_account_stores_no_subscription(
    app_store: FakeAppStore, client: FlaskClient
) -> None:
    renewal = app_store.sign_transaction(appAccountToken=str(uuid4()))

    send_notification(client, app_store.create_notification(renewal))

    assert db.session.scalar(select(func.count()).select_from(Subscription)) == 0


def test_redelivered_notification_is_queued_once(
    app_store: FakeAppStore, client: FlaskClient, held_tasks: HeldTasks
) -> None:
    body = app_store.create_notification(app_store.sign_transaction())

    send_notification(client, body)
    send_notification(client, body)

    assert len(held_tasks.messages) == 1


@pytest.mark.usefixtures("app_store")
@pytest.mark.parametrize(
    "body", [create_refund(FakeAppStore()), b"", b"\xff"], ids=["other root", "empty", "binary"]
)
def test_forged_notification_is_refused(client: FlaskClient, body: bytes) -> None:
    assert client.post("/webhooks/apple", data=body).status_code == 401
