"""The log of moderators' actions."""

from flask import Blueprint, render_template, request

from legato.services.moderation import review

blueprint = Blueprint("log", __name__, url_prefix="/log")


@blueprint.get("")
def show_log() -> str:
    return render_template("admin/log.html", page=review.list_actions(request.args.get("cursor")))
