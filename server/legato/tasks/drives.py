from uuid import UUID

from legato.core.task_queue import REENQUEUE_DELAY, define_task
from legato.services import track_check


@define_task(track_check.CHECK_TRACK_TASK, retry_on=(OSError,))
def check_track(drive_id: str) -> None:
    track_check.check_track(UUID(drive_id))


@define_task("drives.enqueue_unchecked_tracks", interval=REENQUEUE_DELAY)
def enqueue_unchecked_tracks() -> None:
    track_check.enqueue_unchecked_tracks()
