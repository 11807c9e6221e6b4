"""Each test process gets a temporary database on the PostgreSQL server of DATABASE_URL."""

from collections.abc import Iterator
from email.message import EmailMessage
from pathlib import Path

import flask_migrate
import pytest
from flask import Flask
from flask.testing import FlaskClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from dev.fake_verifier import create_fake_verifiers
from dev.settings import DevSettings
from legato.app import create_app
from legato.core.extensions import db, limiter
from legato.core.settings import Settings, get_settings
from legato.core.task_queue import celery_app
from tests.support.client import IsolatedClient
from tests.support.database import use_temporary_database
from tests.support.smtp import FakeSmtpServer
from tests.support.tasks import HeldTasks

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def smtp_server() -> Iterator[FakeSmtpServer]:
    with FakeSmtpServer() as server:
        yield server


@pytest.fixture(scope="session")
def app(smtp_server: FakeSmtpServer) -> Iterator[Flask]:
    with use_temporary_database() as database_url:
        settings = DevSettings(
            database_url=database_url,
            redis_url=None,
            smtp_host="127.0.0.1",
            smtp_port=smtp_server.port,
            smtp_security="none",
            log_level="WARNING",
        )
        app = create_app(settings, receipt_verifiers=create_fake_verifiers())
        app.test_client_class = IsolatedClient
        celery_app.conf.task_always_eager = True
        with app.app_context():
            flask_migrate.upgrade()
        yield app


@pytest.fixture(autouse=True)
def settings(app: Flask, tmp_path: Path) -> Iterator[Settings]:
    """Run the test in an application context, with empty tables and its own media directory.

    A test may assign to the settings; they are restored afterwards.
    """
    with app.app_context():
        settings = get_settings()
        original_values = dict(settings)
        settings.media_directory = tmp_path / "media"
        yield settings
        for name, value in original_values.items():
            setattr(settings, name, value)
        limiter.reset()
        db.session.rollback()
        table_names = ["users", *db.metadata.tables]
        db.session.execute(text(";".join(f"DELETE FROM {name}" for name in table_names)))
        db.session.commit()


@pytest.fixture
def client(app: Flask) -> FlaskClient:
    """A client without a token. `create_account` returns a signed-in one."""
    return app.test_client()


@pytest.fixture
def inbox(smtp_server: FakeSmtpServer) -> list[EmailMessage]:
    smtp_server.messages.clear()
    return smtp_server.messages


@pytest.fixture
def held_tasks(monkeypatch: pytest.MonkeyPatch) -> HeldTasks:
    """Queue tasks until the test runs them. Otherwise a task runs as soon as it is enqueued."""
    return HeldTasks(monkeypatch)
