from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from sqlalchemy import event

from legato.core.extensions import db


@contextmanager
def record_statements() -> Iterator[list[str]]:
    """Yield a list that collects the SQL statements of this process."""
    statements: list[str] = []

    def append_statement(statement: str, **_: Any) -> None:
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", append_statement)
