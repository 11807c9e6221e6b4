from datetime import timedelta

import pytest
from sqlalchemy import select, update

from legato.core.clock import get_utc_now
from legato.core.extensions import db
from legato.core.settings import AppleSettings, Settings
from legato.models.billing import Receipt, Store
from legato.services.billing.registry import create_store_verifiers
from legato.services.billing.verifier import ReceiptRefusedError
from tests.billing.fake_app_store import APP_APPLE_ID, BUNDLE_ID, FakeAppStore
from tests.support.accounts import create_account
from tests.support.client import read_error
from tests.support.receipts import get_receipt, get_tier, submit_receipt
from tests.support.tasks import HeldTasks, run_task

RECEIPT = "fake:legato.pro.monthly:1"


def test_receipt_is_pending_until_a_worker_verifies_it(held_tasks: HeldTasks) -> None:
    account = create_account()
    pending = submit_receipt(account, "apple", RECEIPT)
    tier_while_pending = get_tier(account)

    held_tasks.run_all()

    assert (pending["status"], tier_while_pending) == ("pending", "free")
    assert (get_receipt(account, pending["id"])["status"], get_tier(account)) == ("verified", "pro")


@pytest.mark.usefixtures("held_tasks")
def test_repeated_submission_shares_the_pending_receipt() -> None:
    account = create_account()

    assert submit_receipt(account, "apple", RECEIPT) == submit_receipt(account, "apple", RECEIPT)


def test_broker_message_holds_only_the_receipt_id(held_tasks: HeldTasks) -> None:
    pending = submit_receipt(create_account(), "apple", RECEIPT)

    assert held_tasks.messages == [("billing.verify_receipt", (pending["id"],))]


def test_receipt_of_another_account_is_not_found() -> None:
    receipt_id = submit_receipt(create_account(), "apple", RECEIPT)["id"]

    response = create_account().client.get(f"/v1/subscription/receipts/{receipt_id}")

    assert read_error(response) == (404, "not_found")


@pytest.mark.usefixtures("app_store")
def test_unconfigured_store_answers_503_so_that_the_app_keeps_the_receipt() -> None:
    body = {"store": "google", "receipt": "token"}

    response = create_account().client.post("/v1/subscription/receipts", json=body)

    assert read_error(response) == (503, "service_unavailable")


@pytest.mark.parametrize(
    "receipt", [RECEIPT, FakeAppStore().sign_transaction()], ids=["fake", "generated chain"]
)
def test_production_verifier_refuses_development_receipts(settings: Settings, receipt: str) -> None:
    settings.apple = AppleSettings(bundle_id=BUNDLE_ID, app_id=APP_APPLE_ID)

    with pytest.raises(ReceiptRefusedError):
        create_store_verifiers(settings)[Store.APPLE].verify_receipt(receipt)


def test_pruning_keeps_old_receipts_that_are_still_pending(held_tasks: HeldTasks) -> None:
    account = create_account()
    submit_receipt(account, "apple", RECEIPT)
    held_tasks.run_all()
    pending = submit_receipt(account, "apple", RECEIPT)
    db.session.execute(update(Receipt).values(created_at=get_utc_now() - timedelta(days=31)))
    db.session.commit()

    run_task("billing.delete_finished_work")

    assert [str(item) for item in db.session.scalars(select(Receipt.id))] == [pending["id"]]
