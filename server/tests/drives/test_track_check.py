import json
from datetime import timedelta

import pytest

from legato.models.drive import Drive
from tests.support.accounts import create_account
from tests.support.factories import create_drive, get_sync_page, upload_track
from tests.support.payloads import build_track_file, build_zip_file
from tests.support.rows import backdate_all_rows, count_rows
from tests.support.tasks import HeldTasks, run_task


def is_eligible_with(track_file: bytes, claimed_distance_m: float) -> bool:
    account = create_account()
    create_drive(account, trackUrl=upload_track(account, track_file), distanceM=claimed_distance_m)
    assert count_rows(Drive, Drive.track_checked_at.is_not(None)) == 1
    return count_rows(Drive, Drive.is_leaderboard_eligible.is_(True)) == 1


def build_track_of(**fixes: list[int]) -> bytes:
    return build_zip_file(json.dumps({"version": 1, "fixes": fixes}))


@pytest.mark.parametrize(
    ("claimed_distance_m", "expected"), [(8000, True), (10_900, True), (12_000, False)]
)
def test_claim_may_not_far_exceed_the_track(claimed_distance_m: float, expected: bool) -> None:
    assert is_eligible_with(build_track_file(10_000), claimed_distance_m) is expected


def test_distance_flown_does_not_count() -> None:
    assert not is_eligible_with(build_track_file(100_000, speed_ms=250), 100_000)


def test_track_may_cross_the_antimeridian() -> None:
    track_file = build_track_of(t=[0, 100_000], lat=[0, 0], lon=[179_990_000, -359_980_000])

    assert is_eligible_with(track_file, 2200)


def test_track_without_fixes_supports_a_drive_without_distance() -> None:
    assert is_eligible_with(build_track_of(t=[], lat=[], lon=[]), 0)


@pytest.mark.parametrize(
    "track_file",
    [
        pytest.param(build_zip_file("not JSON"), id="not JSON"),
        pytest.param(build_zip_file("[" * 100_000), id="deeply nested"),
        pytest.param(build_zip_file('{"version": 99}'), id="unknown version"),
        pytest.param(build_track_of(t=[0, 1], lat=[0], lon=[0]), id="unequal columns"),
        pytest.param(build_track_of(t=[0], lat=[10**400], lon=[0]), id="huge number"),
    ],
)
def test_unreadable_track_makes_the_drive_ineligible(track_file: bytes) -> None:
    assert not is_eligible_with(track_file, 100)


def test_drive_without_a_track_is_ineligible() -> None:
    create_drive(create_account(), trackUrl=None)

    assert count_rows(Drive, Drive.is_leaderboard_eligible.is_(True)) == 0


def test_check_does_not_change_the_synced_drive(held_tasks: HeldTasks) -> None:
    account = create_account()
    drive = create_drive(account, trackUrl=upload_track(account), distanceM=500_000)

    held_tasks.run_all()

    assert get_sync_page(account)["drives"] == [drive]


def test_check_of_a_deleted_drive_brings_nothing_back(held_tasks: HeldTasks) -> None:
    account = create_account()
    account.client.delete(f"/v1/drives/{create_drive(account)['id']}")

    held_tasks.run_all()

    assert count_rows(Drive) == 0


def test_check_whose_task_was_lost_is_enqueued_again(held_tasks: HeldTasks) -> None:
    create_drive(create_account())
    held_tasks.messages.clear()
    backdate_all_rows(Drive, "created_at", timedelta(minutes=1))

    run_task("drives.enqueue_unchecked_tracks")
    held_tasks.run_all()

    assert count_rows(Drive, Drive.track_checked_at.is_(None)) == 0
