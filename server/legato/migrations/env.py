"""Alembic's entry point, run by `flask db` inside an application context."""

from alembic import context
from sqlalchemy import text

from legato.core.extensions import db


def is_managed(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Celery's SQLAlchemy transport creates and owns the kombu tables."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


with db.engine.begin() as connection:
    # Building an index on a large table takes longer than a request may.
    connection.execute(text("SET LOCAL statement_timeout = 0"))
    context.configure(connection=connection, target_metadata=db.metadata, include_name=is_managed)
    context.run_migrations()
