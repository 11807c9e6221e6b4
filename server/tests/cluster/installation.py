"""The server, installed from its wheel outside the checkout as docs/deployment.md describes."""

import os
import secrets
import sys
from dataclasses import dataclass
from pathlib import Path

import requests

from tests.cluster.processes import Service, run_command
from tests.support.network import find_free_port

SERVER_DIRECTORY = Path(__file__).parents[2]
SEARCH_LIMIT_PER_HOUR = 4


def install_server(directory: Path) -> Path:
    """Return the `bin` directory of a new virtual environment."""
    environment_directory, wheel_directory = directory / "venv", directory / "dist"
    run_command(sys.executable, "-m", "venv", environment_directory, directory=directory)
    run_command(
        *("poetry", "install", "--only=main", "--no-root"),
        directory=SERVER_DIRECTORY,
        environment={**os.environ, "VIRTUAL_ENV": str(environment_directory)},
    )
    run_command(
        *("poetry", "build", "--format=wheel", f"--output={wheel_directory}"),
        directory=SERVER_DIRECTORY,
    )
    bin_directory = environment_directory / "bin"
    wheel_path = next(wheel_directory.glob("*.whl"))
    run_command(
        bin_directory / "pip", "install", "--no-index", "--no-deps", wheel_path, directory=directory
    )
    return bin_directory


def build_environment(
    database_url: str, redis_url: str, media_directory: Path, smtp_port: int
) -> dict[str, str]:
    """Nothing is inherited, so the processes see neither the checkout nor its settings."""
    return {
        "SECRET_KEY": secrets.token_urlsafe(48),
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "MEDIA_DIRECTORY": str(media_directory),
        "TRUSTED_PROXY_COUNT": "1",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "MAIL_SENDER": "no-reply@example.com",
        "OPERATOR_NAME": "Example Ltd",
        "OPERATOR_EMAIL": "support@example.com",
        "RATE_LIMIT_CODE_PER_CLIENT": "100000 per hour",
        "RATE_LIMIT_SIGN_IN": "100000 per hour",
        "RATE_LIMIT_SEARCH": f"{SEARCH_LIMIT_PER_HOUR} per hour",
    }


@dataclass(frozen=True)
class Instance:
    service: Service
    port: int

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"


@dataclass(frozen=True)
class Installation:
    bin_directory: Path
    working_directory: Path
    environment: dict[str, str]

    def migrate_database(self) -> None:
        run_command(
            *(self.bin_directory / "flask", "--app", "legato.wsgi", "db", "upgrade"),
            directory=self.working_directory,
            environment=self.environment,
        )

    def create_instance(self) -> Instance:
        port = find_free_port()
        service = self.create_service(
            f"api-{port}",
            *("gunicorn", "-c", "python:legato.gunicorn_config"),
            *("--bind", f"127.0.0.1:{port}", "legato.wsgi:app"),
        )
        instance = Instance(service, port)
        service.is_ready = lambda: is_instance_ready(instance)
        return instance

    def create_worker(self) -> Service:
        arguments = ("--quiet", "-A", "legato.worker", "worker", "--concurrency=2")
        return self.create_service("worker", "celery", *arguments)

    def create_scheduler(self) -> Service:
        return self.create_service("scheduler", "celery", "--quiet", "-A", "legato.worker", "beat")

    def create_service(self, name: str, program: str, *arguments: str) -> Service:
        return Service(
            [self.bin_directory / program, *arguments],
            self.working_directory / f"{name}.log",
            environment=self.environment,
        )


def is_instance_ready(instance: Instance) -> bool:
    try:
        return requests.get(f"{instance.url}/health/ready", timeout=10).ok
    except requests.RequestException:
        return False
