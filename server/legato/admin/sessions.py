"""Moderator sign-in and sign-out."""

from flask import Blueprint, g, redirect, render_template, request, session, url_for
from flask_limiter.util import get_remote_address
from werkzeug import Response

from legato.admin.forms import SignInForm
from legato.admin.redirects import commit_and_redirect
from legato.core.extensions import limiter
from legato.core.settings import get_settings
from legato.models.moderation import Moderator
from legato.services.moderation import moderators

SESSION_KEY = "moderator_session_key"
SIGN_IN_ENDPOINT = "admin.sessions.sign_in"

blueprint = Blueprint("sessions", __name__)


def require_moderator() -> Response | None:
    """Guard every route of the admin blueprint, so that a new one cannot omit the check."""
    session_key = session.get(SESSION_KEY)
    g.moderator = moderators.find_moderator_by_session(session_key) if session_key else None
    if g.moderator is None and request.endpoint != SIGN_IN_ENDPOINT:
        return redirect(url_for(SIGN_IN_ENDPOINT), 303)
    return None


def get_current_moderator() -> Moderator:
    moderator: Moderator = g.moderator
    return moderator


def get_sign_in_limit() -> str:
    return get_settings().rate_limit_admin_sign_in


def get_username_key() -> str:
    return "username:" + request.form.get("username", "").strip().lower()[:100]


@blueprint.route("/sign-in", methods=["GET", "POST"])
@limiter.limit(get_sign_in_limit, key_func=get_remote_address, methods=["POST"])
@limiter.limit(get_sign_in_limit, key_func=get_username_key, methods=["POST"])
def sign_in() -> Response | str:
    form = SignInForm(request.form)
    if request.method == "POST" and form.validate():
        username, password = form.username.data or "", form.password.data or ""
        moderator = moderators.authenticate_moderator(username, password)
        if moderator is not None:
            session.clear()
            session[SESSION_KEY] = moderator.session_key
            return redirect(url_for("admin.reports.show_queue"), 303)
        form.form_errors.append("The username or password is incorrect.")
    return render_template("admin/sign_in.html", form=form)


@blueprint.post("/sign-out")
def sign_out() -> Response:
    moderators.end_sessions(get_current_moderator())
    session.clear()
    return commit_and_redirect("You are signed out.", url_for(SIGN_IN_ENDPOINT))
