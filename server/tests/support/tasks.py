from collections.abc import Sequence
from functools import partial

import pytest

from legato.core.task_queue import celery_app


class HeldTasks:
    """Stands in for the broker: `messages` holds each enqueued task's name and arguments."""

    def __init__(self, monkeypatch: pytest.MonkeyPatch) -> None:
        self.messages: list[tuple[str, Sequence[str]]] = []
        for name, task in celery_app.tasks.items():
            monkeypatch.setattr(task, "apply_async", partial(self.hold_message, name))

    def hold_message(self, task_name: str, task_arguments: Sequence[str]) -> None:
        self.messages.append((task_name, task_arguments))

    def run_all(self) -> None:
        while self.messages:
            task_name, task_arguments = self.messages.pop(0)
            run_task(task_name, *task_arguments)


def run_task(task_name: str, *task_arguments: str) -> None:
    """Run a task in this process and raise its exception, without retries."""
    celery_app.tasks[task_name](*task_arguments)
