"""The procedures of docs/deployment.md."""

import json
import os
import re
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace
from pathlib import Path
from uuid import uuid4

import pytest
import requests

from dev.database import create_database, get_libpq_url
from tests.cluster.cluster import Cluster
from tests.cluster.installation import SERVER_DIRECTORY, Installation, Instance
from tests.cluster.phone import CLOSE_PACKET, SLOW_REQUEST_BODY
from tests.cluster.processes import run_command, run_service, wait_until
from tests.cluster.stores import find_postgres_program

DEPLOYMENT_PAGE = SERVER_DIRECTORY.parent / "docs" / "deployment.md"


@contextmanager
def run_instance(installation: Installation) -> Iterator[Instance]:
    instance = installation.create_instance()
    with run_service(instance.service):
        yield instance


def run_documented_commands(heading: str, installation: Installation, directory: Path) -> None:
    """Run the first shell block under `heading`."""
    section = DEPLOYMENT_PAGE.read_text().split(f"{heading}\n")[1]
    commands = re.findall(r"```sh\n(.*?)```", section, re.DOTALL)[0]
    search_path = f"{find_postgres_program('psql').parent}:{os.environ['PATH']}"
    environment = {**installation.environment, "PATH": search_path}
    run_command("sh", "-ec", commands, directory=directory, environment=environment)


def create_separate_installation(original: Installation, directory: Path) -> Installation:
    """The same wheel and secret, with an empty database and media directory and no Redis."""
    database_url = get_libpq_url(original.environment["DATABASE_URL"], f"legato_{uuid4().hex}")
    create_database(database_url)
    overrides = {
        "DATABASE_URL": database_url,
        "MEDIA_DIRECTORY": str(directory / "media"),
        "REDIS_URL": "",
    }
    return Installation(original.bin_directory, directory, original.environment | overrides)


def restore_backup(original: Installation, backup_directory: Path) -> Installation:
    restored = create_separate_installation(original, backup_directory)
    run_documented_commands("### Restore", restored, backup_directory)
    return restored


@pytest.mark.parametrize("path", ["/privacy", "/admin/"])
def test_wheel_carries_templates_and_their_stylesheets(cluster: Cluster, path: str) -> None:
    base_url = cluster.instances[0].url
    page = requests.get(base_url + path)

    stylesheet_path = re.findall(r'href="([^"]+\.css)', page.text)[0]

    assert (page.status_code, requests.get(base_url + stylesheet_path).status_code) == (200, 200)


def test_server_refuses_to_start_without_its_secret(cluster: Cluster) -> None:
    installation = cluster.installation

    result = subprocess.run(
        [installation.bin_directory / "python", "-c", "import legato.wsgi"],
        cwd=installation.working_directory,
        env={**installation.environment, "SECRET_KEY": ""},
        capture_output=True,
        text=True,
    )

    assert result.returncode != 0
    assert "secret_key" in result.stderr


def test_every_log_line_is_json(cluster: Cluster) -> None:
    cluster.sign_up()

    for service in (cluster.instances[0].service, cluster.worker):
        lines = service.log_path.read_text().splitlines()
        assert "INFO" in {json.loads(line)["level"] for line in lines}


def test_shutdown_completes_the_request_in_flight(cluster: Cluster) -> None:
    phone = cluster.sign_up()
    with run_instance(cluster.installation) as instance:
        with phone.start_slow_request(instance) as connection:
            phone.call(instance, "GET", "/v1/me")
            instance.service.terminate()
            wait_until(lambda: not instance.service.is_ready(), "end of new requests")
            connection.send(SLOW_REQUEST_BODY)
            status = connection.getresponse().status

        assert (status, instance.service.wait_for_exit()) == (200, 0)


def test_shutdown_closes_open_sockets(cluster: Cluster) -> None:
    phone = cluster.sign_up()
    with run_instance(cluster.installation) as instance:
        with phone.open_socket(instance) as socket:
            instance.service.terminate()
            packet = socket.recv()

        assert (packet, instance.service.wait_for_exit()) == (CLOSE_PACKET, 0)


def test_one_instance_runs_without_redis_and_prunes_its_queue(
    cluster: Cluster, tmp_path: Path
) -> None:
    installation = create_separate_installation(cluster.installation, tmp_path)
    installation.migrate_database()
    worker = installation.create_worker()
    with run_instance(installation) as instance, run_service(worker):
        single = replace(cluster, installation=installation, instances=(instance, instance))
        single.sign_up()
        sign_in_messages = "SELECT FROM kombu_message WHERE payload LIKE '%sign_in.send_code%'"
        assert single.count_rows(sign_in_messages) == 1

        run_command(
            *(installation.bin_directory / "celery", "-A", "legato.worker"),
            *("call", "pruning.prune_broker_messages"),
            directory=tmp_path,
            environment=installation.environment,
        )

        wait_until(lambda: single.count_rows(sign_in_messages) == 0, "pruning of the queue")


def test_restored_backup_serves_the_same_drive_and_track(cluster: Cluster, tmp_path: Path) -> None:
    phone, original = cluster.sign_up(), cluster.installation
    drive = phone.upload_drive(cluster.instances[0])
    track_file = phone.send(cluster.instances[0], "GET", drive["trackUrl"]).content
    run_documented_commands("### Backup", original, tmp_path)

    restored = restore_backup(original, tmp_path)

    with run_instance(restored) as instance:
        assert phone.list_drives(instance) == [drive]
        assert phone.send(instance, "GET", drive["trackUrl"]).content == track_file


def test_cursor_from_after_the_backup_misses_no_new_change(
    cluster: Cluster, tmp_path: Path
) -> None:
    phone = cluster.sign_up()
    run_documented_commands("### Backup", cluster.installation, tmp_path)
    cursor = phone.upload_drive(cluster.instances[0])["revision"]

    with run_instance(restore_backup(cluster.installation, tmp_path)) as instance:
        drive = phone.upload_drive(instance)

        assert phone.call(instance, "GET", f"/v1/sync?cursor={cursor}")["drives"] == [drive]
