"""Data written under the first schema must stay readable after every later migration."""

from pathlib import Path

import flask_migrate
import psycopg
import pytest
from flask.testing import FlaskClient
from sqlalchemy import select

from dev.database import get_libpq_url
from legato.core.extensions import db
from legato.core.settings import Settings
from legato.models.base import Base
from legato.models.user import User
from legato.services.sessions import create_session
from tests.support.accounts import create_client
from tests.support.client import read_json

FIXTURE_PATH = Path(__file__).with_name("0001.sql")


@pytest.fixture
def ada(settings: Settings) -> FlaskClient:
    """Load the fixture at its own revision, migrate it, and sign in its main user."""
    flask_migrate.downgrade(revision=FIXTURE_PATH.stem)
    try:
        with psycopg.connect(get_libpq_url(settings.database_url)) as connection:
            connection.execute(FIXTURE_PATH.read_bytes())
    finally:
        flask_migrate.upgrade()
    tokens = create_session(db.session.scalars(select(User.id).filter_by(nickname="Ada")).one())
    db.session.commit()
    return create_client(tokens.access_token)


@pytest.mark.usefixtures("ada")
def test_every_model_loads_its_stored_rows() -> None:
    models = [mapper.class_ for mapper in Base.registry.mappers]

    row_count = sum(len(db.session.scalars(select(model)).all()) for model in models)

    # Signing in added a session.
    assert row_count - 1 == FIXTURE_PATH.read_text().count("INSERT INTO")


def test_stored_profile_is_served(ada: FlaskClient) -> None:
    me = read_json(ada.get("/v1/me"))

    assert (me["email"], me["proProductId"]) == ("ada@example.com", "legato.pro.annual")


def test_stored_history_syncs(ada: FlaskClient) -> None:
    page = read_json(ada.get("/v1/sync"))

    [car], [drive], [road], [run] = (page[name] for name in ("cars", "drives", "roads", "roadRuns"))
    assert (car["model"], drive["flowScore"], road["name"]) == ("MX-5", 92, "Kesselberg")
    assert (drive["moments"][0]["pointsLost"], run["durationS"]) == (3.5, 310)
    assert len(page["deletedRoadIds"]) == 1


def test_stored_feed_keeps_its_reactions(ada: FlaskClient) -> None:
    cards = read_json(ada.get("/v1/feed"))["items"]

    assert sorted((card["likeCount"], card["commentCount"]) for card in cards) == [(1, 1), (1, 2)]
