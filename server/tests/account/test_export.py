from datetime import timedelta

import pytest

from legato.core.extensions import db
from legato.models.social import Follow
from legato.services import export
from tests.support.accounts import Account, create_account
from tests.support.client import read_error, read_json
from tests.support.factories import create_drive
from tests.support.moderation import create_admin_client
from tests.support.payloads import Json
from tests.support.populated_account import PopulatedAccount, create_populated_account
from tests.support.rows import backdate_all_rows

SYNCED_TABLES = {"cars", "drives", "roads", "road_runs", "tombstones"}
EXPORTED_TABLES = {
    "users",
    "comments",
    "likes",
    "follows",
    "blocks",
    "reports",
    "moderation_actions",
    "subscriptions",
    "receipts",
    "sessions",
    "media",
}
DERIVED_OR_TRANSIENT_TABLES = {"leaderboard_totals", "sign_in_challenges", "socket_connections"}
OPERATOR_TABLES = {"moderators", "blocked_terms", "store_notifications", "deletion_markers"}


@pytest.fixture
def populated() -> PopulatedAccount:
    friend = create_account()
    populated = create_populated_account(friend, create_drive(friend), create_account())
    create_admin_client().submit_form(f"/content/drive/{populated.drive['id']}/hide")
    return populated


def read_all_records(account: Account) -> dict[str, list[Json]]:
    records: dict[str, list[Json]] = {}
    query: Json = {}
    while True:
        page = read_json(account.client.get("/v1/me/export", query_string=query))
        for name, rows in page["records"].items():
            records.setdefault(name, []).extend(rows)
        if page["nextCursor"] is None:
            return records
        query = {"cursor": page["nextCursor"]}


def test_every_table_is_classified_for_export() -> None:
    classified = SYNCED_TABLES | EXPORTED_TABLES | DERIVED_OR_TRANSIENT_TABLES | OPERATOR_TABLES

    assert set(db.metadata.tables) == classified


def test_free_account_cannot_export() -> None:
    assert read_error(create_account().client.get("/v1/me/export")) == (403, "pro_required")


def test_export_lists_the_users_own_records_and_nobody_elses(populated: PopulatedAccount) -> None:
    records = read_all_records(populated.account)

    assert {name: len(rows) for name, rows in records.items()} == {
        "comments": 2,
        "likes": 1,
        "following": 1,
        "followers": 1,
        "blocks": 1,
        "reports": 1,
        "moderationActions": 1,
        "subscriptions": 1,
        "receipts": 1,
        "sessions": 1,
        "images": 2,
    }
    assert records["followers"][0]["nickname"] == populated.friend.nickname


def test_exported_image_urls_can_be_downloaded(populated: PopulatedAccount) -> None:
    images = read_all_records(populated.account)["images"]

    assert {populated.account.client.get(image["url"]).status_code for image in images} == {200}


@pytest.mark.parametrize("page_size", [1, 2, 5])
def test_pages_concatenate_to_the_complete_export(
    populated: PopulatedAccount, monkeypatch: pytest.MonkeyPatch, page_size: int
) -> None:
    expected_records = read_all_records(populated.account)
    monkeypatch.setattr(export, "PAGE_SIZE", page_size)

    assert read_all_records(populated.account) == expected_records


def test_records_with_equal_keysets_are_not_lost_between_pages(
    populated: PopulatedAccount, monkeypatch: pytest.MonkeyPatch
) -> None:
    backdate_all_rows(Follow, "created_at", timedelta(days=1))
    monkeypatch.setattr(export, "PAGE_SIZE", 1)

    records = read_all_records(populated.account)

    assert records["following"][0]["userId"] == records["followers"][0]["userId"]


@pytest.mark.parametrize("cursor", ["", "likes", "1_likes", "9" * 30 + "_" + "0" * 32])
def test_invalid_cursor_is_refused(cursor: str) -> None:
    client = create_account(is_pro=True).client

    response = client.get("/v1/me/export", query_string={"cursor": cursor})

    assert read_error(response) == (422, "validation_failed")
