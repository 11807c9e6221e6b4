"""The public web pages, and the layout and styles that the moderation pages reuse."""

from flask import Blueprint, render_template

from legato.core.settings import get_settings

blueprint = Blueprint("web", __name__, template_folder="templates", static_folder="static")


@blueprint.context_processor
def get_operator_details() -> dict[str, str]:
    settings = get_settings()
    return {"operator_name": settings.operator_name, "operator_email": settings.operator_email}


@blueprint.get("/terms")
def show_terms() -> str:
    return render_template("legal/terms.html")


@blueprint.get("/privacy")
def show_privacy() -> str:
    return render_template("legal/privacy.html")


@blueprint.get("/support")
def show_support() -> str:
    return render_template("legal/support.html")
