"""The development worker and scheduler: `celery -A dev.worker worker` and `... beat`."""

import dev.wsgi  # noqa: F401
from legato.core.task_queue import celery_app

__all__ = ["celery_app"]
