from collections.abc import Iterator

import pytest
from flask import Flask

from legato.models.billing import Store
from legato.services.billing.registry import EXTENSION_NAME
from tests.billing.fake_app_store import FakeAppStore
from tests.billing.fake_google_play import FakeGooglePlay


@pytest.fixture
def app_store(app: Flask, monkeypatch: pytest.MonkeyPatch) -> FakeAppStore:
    store = FakeAppStore()
    monkeypatch.setitem(app.extensions, EXTENSION_NAME, {Store.APPLE: store.create_verifier()})
    return store


@pytest.fixture
def google_play(app: Flask, monkeypatch: pytest.MonkeyPatch) -> Iterator[FakeGooglePlay]:
    store = FakeGooglePlay()
    monkeypatch.setitem(app.extensions, EXTENSION_NAME, {Store.GOOGLE: store.create_verifier()})
    with store.serve_requests():
        yield store
