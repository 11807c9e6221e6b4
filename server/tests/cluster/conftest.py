"""The cluster tests run the production entry points and use no service of the machine."""

from collections.abc import Iterator
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from dev.database import create_database
from tests.cluster.cluster import Cluster
from tests.cluster.installation import Installation, build_environment, install_server
from tests.cluster.processes import run_service
from tests.cluster.stores import create_postgres, create_redis
from tests.support.smtp import FakeSmtpServer

REPORTED_LOG_BYTES = 4000


@pytest.fixture(autouse=True)
def settings(cluster: Cluster) -> Iterator[None]:
    """Replaces the in-process application. pytest shows the printed logs after a failure."""
    yield
    for path in sorted(cluster.installation.working_directory.glob("*.log")):
        print(f"--- {path.name}\n{path.read_text()[-REPORTED_LOG_BYTES:]}")


@pytest.fixture(scope="session")
def cluster(smtp_server: FakeSmtpServer) -> Iterator[Cluster]:
    with ExitStack() as stack:
        # Not pytest's directory, which PostgreSQL's unprivileged user could not enter.
        directory = Path(stack.enter_context(TemporaryDirectory(prefix="legato-cluster-")))
        directory.chmod(0o755)
        postgres, database_url = create_postgres(directory)
        redis, redis_url = create_redis(directory)
        stack.enter_context(run_service(postgres))
        stack.enter_context(run_service(redis))
        create_database(database_url)

        environment = build_environment(
            database_url, redis_url, directory / "media", smtp_server.port
        )
        installation = Installation(install_server(directory), directory, environment)
        installation.migrate_database()
        instances = (installation.create_instance(), installation.create_instance())
        worker, scheduler = installation.create_worker(), installation.create_scheduler()
        for service in (worker, scheduler, *(instance.service for instance in instances)):
            stack.enter_context(run_service(service))
        yield Cluster(installation, postgres, redis, instances, worker, scheduler, smtp_server)
