"""The stores' notification endpoints. The app never calls them, so OpenAPI omits them."""

from flask import Blueprint, request

from legato.core.transactions import commit_transaction
from legato.models.billing import Store
from legato.services.billing.notifications import store_notification

blueprint = Blueprint("store_webhooks", __name__, url_prefix="/webhooks")


@blueprint.post("/<any(apple, google):store>")
def receive_notification(store: str) -> str:
    bearer_token = request.authorization.token if request.authorization else None
    store_notification(Store(store), request.get_data(), bearer_token)
    commit_transaction()
    return ""
