from functools import partial
from itertools import chain
from uuid import uuid4

import pytest
from sqlalchemy import insert, select

from legato.core.extensions import db
from legato.models.drive import Drive
from legato.services import sync
from tests.support.accounts import Account, create_account
from tests.support.client import read_error
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_car,
    create_drive,
    create_road,
    create_run,
    get_sync_page,
    update_drive,
)
from tests.support.payloads import Json, build_moment


def pull_all_pages(account: Account, cursor: str = "0") -> list[Json]:
    pages = [get_sync_page(account, cursor)]
    while pages[-1]["hasMore"]:
        pages.append(get_sync_page(account, pages[-1]["cursor"]))
    return pages


def list_drive_ids(pages: list[Json]) -> list[str]:
    return [drive["id"] for page in pages for drive in page["drives"]]


def test_first_sync_restores_everything() -> None:
    account = create_account(is_pro=True)
    car, drive, road = create_car(account), create_drive(account), create_road(account)
    run = create_run(account, road, drive)

    page = get_sync_page(account)

    assert [page[name] for name in ("cars", "drives", "roads", "roadRuns")] == [
        [car],
        [drive],
        [road],
        [run],
    ]


def test_other_users_data_is_not_synced() -> None:
    create_drive(create_account(is_public=True), audience="everyone")

    assert get_sync_page(create_account())["drives"] == []


def test_only_changes_after_the_cursor_are_returned() -> None:
    account = create_account()
    drives = [create_drive(account) for _ in range(2)]
    cursor = get_sync_page(account)["cursor"]

    edited_drive = update_drive(account, drives[0], title="Alps")

    assert get_sync_page(account, cursor)["drives"] == [edited_drive]


def test_cursor_stays_when_nothing_changed() -> None:
    account = create_account()
    create_car(account)
    cursor = get_sync_page(account)["cursor"]

    page = get_sync_page(account, cursor)

    assert (page["cursor"], page["hasMore"], page["cars"]) == (cursor, False, [])


def test_pages_cover_every_drive_once_and_count_down(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(sync, "MAX_PAGE_BYTES", 25_000)
    account = create_account()
    drive_ids = [create_drive(account, polyline=["?" * 10_000])["id"] for _ in range(5)]

    pages = pull_all_pages(account)

    assert list_drive_ids(pages) == drive_ids
    assert [page["remainingCount"] for page in pages] == [3, 1, 0]


def test_drive_larger_than_a_page_is_still_returned(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(sync, "MAX_PAGE_BYTES", 1)
    account = create_account()
    drive_ids = [create_drive(account)["id"] for _ in range(2)]

    assert list_drive_ids(pull_all_pages(account)) == drive_ids


def test_free_account_syncs_its_locked_drives_too() -> None:
    account = create_account()
    for _ in range(16):
        create_drive(account, trackUrl=None)

    assert len(get_sync_page(account)["drives"]) == 16


def test_pulls_during_concurrent_uploads_miss_no_drive() -> None:
    account = create_account()
    pages = [get_sync_page(account)]

    def upload_drives() -> list[str]:
        return [create_drive(account, trackUrl=None)["id"] for _ in range(8)]

    def pull_pages(count: int) -> list[str]:
        for _ in range(count):
            pages.append(get_sync_page(account, pages[-1]["cursor"]))
        return []

    results = run_concurrently(upload_drives, upload_drives, upload_drives, partial(pull_pages, 30))
    pull_pages(1)

    assert sorted(list_drive_ids(pages)) == sorted(chain.from_iterable(results))


@pytest.mark.parametrize("cursor", ["", "-1", "abc", "9" * 30, "1\0"])
def test_invalid_cursor_is_refused(cursor: str) -> None:
    response = create_account().client.get("/v1/sync", query_string={"cursor": cursor})

    assert read_error(response) == (422, "validation_failed")


def test_thousand_drives_are_restored_in_at_most_25_requests() -> None:
    account = create_account()
    # Pages are bounded by the stored `size_bytes`, which the copies take from this large drive.
    drive = create_drive(account, polyline=["?" * 40_000], moments=[build_moment()] * 100)
    stored_drive = db.session.execute(select(Drive.__table__)).mappings().one()
    small_copy = {**stored_drive, "polyline": [], "moments": []}
    copies = [
        small_copy | {"id": uuid4(), "revision": drive["revision"] + offset}
        for offset in range(1, 1000)
    ]
    db.session.execute(insert(Drive), copies)
    db.session.commit()

    pages = pull_all_pages(account)

    assert len(set(list_drive_ids(pages))) == 1000
    assert len(pages) <= 25
