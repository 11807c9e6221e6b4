"""The Celery application. Services enqueue by name, so that they import no task module."""

from collections.abc import Callable
from datetime import timedelta
from functools import wraps
from typing import ParamSpec

from celery import Celery
from celery.signals import setup_logging
from flask import Flask
from kombu import Queue
from sqlalchemy.exc import OperationalError

from legato.core.settings import Settings
from legato.core.transactions import commit_transaction, run_after_commit

BROKER_TIMEOUT_S = 2
TASK_TIME_LIMIT_S = 10 * 60
MAX_RETRY_COUNT = 8
# Work that is still undone after this long is assumed to have lost its message.
REENQUEUE_DELAY = timedelta(seconds=30)
# A worker takes from its queues in turn, so a sign-in code never waits for a backlog of tracks.
DEFAULT_QUEUE_NAME = "celery"
SIGN_IN_QUEUE_NAME = "sign_in"

P = ParamSpec("P")

celery_app = Celery("legato")


@setup_logging.connect
def keep_application_logging(**_: object) -> None:
    """Celery installs its own log handlers unless this signal has a receiver."""


def configure_task_queue(app: Flask, settings: Settings) -> None:
    transport_options: dict[str, object]
    if settings.redis_url:
        transport_options = {
            "socket_connect_timeout": BROKER_TIMEOUT_S,
            "socket_timeout": BROKER_TIMEOUT_S,
        }
    else:
        transport_options = {"pool_pre_ping": True}
    celery_app.conf.update(
        flask_app=app,
        broker_url=settings.redis_url or f"sqla+{settings.database_url}",
        broker_transport_options=transport_options,
        broker_connection_timeout=BROKER_TIMEOUT_S,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_acks_late=True,
        task_ignore_result=True,
        task_publish_retry=False,
        task_queues=[
            Queue(name, routing_key=name) for name in (DEFAULT_QUEUE_NAME, SIGN_IN_QUEUE_NAME)
        ],
        task_routes={"sign_in.*": {"queue": SIGN_IN_QUEUE_NAME}},
        task_time_limit=TASK_TIME_LIMIT_S,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )


def define_task(
    name: str, *, retry_on: tuple[type[Exception], ...] = (), interval: timedelta | None = None
) -> Callable[[Callable[P, None]], Callable[P, None]]:
    """Register an idempotent task, which runs in an application context and one transaction.

    It is retried with backoff on database outages and on `retry_on`. With `interval`, the
    scheduler enqueues it periodically.
    """

    def register_task(function: Callable[P, None]) -> Callable[P, None]:
        @wraps(function)
        def run_in_transaction(*args: P.args, **kwargs: P.kwargs) -> None:
            with celery_app.conf.flask_app.app_context():
                function(*args, **kwargs)
                commit_transaction()

        celery_app.task(
            name=name,
            autoretry_for=(OperationalError, *retry_on),
            retry_backoff=True,
            max_retries=MAX_RETRY_COUNT,
        )(run_in_transaction)
        if interval is not None:
            celery_app.conf.beat_schedule[name] = {
                "task": name,
                "schedule": interval,
                "options": {"expires": interval.total_seconds()},
            }
        return run_in_transaction

    return register_task


def enqueue_after_commit(task_name: str, *task_arguments: str) -> None:
    """Enqueue a task once the transaction commits. The broker stores the arguments: no secrets.

    A broker outage drops the message, so every task needs a periodic one that finds its work.
    """
    task = celery_app.tasks[task_name]
    run_after_commit(lambda: task.apply_async(task_arguments))
