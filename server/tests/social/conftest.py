from collections.abc import Callable, Iterator

import pytest
from flask import Flask

from tests.support.accounts import Account, create_account
from tests.support.factories import create_drive
from tests.support.payloads import Json
from tests.support.social import create_follower
from tests.support.sockets import SocketClient

OpenSocket = Callable[[Account], SocketClient]


@pytest.fixture
def owner() -> Account:
    return create_account(nickname="owner")


@pytest.fixture
def follower(owner: Account) -> Account:
    return create_follower(owner, nickname="follower")


@pytest.fixture
def drive(owner: Account) -> Json:
    return create_drive(owner, audience="followers")


@pytest.fixture
def open_socket(app: Flask) -> Iterator[OpenSocket]:
    sockets: list[SocketClient] = []

    def connect(account: Account) -> SocketClient:
        sockets.append(SocketClient(app, {"token": account.access_token}))
        return sockets[-1]

    yield connect
    for socket in sockets:
        socket.close()
