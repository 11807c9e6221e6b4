from uuid import UUID

from legato.core.task_queue import REENQUEUE_DELAY, define_task
from legato.services import sign_in


@define_task(sign_in.SEND_CODE_TASK, retry_on=(OSError,))
def send_code(challenge_id: str) -> None:
    sign_in.send_code(UUID(challenge_id))


@define_task("sign_in.enqueue_unsent_codes", interval=REENQUEUE_DELAY)
def enqueue_unsent_codes() -> None:
    sign_in.enqueue_unsent_codes()
