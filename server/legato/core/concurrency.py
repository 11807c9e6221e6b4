"""Production serves requests on gevent; tests and Celery workers use threads and processes."""

import traceback
from collections.abc import Callable
from typing import TypeVar

from gevent import get_hub, monkey

R = TypeVar("R")


def is_gevent_active() -> bool:
    return monkey.is_module_patched("socket")


def run_blocking(function: Callable[[], R]) -> R:
    """Run CPU-bound or disk-bound work without stalling the other requests of the process.

    `function` may run on another thread, where it has no application context.
    """
    if not is_gevent_active():
        return function()

    # The thread pool prints the traceback of any exception, also of an expected refusal.
    def capture_outcome() -> R | Exception:
        try:
            return function()
        except Exception as error:
            # Otherwise the frames keep their buffers until the next garbage collection.
            traceback.clear_frames(error.__traceback__)
            return error

    outcome = get_hub().threadpool.apply(capture_outcome)
    if isinstance(outcome, Exception):
        raise outcome
    return outcome
