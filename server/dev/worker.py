"""The development worker and scheduler: `celery -A dev.worker worker --beat`."""

from dev.wsgi import app
from legato.core.task_queue import celery_app

__all__ = ["app", "celery_app"]
