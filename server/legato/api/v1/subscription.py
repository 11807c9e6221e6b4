from legato.api.current_user import get_current_user
from legato.api.routing import Router
from legato.core.rate_limits import RateLimit
from legato.schemas.base import IdPath
from legato.schemas.subscription import ReceiptSubmission, ReceiptVerification
from legato.services.billing import receipts

router = Router("subscription")


@router.post("/subscription/receipts", status=202, rate_limit=RateLimit.RECEIPT)
def submit_receipt(body: ReceiptSubmission) -> ReceiptVerification:
    """Queue a receipt for verification. Poll it until its status is no longer pending."""
    receipt = receipts.store_receipt(get_current_user().id, body.store, body.receipt)
    return ReceiptVerification.model_validate(receipt)


@router.get("/subscription/receipts/<id>")
def get_receipt(path: IdPath) -> ReceiptVerification:
    receipt = receipts.get_own_receipt(get_current_user().id, path.id)
    return ReceiptVerification.model_validate(receipt)
