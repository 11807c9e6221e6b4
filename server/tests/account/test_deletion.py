import os
from collections.abc import Callable
from email.message import EmailMessage
from functools import partial
from uuid import uuid4

import pytest
from flask import Flask
from flask.testing import FlaskClient
from sqlalchemy import text
from werkzeug.test import TestResponse

from dev.fake_verifier import FakeReceiptVerifier
from legato.core.extensions import db
from legato.core.settings import Settings
from legato.models.billing import Subscription
from legato.models.user import User
from legato.services.billing.verifier import Purchase
from legato.services.social.socket_connections import register_connection
from tests.support.accounts import Account, create_account, update_user
from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_drive, post_media, upload_image
from tests.support.moderation import create_admin_client, post_report
from tests.support.payloads import Json, build_drive_body, build_image_file
from tests.support.populated_account import create_populated_account
from tests.support.receipts import submit_receipt
from tests.support.rows import count_rows, list_media_files
from tests.support.sign_in import post_code_request, post_refresh, request_code, submit_code
from tests.support.social import get_comment_url, get_post, get_profile
from tests.support.tasks import HeldTasks, run_task

# These hold no id, address or nickname of a live account. They are searched like the others.
TABLES_WITHOUT_ACCOUNT_DATA = {
    "moderators",
    "blocked_terms",
    "store_notifications",
    "deletion_markers",
}
RACE_REPETITION_COUNT = 5


@pytest.fixture
def friend() -> Account:
    return create_account(is_public=True)


@pytest.fixture
def friend_drive(friend: Account) -> Json:
    return create_drive(friend, audience="everyone")


@pytest.fixture
def account(friend: Account, friend_drive: Json, client: FlaskClient) -> Account:
    """An account with a row in every table."""
    account = create_populated_account(friend, friend_drive, create_account()).account
    post_code_request(client, account.email)
    run_task("social.build_leaderboard_totals")
    register_connection("socket", account.access_token)
    db.session.commit()
    admin = create_admin_client()
    admin.submit_form(f"/accounts/{account.id}", reason="Spam")
    admin.submit_form(f"/accounts/{account.id}/reinstate")
    return account


def find_tables_mentioning(account: Account) -> set[str]:
    """Search every column of every table in the metadata, whatever its foreign keys."""
    pattern = f"{account.id}|{account.email}|{account.nickname}"
    return {
        name
        for name in db.metadata.tables
        if db.session.scalar(
            text(f"SELECT count(*) FROM {name} AS row WHERE row::text ~ :pattern"),
            {"pattern": pattern},
        )
    }


def delete_account(account: Account) -> None:
    read_json(account.client.delete("/v1/me"), 204)


def test_deletion_leaves_no_row_in_any_table(account: Account) -> None:
    assert find_tables_mentioning(account) == set(db.metadata.tables) - TABLES_WITHOUT_ACCOUNT_DATA

    delete_account(account)

    assert find_tables_mentioning(account) == set()


def test_deletion_removes_only_the_accounts_files_when_one_is_already_missing(
    account: Account, friend: Account, settings: Settings
) -> None:
    next((settings.media_directory / str(account.id)).iterdir()).unlink()

    delete_account(account)

    assert {path.parent.name for path in list_media_files()} == {str(friend.id)}


