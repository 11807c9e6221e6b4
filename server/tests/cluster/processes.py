"""Child processes that a test starts, kills and restarts."""

import os
import signal
import subprocess
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

# Generous, because a loaded machine starts Python slowly. Waiting ends as soon as it can.
DEFAULT_TIMEOUT_S = 120


def wait_until(
    condition: Callable[[], object], description: str, timeout_s: float = DEFAULT_TIMEOUT_S
) -> None:
    deadline_s = time.monotonic() + timeout_s
    while not condition():
        if time.monotonic() > deadline_s:
            raise TimeoutError(f"{description}: not within timeout_s={timeout_s}")
        time.sleep(0.1)


def run_command(
    *arguments: str | Path,
    directory: Path,
    environment: Mapping[str, str] | None = None,
    user: str | None = None,
) -> str:
    result = subprocess.run(
        arguments, cwd=directory, env=environment, user=user, capture_output=True, text=True
    )
    assert result.returncode == 0, result.stdout + result.stderr
    return result.stdout


@dataclass
class Service:
    """A long-running command in its own process group."""

    arguments: Sequence[str | Path]
    log_path: Path
    is_ready: Callable[[], bool] = lambda: True
    environment: Mapping[str, str] | None = None
    user: str | None = None
    kill_signal: signal.Signals = signal.SIGKILL
    process: subprocess.Popen[bytes] | None = None

    def start(self) -> None:
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(
                self.arguments,
                cwd=self.log_path.parent,
                env=self.environment,
                user=self.user,
                stdout=log,
                stderr=log,
                start_new_session=True,
            )
        wait_until(lambda: not self.is_running() or self.is_ready(), f"start of {self.log_path}")
        assert self.is_running(), self.log_path.read_text()

    def is_running(self) -> bool:
        return self.process is not None and self.process.poll() is None

    def terminate(self) -> None:
        """Ask for a graceful shutdown, as a process supervisor does."""
        assert self.process is not None
        self.process.terminate()

    def wait_for_exit(self) -> int:
        assert self.process is not None
        return self.process.wait(DEFAULT_TIMEOUT_S)

    def send_signal(self, signal_number: signal.Signals) -> None:
        assert self.process is not None
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal_number)

    def kill(self) -> None:
        if self.is_running():
            self.send_signal(self.kill_signal)
            self.wait_for_exit()


@contextmanager
def run_service(service: Service) -> Iterator[None]:
    try:
        service.start()
        yield
    finally:
        service.kill()
