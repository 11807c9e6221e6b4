from datetime import datetime
from typing import Any

import pytest
from sqlalchemy import select, update

from legato.core.clock import get_utc_now
from legato.core.extensions import db
from legato.models.leaderboard import LeaderboardTotal
from legato.services.social import leaderboard_totals, leaderboards
from tests.support.accounts import Account, create_account
from tests.support.client import read_error, read_json
from tests.support.factories import create_drive, upload_track
from tests.support.payloads import Json, build_track_file
from tests.support.social import create_follower, create_friend, follow, report
from tests.support.tasks import HeldTasks, run_task

WEEKLY_URL = "/v1/leaderboards/weekly?timeZone=UTC"
ALL_TIME_URL = "/v1/leaderboards/all-time"

each_leaderboard = pytest.mark.parametrize("url", [WEEKLY_URL, ALL_TIME_URL])


def create_drive_now(owner: Account, **fields: Any) -> Json:
    return create_drive(owner, started_at=get_utc_now(), **fields)


def get_nicknames(viewer: Account, url: str) -> list[str]:
    return [entry["user"]["nickname"] for entry in read_json(viewer.client.get(url))["entries"]]


def get_own_totals(viewer: Account, url: str = ALL_TIME_URL) -> Json:
    return dict(read_json(viewer.client.get(url))["viewerEntry"]["totals"])


def build_totals() -> None:
    run_task("social.build_leaderboard_totals")


@each_leaderboard
def test_members_are_ranked_by_distance_then_average_score(owner: Account, url: str) -> None:
    create_drive_now(owner, distanceM=10_000.0, flowScore=80)
    create_drive_now(create_friend(owner, nickname="smoother"), distanceM=10_000.0, flowScore=90)
    create_drive_now(create_friend(owner, nickname="further"), distanceM=11_000.0, flowScore=50)
    create_friend(owner, nickname="idle")

    assert get_nicknames(owner, url) == ["further", "smoother", "owner", "idle"]


@each_leaderboard
def test_one_sided_follows_are_not_members(owner: Account, url: str) -> None:
    create_follower(owner)
    follow(owner, create_account())

    assert get_nicknames(owner, url) == ["owner"]


@each_leaderboard
def test_entry_has_the_count_distance_and_average_score(owner: Account, url: str) -> None:
    create_drive_now(owner, distanceM=1400.0, flowScore=90)
    create_drive_now(owner, distanceM=2400.0, flowScore=80)

    assert get_own_totals(owner, url) == {"driveCount": 2, "distanceKm": 3, "avgScore": 85}


@each_leaderboard
@pytest.mark.parametrize(
    "fields",
    [
        {"audience": "private"},
        {"source": "imported", "importHash": "a" * 64},
        {"flowScore": None, "unscoredReason": "noSpeedData"},
        {"trackUrl": None},
    ],
)
def test_only_shared_scored_recorded_drives_count(owner: Account, url: str, fields: Json) -> None:
    create_drive_now(owner, **fields)

    assert get_own_totals(owner, url)["driveCount"] == 0


@each_leaderboard
def test_viewer_entry_is_returned_from_beyond_the_listed_ranks(
    owner: Account, url: str, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(leaderboards, "MAX_ENTRY_COUNT", 2)
    for _ in range(3):
        create_drive_now(create_friend(owner))

    leaderboard = read_json(owner.client.get(url))

    assert [entry["rank"] for entry in leaderboard["entries"]] == [1, 2]
    assert leaderboard["viewerEntry"]["rank"] == 4


@pytest.mark.parametrize(
    ("time_zone", "started_at", "now", "expected_week_start", "expected_count"),
    [
        ("Australia/Brisbane", "2025-08-24T20:00Z", "2025-08-24T21:00Z", "2025-08-25", 1),
        ("Australia/Brisbane", "2025-08-24T20:00Z", "2025-08-24T13:59Z", "2025-08-18", 0),
        ("Europe/Berlin", "2025-10-26T22:30Z", "2025-10-26T22:59Z", "2025-10-20", 1),
        ("Europe/Berlin", "2025-10-26T22:30Z", "2025-10-26T23:00Z", "2025-10-27", 0),
        ("Europe/Berlin", "2025-10-19T22:00Z", "2025-10-26T22:59Z", "2025-10-20", 1),
        ("Europe/Berlin", "2025-10-19T21:59Z", "2025-10-26T22:59Z", "2025-10-20", 0),
    ],
)
def test_drive_counts_in_the_week_of_its_start_in_the_viewers_time_zone(
    owner: Account,
    monkeypatch: pytest.MonkeyPatch,
    time_zone: str,
    started_at: str,
    now: str,
    expected_week_start: str,
    expected_count: int,
) -> None:
    create_drive(owner, started_at=datetime.fromisoformat(started_at))
    monkeypatch.setattr(leaderboards, "get_utc_now", lambda: datetime.fromisoformat(now))

    leaderboard = read_json(owner.client.get(f"/v1/leaderboards/weekly?timeZone={time_zone}"))

    assert leaderboard["weekStart"] == expected_week_start
    assert leaderboard["viewerEntry"]["totals"]["driveCount"] == expected_count


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "Europe", ""])
def test_unknown_time_zone_is_refused(owner: Account, time_zone: str) -> None:
    response = owner.client.get(f"/v1/leaderboards/weekly?timeZone={time_zone}")

    assert read_error(response) == (422, "validation_failed")


def test_task_builds_the_totals_of_every_batch(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(leaderboard_totals, "BUILD_BATCH_SIZE", 2)
    for distance_m in (1000.0, 2000.0, 3000.0):
        create_drive(create_account(), distanceM=distance_m)

    build_totals()

    assert sorted(db.session.scalars(select(LeaderboardTotal.distance_km))) == [1, 2, 3]


def test_all_time_leaderboard_reads_the_built_total(owner: Account) -> None:
    build_totals()
    db.session.execute(update(LeaderboardTotal).values(distance_km=999))
    db.session.commit()

    assert get_own_totals(owner)["distanceKm"] == 999


def test_new_drive_counts_before_the_next_build(owner: Account, drive: Json) -> None:
    build_totals()

    create_drive(owner)

    assert get_own_totals(owner)["driveCount"] == 2


def test_drive_that_fails_the_track_check_leaves_the_built_total(
    owner: Account, held_tasks: HeldTasks
) -> None:
    track_url = upload_track(owner, build_track_file(1000))
    create_drive(owner, distanceM=500_000.0, trackUrl=track_url)
    build_totals()

    held_tasks.run_all()

    assert get_own_totals(owner)["driveCount"] == 0


def test_report_removes_only_the_reported_drive_from_the_built_total(
    owner: Account, drive: Json
) -> None:
    friend = create_friend(owner)
    create_drive(owner, distanceM=3000.0)
    build_totals()

    report(friend, "drive", drive)

    assert read_json(friend.client.get(ALL_TIME_URL))["entries"][0]["totals"]["distanceKm"] == 3
