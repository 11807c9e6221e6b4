from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from typing import TypeVar

R = TypeVar("R")


def run_concurrently(*actions: Callable[[], R]) -> list[R]:
    """Start the actions at the same instant, each on its own thread."""
    barrier = Barrier(len(actions))

    def run_action(action: Callable[[], R]) -> R:
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))
