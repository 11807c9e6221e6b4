"""The list of blocked terms."""

from uuid import UUID

from flask import Blueprint, render_template, request
from werkzeug import Response

from legato.admin.forms import BlockedTermsForm
from legato.admin.redirects import commit_and_redirect
from legato.admin.sessions import get_current_moderator
from legato.services.moderation import actions, review

blueprint = Blueprint("terms", __name__, url_prefix="/terms")


@blueprint.get("")
def show_terms() -> str:
    return render_terms(BlockedTermsForm())


@blueprint.post("")
def add_terms() -> Response | str:
    form = BlockedTermsForm(request.form)
    if not form.validate():
        return render_terms(form)
    added_count = actions.add_blocked_terms(get_current_moderator(), form.get_terms())
    noun = "term" if added_count == 1 else "terms"
    return commit_and_redirect(f"{added_count} new {noun} blocked.", request.path)


@blueprint.post("/<uuid:term_id>/remove")
def remove_term(term_id: UUID) -> Response:
    actions.remove_blocked_term(get_current_moderator(), term_id)
    return commit_and_redirect("The term is removed.")


def render_terms(form: BlockedTermsForm) -> str:
    return render_template("admin/terms.html", form=form, terms=review.list_blocked_terms())
