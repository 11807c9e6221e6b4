"""State that the instances share."""

from contextlib import ExitStack

import pytest
import requests
from websocket import WebSocketBadStatusException

from tests.cluster.cluster import Cluster
from tests.cluster.installation import SEARCH_LIMIT_PER_HOUR
from tests.cluster.phone import receive_event

FORWARDED_HEADERS = {"X-Forwarded-Proto": "https", "X-Forwarded-Host": "api.example.com"}


def test_like_through_one_instance_reaches_a_socket_on_the_other(cluster: Cluster) -> None:
    first, second = cluster.instances
    owner, viewer = cluster.sign_up(), cluster.sign_up()
    drive = owner.upload_drive(first)

    with owner.open_socket(second) as socket:
        viewer.call(first, "PUT", f"/v1/posts/{drive['id']}/like")
        name, payload = receive_event(socket)

    assert (name, payload["driveId"], payload["likeCount"]) == ("like.added", drive["id"], 1)


def test_rate_limit_is_shared(cluster: Cluster) -> None:
    phone = cluster.sign_up()

    statuses = [
        phone.send(cluster.instances[index % 2], "GET", "/v1/users?query=ada").status_code
        for index in range(SEARCH_LIMIT_PER_HOUR + 1)
    ]

    assert statuses == [200] * SEARCH_LIMIT_PER_HOUR + [429]


def test_track_uploaded_to_one_instance_is_served_by_the_other(cluster: Cluster) -> None:
    phone = cluster.sign_up()
    drive = phone.upload_drive(cluster.instances[0])

    assert phone.send(cluster.instances[1], "GET", drive["trackUrl"]).ok


def test_sign_out_on_one_instance_applies_to_the_other(cluster: Cluster) -> None:
    phone = cluster.sign_up()

    phone.send(cluster.instances[0], "POST", "/v1/auth/sign-out")

    assert phone.send(cluster.instances[1], "GET", "/v1/me").status_code == 401


def test_open_sockets_do_not_starve_requests(cluster: Cluster) -> None:
    instance, phones = cluster.instances[0], [cluster.sign_up() for _ in range(10)]

    with ExitStack() as stack:
        for phone in phones * 10:
            stack.enter_context(phone.open_socket(instance))

        assert phones[0].send(instance, "GET", "/v1/me").ok


def test_slow_uploads_do_not_exhaust_the_database_pool(cluster: Cluster) -> None:
    instance, phone = cluster.instances[0], cluster.sign_up()

    with ExitStack() as stack:
        for _ in range(30):
            stack.enter_context(phone.start_slow_request(instance))

        assert phone.send(instance, "GET", "/v1/me").ok


def test_configured_proxy_is_trusted(cluster: Cluster) -> None:
    response = requests.get(f"{cluster.instances[0].url}/health/live", headers=FORWARDED_HEADERS)

    assert "Strict-Transport-Security" in response.headers


def test_socket_accepts_the_origin_that_the_proxy_forwards(cluster: Cluster) -> None:
    options = {"origin": "https://api.example.com", "header": FORWARDED_HEADERS}

    with cluster.sign_up().open_socket(cluster.instances[0], **options) as socket:
        assert socket.connected


def test_socket_refuses_another_origin(cluster: Cluster) -> None:
    with pytest.raises(WebSocketBadStatusException):
        cluster.sign_up().open_socket(cluster.instances[0], origin="https://other.example.com")
