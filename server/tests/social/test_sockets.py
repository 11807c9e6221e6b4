from collections.abc import Callable
from datetime import timedelta

import pytest
from flask import Flask
from sqlalchemy import func, select, update

from legato.api.sockets import close_unauthorized_sockets
from legato.core.clock import get_utc_now
from legato.core.extensions import db
from legato.core.transactions import commit_transaction
from legato.models.socket_connection import SocketConnection
from legato.services.social import socket_connections
from legato.services.social.content_hiding import set_comment_hidden
from tests.cluster.processes import wait_until
from tests.social.conftest import OpenSocket
from tests.support.accounts import Account, create_account, update_user
from tests.support.client import read_json
from tests.support.factories import create_drive
from tests.support.payloads import Json
from tests.support.social import add_comment, delete_comment, get_comment_url, like, unlike
from tests.support.sockets import SocketClient
from tests.support.tasks import run_task


def expire_token(_account: Account) -> None:
    expires_at = get_utc_now() - timedelta(seconds=1)
    db.session.execute(update(SocketConnection).values(expires_at=expires_at))
    db.session.commit()


def count_connections() -> int | None:
    return db.session.scalar(select(func.count()).select_from(SocketConnection))


ACCOUNT_REVOCATIONS: dict[str, Callable[[Account], object]] = {
    "suspension": lambda account: update_user(account, suspended_at=get_utc_now()),
    "sign_out": lambda account: read_json(account.client.post("/v1/auth/sign-out"), 204),
    "deletion": lambda account: read_json(account.client.delete("/v1/me"), 204),
}
REVOCATIONS = {**ACCOUNT_REVOCATIONS, "token_expiry": expire_token}


def test_events_carry_absolute_counts(
    owner: Account, follower: Account, drive: Json, open_socket: OpenSocket
) -> None:
    like(owner, drive)
    socket = open_socket(owner)

    like(follower, drive)
    unlike(follower, drive)
    comment = add_comment(follower, drive)
    delete_comment(owner, drive, comment)

    like_fields = {"driveId": drive["id"], "userId": str(follower.id)}
    assert socket.events == [
        ("like.added", {**like_fields, "likeCount": 2}),
        ("like.removed", {**like_fields, "likeCount": 1}),
        ("comment.added", {"driveId": drive["id"], "commentCount": 1, "comment": comment}),
        (
            "comment.deleted",
            {"driveId": drive["id"], "commentCount": 0, "commentId": comment["id"]},
        ),
    ]


def test_repeated_requests_emit_one_event_each(
    follower: Account, drive: Json, open_socket: OpenSocket
) -> None:
    socket = open_socket(follower)
    comment_url = get_comment_url(drive)

    for _ in range(2):
        like(follower, drive)
        follower.client.put(comment_url, json={"body": "Smooth"})

    assert socket.event_names == ["like.added", "comment.added"]


def test_hiding_a_comment_emits_its_deletion(
    owner: Account, follower: Account, drive: Json, open_socket: OpenSocket
) -> None:
    comment = add_comment(follower, drive)
    socket = open_socket(owner)

    set_comment_hidden(comment["id"], True)
    commit_transaction()

    assert socket.event_names == ["comment.deleted"]


def test_stranger_gets_events_of_a_public_drive_only_while_watching_it(
    open_socket: OpenSocket,
) -> None:
    owner = create_account(is_public=True)
    drive = create_drive(owner, audience="everyone")
    socket = open_socket(create_account())

    like(owner, drive)
    socket.watch(drive)
    unlike(owner, drive)
    socket.emit("post.watch", {"driveId": None})
    add_comment(owner, drive)

    assert socket.event_names == ["like.removed"]


@pytest.mark.parametrize("payload", [None, "text", {}, {"driveId": "not a uuid"}])
def test_invalid_watch_is_acknowledged_with_an_error(
    owner: Account, open_socket: OpenSocket, payload: object
) -> None:
    assert open_socket(owner).emit("post.watch", payload) == "validation_failed"


@pytest.mark.parametrize(
    "auth", [None, "text", {}, {"token": 1}, {"token": "a.b.c"}, {"token": "é"}]
)
def test_connection_without_a_valid_token_is_refused(app: Flask, auth: object) -> None:
    assert not SocketClient(app, auth).is_connected


def test_refresh_token_opens_no_socket(app: Flask, owner: Account) -> None:
    assert not SocketClient(app, {"token": owner.refresh_token}).is_connected


@pytest.mark.parametrize("revocation", ACCOUNT_REVOCATIONS)
def test_revoked_token_opens_no_socket(
    owner: Account, open_socket: OpenSocket, revocation: str
) -> None:
    ACCOUNT_REVOCATIONS[revocation](owner)

    assert not open_socket(owner).is_connected


@pytest.mark.parametrize("revocation", REVOCATIONS)
def test_events_stop_at_once_on_revocation(
    owner: Account, follower: Account, drive: Json, open_socket: OpenSocket, revocation: str
) -> None:
    socket = open_socket(follower)

    REVOCATIONS[revocation](follower)
    like(owner, drive)

    assert socket.events == []


@pytest.mark.parametrize("revocation", REVOCATIONS)
def test_sweep_closes_only_the_revoked_socket(
    owner: Account, follower: Account, open_socket: OpenSocket, revocation: str
) -> None:
    revoked_socket = open_socket(follower)
    REVOCATIONS[revocation](follower)
    valid_socket = open_socket(owner)

    close_unauthorized_sockets()

    assert (revoked_socket.is_connected, valid_socket.is_connected) == (False, True)


def test_sweep_runs_in_the_background(owner: Account, open_socket: OpenSocket) -> None:
    socket = open_socket(owner)

    expire_token(owner)

    wait_until(lambda: not socket.is_connected, "closing of the socket")


def test_sweep_spares_a_socket_that_is_still_connecting(
    owner: Account, open_socket: OpenSocket, monkeypatch: pytest.MonkeyPatch
) -> None:
    register_connection = socket_connections.register_connection

    def sweep_and_register(socket_id: str, access_token: str) -> None:
        close_unauthorized_sockets()
        register_connection(socket_id, access_token)

    monkeypatch.setattr(socket_connections, "register_connection", sweep_and_register)

    assert open_socket(owner).is_connected


def test_closing_a_socket_deletes_its_row(owner: Account, open_socket: OpenSocket) -> None:
    open_socket(owner).close()

    assert count_connections() == 0


def test_task_prunes_only_expired_rows(owner: Account, open_socket: OpenSocket) -> None:
    open_socket(owner)
    expire_token(owner)
    open_socket(owner)

    run_task("social.prune_socket_connections")

    assert count_connections() == 1
