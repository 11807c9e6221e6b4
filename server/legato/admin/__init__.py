"""The moderation pages under /admin, and the operator's commands."""

from datetime import UTC, datetime, timedelta

from flask import Blueprint, Flask, render_template
from flask_limiter.errors import RateLimitExceeded
from flask_wtf.csrf import CSRFError, CSRFProtect  # type: ignore[import-untyped]
from werkzeug.exceptions import HTTPException

from legato.admin import accounts, commands, log, reports, sessions, terms
from legato.core.errors import ApiError
from legato.core.settings import Settings

URL_PREFIX = "/admin"
SESSION_LIFETIME = timedelta(hours=8)

csrf = CSRFProtect()
blueprint = Blueprint("admin", __name__, url_prefix=URL_PREFIX, template_folder="templates")
for section in (sessions, reports, accounts, terms, log):
    blueprint.register_blueprint(section.blueprint)
blueprint.before_request(sessions.require_moderator)
blueprint.before_request(csrf.protect)


def register_admin(app: Flask, settings: Settings) -> None:
    app.config.update(
        SESSION_COOKIE_NAME="legato_admin",
        SESSION_COOKIE_PATH=URL_PREFIX,
        SESSION_COOKIE_SAMESITE="Strict",
        SESSION_COOKIE_SECURE=settings.admin_cookie_secure,
        PERMANENT_SESSION_LIFETIME=SESSION_LIFETIME,
        # The API authenticates by header, so only this blueprint checks CSRF tokens.
        WTF_CSRF_CHECK_DEFAULT=False,
        WTF_CSRF_TIME_LIMIT=None,
    )
    csrf.init_app(app)
    app.register_blueprint(blueprint)
    app.cli.add_command(commands.moderator_commands)
    app.cli.add_command(commands.account_commands)


@blueprint.app_template_filter("utc_time")
def format_utc_time(value: datetime) -> str:
    return value.astimezone(UTC).strftime("%d %b %Y, %H:%M UTC").lstrip("0")


def render_error(title: str, message: str, status: int) -> tuple[str, int]:
    return render_template("admin/error.html", title=title, message=message), status


@blueprint.errorhandler(ApiError)
def render_refusal(error: ApiError) -> tuple[str, int]:
    return render_error("That didn't work", error.message, error.status)


@blueprint.errorhandler(CSRFError)
def render_csrf_error(_: CSRFError) -> tuple[str, int]:
    return render_error("This form has expired", "Nothing was changed. Please try again.", 400)


@blueprint.errorhandler(RateLimitExceeded)
def render_rate_limit_error(error: RateLimitExceeded) -> tuple[str, int]:
    message = f"The limit for sign-ins is {error.description}. Try again later."
    return render_error("Too many attempts", message, 429)


@blueprint.errorhandler(HTTPException)
def render_http_error(error: HTTPException) -> tuple[str, int]:
    return render_error(error.name, error.description or "", error.code or 500)
