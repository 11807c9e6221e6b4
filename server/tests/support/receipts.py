from tests.support.accounts import Account
from tests.support.client import read_json
from tests.support.payloads import Json


def submit_receipt(account: Account, store: str, receipt: str) -> Json:
    """Submit a receipt and return its state afterwards, as the app's polling reads it."""
    body = {"store": store, "receipt": receipt}
    submitted = read_json(account.client.post("/v1/subscription/receipts", json=body), 202)
    return get_receipt(account, submitted["id"])


def get_receipt(account: Account, receipt_id: str) -> Json:
    return dict(read_json(account.client.get(f"/v1/subscription/receipts/{receipt_id}")))


def get_tier(account: Account) -> str:
    return str(read_json(account.client.get("/v1/me"))["tier"])
