from legato.api.current_user import get_current_user
from legato.api.routing import Router
from legato.core.rate_limits import RateLimit
from legato.schemas.reports import ReportSubmission
from legato.services.moderation import reports

router = Router("reports")


@router.post("/reports", rate_limit=RateLimit.REPORT)
def create_report(body: ReportSubmission) -> None:
    """Report a user, drive or comment. A reported drive or comment is hidden from the reporter."""
    reports.create_report(get_current_user().id, body)
