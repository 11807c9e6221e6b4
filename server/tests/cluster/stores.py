"""A private PostgreSQL and a private Redis on loopback ports."""

import os
import shutil
import signal
from pathlib import Path

import psycopg
import redis

from dev.database import connect_to_server
from tests.cluster.processes import Service, run_command
from tests.support.network import find_free_port

DATABASE_USER = "legato"


def find_postgres_program(name: str) -> Path:
    """Debian keeps the server's programs off the PATH."""
    if initdb_path := shutil.which("initdb"):
        return Path(initdb_path).resolve().with_name(name)
    paths = list(Path("/usr/lib/postgresql").glob("*/bin/initdb"))
    assert paths, "initdb not found: install the PostgreSQL server"
    return max(paths, key=lambda path: float(path.parents[1].name)).with_name(name)


def create_postgres(directory: Path) -> tuple[Service, str]:
    """Return the stopped service and the URL of its database."""
    # PostgreSQL refuses to run as root.
    user = "nobody" if os.geteuid() == 0 else None
    data_directory = directory / "postgres"
    data_directory.mkdir()
    if user:
        shutil.chown(data_directory, user)
    options = ["--auth=trust", "--no-locale", "--encoding=UTF8", f"--username={DATABASE_USER}"]
    initdb_path = find_postgres_program("initdb")
    run_command(initdb_path, *options, "--no-sync", data_directory, directory=directory, user=user)

    port = find_free_port()
    url = f"postgresql://{DATABASE_USER}@127.0.0.1:{port}/legato"

    def is_ready() -> bool:
        try:
            connect_to_server(url).close()
        except psycopg.OperationalError:
            return False
        return True

    service = Service(
        [
            find_postgres_program("postgres"),
            *("-D", data_directory, "-h", "127.0.0.1", "-p", str(port), "-k", ""),
        ],
        directory / "postgres.log",
        is_ready,
        user=user,
        # An immediate shutdown: every backend aborts, and the next start runs crash recovery.
        kill_signal=signal.SIGQUIT,
    )
    return service, url


def create_redis(directory: Path) -> tuple[Service, str]:
    """Return the stopped service and its URL. It keeps nothing across a restart."""
    port = find_free_port()
    url = f"redis://127.0.0.1:{port}/0"

    def is_ready() -> bool:
        try:
            with redis.Redis.from_url(url) as client:
                return bool(client.ping())
        except redis.RedisError:
            return False

    arguments = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return Service(arguments, directory / "redis.log", is_ready), url
