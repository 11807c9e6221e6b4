from flask import Blueprint
from sqlalchemy import select

from legato.core.extensions import db

blueprint = Blueprint("health", __name__, url_prefix="/health")


@blueprint.get("/live")
def get_liveness() -> dict[str, str]:
    return {"status": "ok"}


@blueprint.get("/ready")
def get_readiness() -> dict[str, str]:
    """Answer 503 while PostgreSQL is unreachable. Requests succeed without Redis."""
    db.session.execute(select(1))
    db.session.commit()
    return {"status": "ok"}
