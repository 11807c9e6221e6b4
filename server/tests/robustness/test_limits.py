"""The input limits, against gunicorn and a task that each run under a memory cap."""

import os
from collections.abc import Callable, Iterator
from functools import partial
from pathlib import Path
from uuid import uuid4

import pytest
import requests
from flask import Flask

from legato.core.settings import Settings, get_settings
from legato.models.drive import Drive
from legato.services.track_check import CHECK_TRACK_TASK
from tests.cluster.processes import Service, run_command
from tests.support.accounts import create_account
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_drive, upload_track
from tests.support.limit_inputs import (
    CAPPED_PYTHON,
    COSTLY_JSON_BODIES,
    REFUSED_FILES,
    RefusedFile,
    build_expanding_track,
    build_oversized_drive,
    build_png,
    build_webp,
)
from tests.support.network import find_free_port
from tests.support.rows import count_rows

# Detects a hang and nothing finer, because the machine may be loaded.
RESPONSE_TIMEOUT_S = 30
SERVER_DIRECTORY = Path(__file__).parents[2]


def build_environment(settings: Settings, media_directory: Path) -> dict[str, str]:
    return {
        **os.environ,
        "PYTHONPATH": str(SERVER_DIRECTORY),
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": "",
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(media_directory),
        "RATE_LIMIT_SEARCH": "1 per hour",
    }


@pytest.fixture(scope="module")
def api_url(app: Flask, tmp_path_factory: pytest.TempPathFactory) -> Iterator[str]:
    directory, address = tmp_path_factory.mktemp("api"), f"127.0.0.1:{find_free_port()}"
    log_path = directory / "api.log"
    arguments = ["-m", "gunicorn", "-c", "python:legato.gunicorn_config", "-b", address]
    with app.app_context():
        environment = build_environment(get_settings(), directory)
    service = Service(
        [*CAPPED_PYTHON, *arguments, "dev.wsgi:app"],
        log_path,
        is_ready=lambda: "Listening at" in log_path.read_text(),
        environment=environment,
    )
    service.start()
    try:
        requests.get(f"http://{address}/health/ready", timeout=4 * RESPONSE_TIMEOUT_S)
        yield f"http://{address}/v1"
    finally:
        service.kill()


@pytest.fixture
def http() -> Iterator[requests.Session]:
    with requests.Session() as session:
        session.headers["Authorization"] = f"Bearer {create_account().access_token}"
        yield session


def put_drive(
    http: requests.Session, api_url: str, body: bytes | Iterator[bytes]
) -> requests.Response:
    headers = {"Content-Type": "application/json"}
    url = f"{api_url}/drives/{uuid4()}"
    return http.put(url, data=body, headers=headers, timeout=RESPONSE_TIMEOUT_S)


def post_file(http: requests.Session, api_url: str, kind: str, content: bytes) -> requests.Response:
    return http.post(
        f"{api_url}/media", data={"kind": kind}, files={"file": content}, timeout=RESPONSE_TIMEOUT_S
    )


@pytest.mark.parametrize("is_chunked", [False, True])
def test_json_body_over_4_mb_is_refused(
    http: requests.Session, api_url: str, is_chunked: bool
) -> None:
    body = build_oversized_drive()

    response = put_drive(http, api_url, iter([body]) if is_chunked else body)

    assert response.status_code == 413
    assert "4 MB" in response.json()["message"]


@pytest.mark.parametrize("build_body", COSTLY_JSON_BODIES.values(), ids=COSTLY_JSON_BODIES)
def test_costly_json_body_within_the_limit_is_refused(
    http: requests.Session, api_url: str, build_body: Callable[[], bytes]
) -> None:
    assert put_drive(http, api_url, build_body()).status_code == 422


@pytest.mark.parametrize(RefusedFile._fields, REFUSED_FILES.values(), ids=REFUSED_FILES)
def test_file_past_a_limit_is_refused_with_the_limit_named(
    http: requests.Session,
    api_url: str,
    kind: str,
    build_content: Callable[[], bytes],
    expected_status: int,
    expected_limit: str,
) -> None:
    response = post_file(http, api_url, kind, build_content())

    assert response.status_code == expected_status
    assert expected_limit in response.json()["message"]


@pytest.mark.parametrize("mode", ["RGB", "RGBA", "P"])
def test_image_at_the_pixel_limit_is_accepted(
    http: requests.Session, api_url: str, mode: str
) -> None:
    assert post_file(http, api_url, "image", build_png(mode, (10_000, 5000))).status_code == 201


def test_concurrent_images_at_the_pixel_limit_fit_in_memory(
    http: requests.Session, api_url: str
) -> None:
    contents = [build_webp((5000, 5000)), build_png("RGBA", (10_000, 5000))] * 2

    responses = run_concurrently(
        *(partial(post_file, http, api_url, "image", content) for content in contents)
    )

    assert [response.status_code for response in responses] == [201] * 4


def test_request_past_a_rate_limit_is_refused_with_the_limit_named(
    http: requests.Session, api_url: str
) -> None:
    http.get(f"{api_url}/users?query=a", timeout=RESPONSE_TIMEOUT_S)

    response = http.get(f"{api_url}/users?query=a", timeout=RESPONSE_TIMEOUT_S)

    assert response.status_code == 429
    assert "1 per 1 hour" in response.json()["message"]


@pytest.mark.usefixtures("held_tasks")
def test_track_just_within_the_expanded_limit_is_checked(settings: Settings) -> None:
    account = create_account()
    drive = create_drive(account, trackUrl=upload_track(account, build_expanding_track(199)))
    program = (
        f"from dev.worker import celery_app as c; c.tasks['{CHECK_TRACK_TASK}']('{drive['id']}')"
    )

    run_command(
        *CAPPED_PYTHON,
        "-c",
        program,
        directory=SERVER_DIRECTORY,
        environment=build_environment(settings, settings.media_directory),
    )

    assert count_rows(Drive, Drive.track_checked_at.is_not(None)) == 1