def test_deletion_removes_the_remaining_files_when_one_disappears_meanwhile(
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    account = create_account()
    upload_image(account)
    unlink = os.unlink

    def unlink_after_another_request(path: str, *, dir_fd: int | None = None) -> None:
        unlink(path, dir_fd=dir_fd)
        raise FileNotFoundError(path)

    monkeypatch.setattr(os, "unlink", unlink_after_another_request)

    delete_account(account)

    assert list_media_files() == []


def test_deletion_corrects_other_users_counts(
    account: Account, friend: Account, friend_drive: Json
) -> None:
    delete_account(account)

    post, profile = get_post(friend, friend_drive), get_profile(friend, friend)["details"]
    assert (post["likeCount"], post["commentCount"]) == (0, 0)
    assert (profile["followerCount"], profile["followingCount"]) == (0, 0)


def test_old_tokens_get_account_deleted(client: FlaskClient) -> None:
    account = create_account()

    delete_account(account)

    assert read_error(account.client.get("/v1/me")) == (401, "account_deleted")
    assert read_error(post_refresh(client, account.refresh_token)) == (401, "account_deleted")


def test_signing_in_again_starts_onboarding(client: FlaskClient, inbox: list[EmailMessage]) -> None:
    account = create_account()
    delete_account(account)

    user = read_json(submit_code(client, request_code(client, inbox, account.email)))["user"]

    assert user["id"] != str(account.id)
    assert (user["nickname"], user["onboardingCompleted"]) == (None, False)


def test_suspended_user_can_delete_the_account() -> None:
    account = create_account()
    update_user(account, suspended_at=User.created_at)

    delete_account(account)

    assert count_rows(User) == 0


def test_operator_deletes_an_account_by_its_address(app: Flask) -> None:
    account = create_account()
    upload_image(account)

    app.test_cli_runner().invoke(args=["accounts", "delete", account.email.upper()], input="y\n")

    assert (count_rows(User), list_media_files()) == (0, [])


def test_tasks_queued_before_the_deletion_bring_nothing_back(held_tasks: HeldTasks) -> None:
    account = create_account()
    create_drive(account)
    submit_receipt(account, "apple", "fake:legato.pro.monthly:1")
    delete_account(account)

    held_tasks.run_all()

    assert find_tables_mentioning(account) == set()
    assert count_rows(Subscription) == 0


def test_deletion_during_receipt_verification_stores_no_subscription(
    held_tasks: HeldTasks, monkeypatch: pytest.MonkeyPatch
) -> None:
    account = create_account()
    submit_receipt(account, "apple", "fake:legato.pro.monthly:1")
    verify_receipt = FakeReceiptVerifier.verify_receipt

    def delete_then_verify(verifier: FakeReceiptVerifier, receipt: str) -> Purchase:
        delete_account(account)
        return verify_receipt(verifier, receipt)

    monkeypatch.setattr(FakeReceiptVerifier, "verify_receipt", delete_then_verify)

    held_tasks.run_all()

    assert count_rows(Subscription) == 0


Write = Callable[[Account, Account, Json], TestResponse]
CONCURRENT_WRITES: dict[str, Write] = {
    "upload": lambda account, *_: post_media(account, "image", build_image_file()),
    "drive": lambda account, *_: account.client.put(
        f"/v1/drives/{uuid4()}", json=build_drive_body()
    ),
    "like": lambda account, _, drive: account.client.put(f"/v1/posts/{drive['id']}/like"),
    "comment": lambda account, _, drive: account.client.put(
        get_comment_url(drive), json={"body": "Late"}
    ),
    "follow by another": lambda account, friend, _: friend.client.put(
        f"/v1/users/{account.id}/follow"
    ),
    "report by another": lambda account, friend, _: post_report(friend, "user", account.id),
    "second deletion": lambda account, *_: account.client.delete("/v1/me"),
}


@pytest.mark.parametrize("write_name", CONCURRENT_WRITES)
def test_write_concurrent_with_the_deletion_leaves_nothing(
    friend: Account, friend_drive: Json, write_name: str
) -> None:
    for _ in range(RACE_REPETITION_COUNT):
        account = create_account()
        write = partial(CONCURRENT_WRITES[write_name], account, friend, friend_drive)

        responses = run_concurrently(write, partial(account.client.delete, "/v1/me"))

        post = get_post(friend, friend_drive)
        assert max(response.status_code for response in responses) < 500
        assert find_tables_mentioning(account) == set()
        assert {path.parent.name for path in list_media_files()} == {str(friend.id)}
        assert (post["likeCount"], post["commentCount"]) == (0, 0)
