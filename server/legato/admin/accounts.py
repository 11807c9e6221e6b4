"""Account look-up, suspension and reinstatement."""

from uuid import UUID

from flask import Blueprint, redirect, render_template, request, url_for
from werkzeug import Response

from legato.admin.forms import AccountSearchForm, SuspensionForm
from legato.admin.redirects import commit_and_redirect
from legato.admin.sessions import get_current_moderator
from legato.services.moderation import actions, review, targets

blueprint = Blueprint("accounts", __name__, url_prefix="/accounts")


@blueprint.get("")
def show_accounts() -> Response | str:
    form = AccountSearchForm(request.args)
    if "query" in request.args and form.validate():
        if user := review.find_account(form.query.data or ""):
            return redirect(url_for(".show_account", user_id=user.id), 303)
        form.form_errors.append("No account has that nickname or address.")
    page = review.list_suspended_accounts(request.args.get("cursor"))
    return render_template("admin/accounts.html", form=form, page=page)


@blueprint.get("/<uuid:user_id>")
def show_account(user_id: UUID) -> str:
    return render_account(user_id, SuspensionForm())


@blueprint.post("/<uuid:user_id>")
def suspend_account(user_id: UUID) -> Response | str:
    form = SuspensionForm(request.form)
    if not form.validate():
        return render_account(user_id, form)
    actions.suspend_user(get_current_moderator(), user_id, form.reason.data or "")
    return commit_and_redirect("The account is suspended.", request.path)


@blueprint.post("/<uuid:user_id>/reinstate")
def reinstate_account(user_id: UUID) -> Response:
    actions.reinstate_user(get_current_moderator(), user_id)
    return commit_and_redirect("The account is reinstated.")


def render_account(user_id: UUID, form: SuspensionForm) -> str:
    return render_template(
        "admin/account.html",
        user=review.get_account(user_id),
        form=form,
        hidden_content=targets.list_hidden_content(user_id),
        page=review.list_reports_about_user(user_id, request.args.get("cursor")),
    )
