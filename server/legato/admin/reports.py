"""The report queue, and the actions on reported content."""

from uuid import UUID

from flask import Blueprint, render_template, request
from werkzeug import Response

from legato.admin.redirects import commit_and_redirect
from legato.admin.sessions import get_current_moderator
from legato.models.moderation import ReportStatus, ReportTargetType
from legato.services.moderation import actions, review
from legato.services.moderation.targets import Target

CONTENT_RULE = "/content/<any(drive, comment):target_type>/<uuid:target_id>"

blueprint = Blueprint("reports", __name__)


@blueprint.get("/")
def show_queue() -> str:
    status = request.args.get("status", ReportStatus.OPEN, type=ReportStatus)
    return render_template(
        "admin/queue.html",
        status=status,
        open_count=review.count_open_reports(),
        page=review.list_reports_by_status(status, request.args.get("cursor")),
    )


@blueprint.get("/reports/<uuid:report_id>/image")
def get_snapshot_image(report_id: UUID) -> Response:
    return Response(review.get_snapshot_image(report_id), mimetype="image/jpeg")


@blueprint.post("/reports/<uuid:report_id>/dismiss")
def dismiss_report(report_id: UUID) -> Response:
    actions.dismiss_report(get_current_moderator(), report_id)
    return commit_and_redirect("The report is dismissed.")


@blueprint.post(f"{CONTENT_RULE}/hide")
def hide_content(target_type: str, target_id: UUID) -> Response:
    target = Target(ReportTargetType(target_type), target_id)
    actions.set_content_hidden(get_current_moderator(), target, is_hidden=True)
    return commit_and_redirect(f"The {target_type} is hidden.")


@blueprint.post(f"{CONTENT_RULE}/restore")
def restore_content(target_type: str, target_id: UUID) -> Response:
    target = Target(ReportTargetType(target_type), target_id)
    actions.set_content_hidden(get_current_moderator(), target, is_hidden=False)
    return commit_and_redirect(f"The {target_type} is restored.")
