import re

from flask import flash, redirect, request, url_for
from werkzeug import Response

from legato.core.transactions import commit_transaction

ADMIN_PATH = re.compile(r"/admin/[\w/?&=-]*", re.ASCII)


def commit_and_redirect(message: str, url: str | None = None) -> Response:
    """Show `message` on `url`, which defaults to the page that held the submitted form."""
    commit_transaction()
    flash(message)
    return redirect(url or get_return_path(), 303)


def get_return_path() -> str:
    path = request.form.get("return_path", "")
    return path if ADMIN_PATH.fullmatch(path) else url_for("admin.reports.show_queue")
