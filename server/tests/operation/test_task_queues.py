from flask.testing import FlaskClient

from legato.core.task_queue import celery_app
from tests.support.accounts import create_account
from tests.support.factories import create_drive
from tests.support.sign_in import post_code_request
from tests.support.tasks import HeldTasks


def get_queue_name(task_name: str) -> str:
    return str(celery_app.amqp.router.route({}, task_name)["queue"].name)


def test_sign_in_mail_is_not_queued_behind_track_checks(
    client: FlaskClient, held_tasks: HeldTasks
) -> None:
    create_drive(create_account())
    post_code_request(client)

    track_queue_name, mail_queue_name = (get_queue_name(name) for name, _ in held_tasks.messages)

    assert track_queue_name != mail_queue_name


def test_worker_consumes_the_queue_of_every_task() -> None:
    consumed_names = {queue.name for queue in celery_app.conf.task_queues}

    assert {get_queue_name(task_name) for task_name in celery_app.tasks} == consumed_names
