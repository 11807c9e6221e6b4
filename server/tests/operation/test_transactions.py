from typing import NoReturn

import pytest
from sqlalchemy import select

from legato.core.extensions import db
from legato.core.task_queue import celery_app
from legato.core.transactions import commit_transaction, run_after_commit
from legato.services.track_check import CHECK_TRACK_TASK
from tests.support.accounts import create_account
from tests.support.factories import create_drive, get_sync_page


def refuse_connection(*_: object) -> NoReturn:
    raise ConnectionRefusedError


def test_callback_runs_once_after_the_commit() -> None:
    calls: list[bool] = []
    db.session.execute(select(1))
    run_after_commit(lambda: calls.append(db.session().in_transaction()))

    commit_transaction()
    commit_transaction()

    assert calls == [False]


def test_rollback_discards_callbacks() -> None:
    calls: list[str] = []
    db.session.execute(select(1))
    run_after_commit(lambda: calls.append("called"))

    db.session.rollback()
    commit_transaction()

    assert calls == []


def test_failing_callback_does_not_stop_the_next() -> None:
    calls: list[str] = []
    run_after_commit(refuse_connection)
    run_after_commit(lambda: calls.append("called"))

    commit_transaction()

    assert calls == ["called"]


def test_write_succeeds_while_the_broker_is_down(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(celery_app.tasks[CHECK_TRACK_TASK], "apply_async", refuse_connection)
    account = create_account()

    drive = create_drive(account)

    assert get_sync_page(account)["drives"] == [drive]
