from uuid import uuid4

import pytest
from werkzeug.test import TestResponse

from tests.support.accounts import Account, create_account, update_user
from tests.support.client import read_error, read_json
from tests.support.factories import create_drive, create_road, create_run, get_sync_page
from tests.support.payloads import Json, build_road_body, build_run

PRO_REQUIRED = (403, "pro_required")


@pytest.fixture
def account() -> Account:
    return create_account(is_pro=True)


def put_runs(account: Account, road: Json, *runs: Json) -> TestResponse:
    return account.client.put(f"/v1/roads/{road['id']}/runs", json={"runs": runs})


def test_free_account_cannot_save_a_road() -> None:
    response = create_account().client.put(f"/v1/roads/{uuid4()}", json=build_road_body())

    assert read_error(response) == PRO_REQUIRED


@pytest.mark.parametrize("name", [" ", "x" * 41])
def test_name_has_1_to_40_characters(account: Account, name: str) -> None:
    response = account.client.put(f"/v1/roads/{uuid4()}", json=build_road_body(name=name))

    assert read_json(response, 422)["fields"].keys() == {"name"}


def test_road_can_be_renamed(account: Account) -> None:
    road = create_road(account)

    account.client.patch(f"/v1/roads/{road['id']}", json={"name": "Stelvio"})

    assert get_sync_page(account, road["revision"])["roads"][0]["name"] == "Stelvio"


def test_downgrade_keeps_a_road_but_locks_it(account: Account) -> None:
    road, drive = create_road(account), create_drive(account)

    update_user(account, pro_expires_at=None)

    rename = account.client.patch(f"/v1/roads/{road['id']}", json={"name": "Stelvio"})
    assert read_error(rename) == PRO_REQUIRED
    assert read_error(put_runs(account, road, build_run(drive["id"]))) == PRO_REQUIRED
    assert get_sync_page(account)["roads"] == [road]


def test_locked_road_can_be_deleted(account: Account) -> None:
    road = create_road(account)
    update_user(account, pro_expires_at=None)

    account.client.delete(f"/v1/roads/{road['id']}")

    assert get_sync_page(account)["roads"] == []


def test_each_lap_is_one_run(account: Account) -> None:
    road, drive = create_road(account), create_drive(account)

    put_runs(account, road, *(build_run(drive["id"], lapIndex=index) for index in (0, 1, 1)))

    assert [run["lapIndex"] for run in get_sync_page(account)["roadRuns"]] == [0, 1]


def test_run_matched_on_two_devices_keeps_the_first_result(account: Account) -> None:
    road, drive = create_road(account), create_drive(account)
    first_run = create_run(account, road, drive, durationS=300)

    assert create_run(account, road, drive, durationS=301) == first_run


def test_empty_batch_is_accepted(account: Account) -> None:
    assert read_json(put_runs(account, create_road(account))) == {"runs": []}


def test_run_of_a_deleted_drive_is_skipped(account: Account) -> None:
    road, drive, deleted_drive = create_road(account), create_drive(account), create_drive(account)
    account.client.delete(f"/v1/drives/{deleted_drive['id']}")

    response = put_runs(account, road, build_run(deleted_drive["id"]), build_run(drive["id"]))

    assert [run["driveId"] for run in read_json(response)["runs"]] == [drive["id"]]


def test_run_of_another_users_drive_is_refused(account: Account) -> None:
    run = build_run(create_drive(create_account())["id"])

    assert read_error(put_runs(account, create_road(account), run)) == (422, "drive_missing")


def test_another_users_road_takes_no_runs(account: Account) -> None:
    road = create_road(create_account(is_pro=True))

    assert put_runs(account, road, build_run(create_drive(account)["id"])).status_code == 404


def test_deleting_a_drive_removes_its_runs_and_keeps_its_road(account: Account) -> None:
    drive = create_drive(account)
    road = create_road(account, sourceDriveId=drive["id"])
    create_run(account, road, drive)

    account.client.delete(f"/v1/drives/{drive['id']}")

    page = get_sync_page(account)
    assert (page["roads"], page["roadRuns"]) == ([road], [])


def test_deleting_a_road_removes_its_runs(account: Account) -> None:
    road = create_road(account)
    create_run(account, road, create_drive(account))

    account.client.delete(f"/v1/roads/{road['id']}")

    assert get_sync_page(account)["roadRuns"] == []
