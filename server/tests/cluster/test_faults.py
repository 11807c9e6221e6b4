"""One run, in which an instance, the worker, Redis and PostgreSQL are killed in turn."""

import signal
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from threading import Event
from uuid import uuid4

import pytest
import requests
from websocket import WebSocket, WebSocketTimeoutException

from tests.cluster.cluster import Cluster
from tests.cluster.phone import receive_event
from tests.cluster.processes import wait_until
from tests.cluster.writer import Attempt, Writer

WRITER_COUNT = 3
ATTEMPTS_PER_PHASE = 12
# A request that waited for a retry loop or a pool timeout would take at least this long.
PROMPT_RESPONSE_S = 10
# The periodic tasks find lost work within a minute.
RECOVERY_TIMEOUT_S = 240


@dataclass(frozen=True)
class FaultRun:
    writers: list[Writer]
    attempts_by_outage: dict[str, list[Attempt]]


def collect_next_attempts(writers: Sequence[Writer]) -> list[Attempt]:
    start_indexes = [len(writer.attempts) for writer in writers]

    def get_new_attempts() -> list[list[Attempt]]:
        return [each.attempts[index:] for each, index in zip(writers, start_indexes, strict=True)]

    wait_until(lambda: min(map(len, get_new_attempts())) >= ATTEMPTS_PER_PHASE, "more attempts")
    return [attempt for attempts in get_new_attempts() for attempt in attempts]


@pytest.fixture(scope="module")
def fault_run(cluster: Cluster) -> FaultRun:
    services = {
        "instance": cluster.instances[0].service,
        "worker": cluster.worker,
        "redis": cluster.redis,
        "postgres": cluster.postgres,
    }
    run = FaultRun([Writer(cluster.sign_up(), cluster.instances) for _ in range(WRITER_COUNT)], {})
    stop = Event()
    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        futures = [executor.submit(writer.write_until, stop) for writer in run.writers]
        try:
            for name, service in services.items():
                collect_next_attempts(run.writers)
                service.kill()
                run.attempts_by_outage[name] = collect_next_attempts(run.writers)
                service.start()
            collect_next_attempts(run.writers)
        finally:
            stop.set()
    for future in futures:
        future.result()
    return run


def test_concurrent_writes_succeed_when_redis_stops_answering(cluster: Cluster) -> None:
    writers = [Writer(cluster.sign_up(), cluster.instances[:1]) for _ in range(WRITER_COUNT)]
    cluster.redis.send_signal(signal.SIGSTOP)
    try:
        with ThreadPoolExecutor(WRITER_COUNT) as executor:
            list(executor.map(Writer.write_drive_with_comment, writers))
    finally:
        cluster.redis.send_signal(signal.SIGCONT)

    assert {attempt.status for writer in writers for attempt in writer.attempts} == {200, 201}


def test_other_instance_serves_while_one_is_down(cluster: Cluster, fault_run: FaultRun) -> None:
    attempts = fault_run.attempts_by_outage["instance"]

    statuses = {each.status for each in attempts if each.instance is cluster.instances[1]}

    assert statuses <= {200, 201}


@pytest.mark.parametrize("outage", ["worker", "redis"])
def test_writes_succeed_without_the_task_queue(fault_run: FaultRun, outage: str) -> None:
    assert {attempt.status for attempt in fault_run.attempts_by_outage[outage]} == {200, 201}


def test_database_outage_answers_503(fault_run: FaultRun) -> None:
    statuses = {attempt.status for attempt in fault_run.attempts_by_outage["postgres"]}

    # A request that had committed just before the kill still succeeds.
    assert statuses - {200, 201} == {503}


def test_no_request_hangs_or_fails_unexpectedly(fault_run: FaultRun) -> None:
    attempts = [attempt for writer in fault_run.writers for attempt in writer.attempts]

    assert {attempt.status for attempt in attempts} <= {200, 201, 503, None}
    assert max(attempt.duration_s for attempt in attempts) < PROMPT_RESPONSE_S


def test_every_acknowledged_drive_exists_once(cluster: Cluster, fault_run: FaultRun) -> None:
    for writer in fault_run.writers:
        drives = writer.phone.list_drives(cluster.instances[0])

        assert [drive["id"] for drive in drives] == writer.drive_ids


def test_every_acknowledged_comment_exists_once(cluster: Cluster, fault_run: FaultRun) -> None:
    for writer in fault_run.writers:
        for drive_id in writer.drive_ids:
            post = writer.phone.call(cluster.instances[0], "GET", f"/v1/posts/{drive_id}")
            page = writer.phone.call(cluster.instances[1], "GET", f"/v1/posts/{drive_id}/comments")

            assert (post["commentCount"], len(page["items"])) == (1, 1)


@pytest.mark.usefixtures("fault_run")
def test_every_track_is_checked_and_intact(cluster: Cluster) -> None:
    unchecked_drives = "SELECT FROM drives WHERE track_checked_at IS NULL"

    wait_until(lambda: cluster.count_rows(unchecked_drives) == 0, "checks", RECOVERY_TIMEOUT_S)

    assert cluster.count_rows("SELECT FROM drives WHERE NOT is_leaderboard_eligible") == 0


def test_every_requested_code_is_mailed(cluster: Cluster, fault_run: FaultRun) -> None:
    emails = [email for writer in fault_run.writers for email in writer.emails]

    wait_until(lambda: all(map(cluster.find_mailed_codes, emails)), "mails", RECOVERY_TIMEOUT_S)


@pytest.mark.usefixtures("fault_run")
def test_no_process_needed_a_manual_restart(cluster: Cluster) -> None:
    services = [cluster.worker, cluster.scheduler, *(each.service for each in cluster.instances)]

    assert all(service.is_running() for service in services)


def test_database_outage_fails_readiness_but_not_liveness(cluster: Cluster) -> None:
    health_url = f"{cluster.instances[0].url}/health"
    cluster.postgres.kill()
    try:
        statuses = [requests.get(f"{health_url}/{name}").status_code for name in ("live", "ready")]
    finally:
        cluster.postgres.start()
        for instance in cluster.instances:
            wait_until(instance.service.is_ready, "readiness after the outage")

    assert statuses == [200, 503]


def test_open_socket_receives_events_after_redis_restarts(cluster: Cluster) -> None:
    first, second = cluster.instances
    phone = cluster.sign_up()
    comments_path = f"/v1/posts/{phone.upload_drive(first)['id']}/comments"

    def is_comment_delivered(socket: WebSocket) -> bool:
        phone.call(first, "PUT", f"{comments_path}/{uuid4()}", json={"body": "Smooth"})
        try:
            return receive_event(socket)[0] == "comment.added"
        except WebSocketTimeoutException:
            return False

    with phone.open_socket(second) as socket:
        socket.settimeout(1)
        cluster.redis.kill()
        cluster.redis.start()

        wait_until(lambda: is_comment_delivered(socket), "an event after the restart")


def test_unresponsive_redis_does_not_hang_a_write(cluster: Cluster) -> None:
    writer = Writer(cluster.sign_up(), cluster.instances)
    cluster.redis.send_signal(signal.SIGSTOP)
    try:
        writer.write_drive_with_comment()
    finally:
        cluster.redis.send_signal(signal.SIGCONT)

    assert max(attempt.duration_s for attempt in writer.attempts) < PROMPT_RESPONSE_S
