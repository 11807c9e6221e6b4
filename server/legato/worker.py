"""The production worker and scheduler: `celery -A legato.worker worker` and `... beat`."""

from legato.app import create_app
from legato.core.task_queue import celery_app

create_app()

__all__ = ["celery_app"]
