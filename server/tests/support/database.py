from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from dev.database import create_database, drop_database, get_libpq_url
from dev.settings import DevSettings


@contextmanager
def use_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the server of DATABASE_URL."""
    database_url = get_libpq_url(DevSettings().database_url, f"legato_test_{uuid4().hex}")
    create_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
