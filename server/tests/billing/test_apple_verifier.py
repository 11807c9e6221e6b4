import jwt
import pytest

from legato.models.billing import PurchaseState, RefusalReason
from legato.services.billing.verifier import MONTHLY_PRODUCT_ID, ReceiptRefusedError
from tests.billing.fake_app_store import FakeAppStore, get_epoch_ms


def get_refusal_reason(store: FakeAppStore, receipt: str) -> RefusalReason:
    with pytest.raises(ReceiptRefusedError) as refusal:
        store.create_verifier().verify_receipt(receipt)
    return refusal.value.reason


def test_signed_transaction_becomes_a_purchase(app_store: FakeAppStore) -> None:
    expires_at_ms = get_epoch_ms(days_from_now=30)
    receipt = app_store.sign_transaction(expiresDate=expires_at_ms, appAccountToken="account")

    purchase = app_store.create_verifier().verify_receipt(receipt)

    assert purchase.purchase_id == "2000000001"
    assert purchase.product_id == MONTHLY_PRODUCT_ID
    assert purchase.state is PurchaseState.ACTIVE
    assert purchase.account_id == "account"
    assert round(purchase.expires_at.timestamp() * 1000) == expires_at_ms


def test_chain_to_another_root_is_refused(app_store: FakeAppStore) -> None:
    receipt = FakeAppStore().sign_transaction()

    assert get_refusal_reason(app_store, receipt) is RefusalReason.INVALID


@pytest.mark.parametrize("forged_count", [0, 1, 2])
def test_forged_key_and_certificates_under_the_pinned_root_are_refused(
    app_store: FakeAppStore, forged_count: int
) -> None:
    forger = FakeAppStore()
    forger.chain[forged_count:] = app_store.chain[forged_count:]

    assert get_refusal_reason(app_store, forger.sign_transaction()) is RefusalReason.INVALID


@pytest.mark.parametrize("missing_oid", ["leaf_oid", "intermediate_oid"])
def test_certificate_without_the_app_store_extension_is_refused(missing_oid: str) -> None:
    store = FakeAppStore(**{missing_oid: None})

    assert get_refusal_reason(store, store.sign_transaction()) is RefusalReason.INVALID


@pytest.mark.parametrize("certificate_count", [0, 2, 4])
def test_chain_of_another_length_is_refused(
    app_store: FakeAppStore, certificate_count: int
) -> None:
    app_store.chain = (app_store.chain * 2)[:certificate_count]

    assert get_refusal_reason(app_store, app_store.sign_transaction()) is RefusalReason.INVALID


@pytest.mark.parametrize("days_from_now", [-400, 400])
def test_signature_outside_the_certificate_validity_is_refused(
    app_store: FakeAppStore, days_from_now: int
) -> None:
    receipt = app_store.sign_transaction(signedDate=get_epoch_ms(days_from_now=days_from_now))

    assert get_refusal_reason(app_store, receipt) is RefusalReason.INVALID


def test_replaced_payload_is_refused(app_store: FakeAppStore) -> None:
    header, _, signature = app_store.sign_transaction().split(".")
    _, payload, _ = app_store.sign_transaction(originalTransactionId="9").split(".")

    assert get_refusal_reason(app_store, f"{header}.{payload}.{signature}") is RefusalReason.INVALID


def test_unsigned_transaction_is_refused(app_store: FakeAppStore) -> None:
    signed = app_store.sign_transaction()
    claims = jwt.decode(signed, options={"verify_signature": False})
    headers = {"x5c": jwt.get_unverified_header(signed)["x5c"]}

    receipt = jwt.encode(claims, "", algorithm="none", headers=headers)

    assert get_refusal_reason(app_store, receipt) is RefusalReason.INVALID


@pytest.mark.parametrize("receipt", ["", "..", "a.b.c", "é", "e30.e30."])
def test_malformed_receipt_is_refused(app_store: FakeAppStore, receipt: str) -> None:
    assert get_refusal_reason(app_store, receipt) is RefusalReason.INVALID


def test_sandbox_transaction_is_refused_by_default(app_store: FakeAppStore) -> None:
    receipt = app_store.sign_transaction(environment="Sandbox")

    assert get_refusal_reason(app_store, receipt) is RefusalReason.TEST_PURCHASE


def test_sandbox_transaction_is_accepted_when_configured(app_store: FakeAppStore) -> None:
    verifier = app_store.create_verifier(accepts_test_purchases=True)

    purchase = verifier.verify_receipt(app_store.sign_transaction(environment="Sandbox"))

    assert purchase.state is PurchaseState.ACTIVE


@pytest.mark.parametrize("overrides", [{"bundleId": "app.other"}, {"appAppleId": 1}])
def test_notification_for_another_app_is_refused(
    app_store: FakeAppStore, overrides: dict[str, object]
) -> None:
    body = app_store.create_notification(app_store.sign_transaction(), "DID_RENEW", **overrides)

    with pytest.raises(ReceiptRefusedError) as refusal:
        app_store.create_verifier().authenticate_notification(body, None)

    assert refusal.value.reason is RefusalReason.OTHER_APP


def test_notification_without_a_transaction_is_ignored(app_store: FakeAppStore) -> None:
    body = app_store.create_notification(None, "TEST")

    assert app_store.create_verifier().authenticate_notification(body, None) is None


def test_forged_transaction_in_an_authentic_notification_is_refused(
    app_store: FakeAppStore,
) -> None:
    verifier = app_store.create_verifier()
    body = app_store.create_notification(FakeAppStore().sign_transaction())
    notification = verifier.authenticate_notification(body, None)
    assert notification

    with pytest.raises(ReceiptRefusedError):
        verifier.verify_notification(notification.payload)
