from datetime import timedelta
from hashlib import sha256

import pytest
from flask.testing import FlaskClient
from sqlalchemy import delete, select

from legato.core.extensions import db
from legato.models.auth import DeletionMarker
from legato.models.user import User
from legato.services.authentication import read_token
from tests.support.accounts import Account, create_account
from tests.support.client import read_error, read_json
from tests.support.rows import backdate_all_rows, count_rows
from tests.support.sign_in import post_refresh
from tests.support.tasks import run_task


@pytest.fixture
def deleted_account() -> Account:
    account = create_account()
    read_json(account.client.delete("/v1/me"), 204)
    return account


@pytest.mark.usefixtures("deleted_account")
def test_tokens_of_a_user_missing_after_a_restore_are_unauthorized(client: FlaskClient) -> None:
    account = create_account()
    db.session.execute(delete(User))
    db.session.commit()

    assert read_error(account.client.get("/v1/me")) == (401, "unauthorized")
    assert read_error(post_refresh(client, account.refresh_token)) == (401, "unauthorized")


def test_marker_holds_only_the_hash_of_the_id_and_a_time(deleted_account: Account) -> None:
    marker = db.session.execute(select(DeletionMarker.__table__)).one()

    assert marker._fields == ("user_id_hash", "expires_at")
    assert marker.user_id_hash == sha256(deleted_account.id.bytes).hexdigest()


def test_marker_expires_shortly_after_the_refresh_token(deleted_account: Account) -> None:
    token_expires_at = read_token(deleted_account.refresh_token, "refresh").expires_at

    marker_expires_at = db.session.scalars(select(DeletionMarker.expires_at)).one()

    assert token_expires_at < marker_expires_at < token_expires_at + timedelta(hours=1)


@pytest.mark.usefixtures("deleted_account")
def test_only_expired_markers_are_pruned() -> None:
    backdate_all_rows(DeletionMarker, "expires_at", timedelta(seconds=1))
    account = create_account()
    account.client.delete("/v1/me")

    run_task("pruning.prune_credentials")

    assert count_rows(DeletionMarker) == 1
    assert read_error(account.client.get("/v1/me")) == (401, "account_deleted")
