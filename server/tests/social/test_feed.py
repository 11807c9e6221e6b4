from datetime import timedelta

import pytest

from legato.core.clock import get_utc_now
from legato.core.transactions import commit_transaction
from legato.services.social.content_hiding import set_drive_hidden
from legato.services.social.feed import SCANNED_DRIVES_PER_AUTHOR
from tests.support.accounts import Account, create_account, update_user
from tests.support.client import read_error, read_json
from tests.support.factories import create_car, create_drive, upload_image
from tests.support.payloads import DEFAULT_STARTED_AT, Json
from tests.support.social import add_comment, follow, get_ids, get_items, get_post, like, report
from tests.support.statements import record_statements


def create_drive_at(owner: Account, hour: int) -> Json:
    return create_drive(owner, started_at=DEFAULT_STARTED_AT + timedelta(hours=hour), trackUrl=None)


def test_card_describes_the_drive_its_author_and_its_car(owner: Account, follower: Account) -> None:
    car = create_car(owner, photoUrl=upload_image(owner))
    drive = create_drive(owner, carId=car["id"], title="Larch Pass", elevGainM=120.4)
    like(follower, drive)
    add_comment(owner, drive)

    assert get_items(follower, "/v1/feed") == [
        {
            "id": drive["id"],
            "author": {"id": str(owner.id), "nickname": "owner", "avatarUrl": None},
            "car": {
                key: car[key] for key in ("id", "make", "model", "photoUrl", "photoThumbnailUrl")
            },
            "title": "Larch Pass",
            "startedAt": "2025-06-01T09:00:00Z",
            "timeZone": "Europe/Berlin",
            "source": "recorded",
            "distanceKm": 12,
            "flowScore": 92,
            "unscoredReason": None,
            "isBrakingOnly": False,
            "cornerCount": 14,
            "elevGainM": 120,
            "thumbnailPolyline": drive["sharedThumbnailPolyline"],
            "likeCount": 1,
            "commentCount": 1,
            "isLiked": True,
            "isHiddenByModerator": False,
        }
    ]


@pytest.mark.parametrize(("motion_coverage", "is_braking_only"), [(0.79, True), (0.8, False)])
def test_score_is_braking_only_below_80_percent_motion_coverage(
    owner: Account, motion_coverage: float, is_braking_only: bool
) -> None:
    drive = create_drive(owner, motionCoverage=motion_coverage)

    assert get_post(owner, drive)["isBrakingOnly"] is is_braking_only


def test_owner_sees_that_a_moderator_hid_the_post(owner: Account, drive: Json) -> None:
    set_drive_hidden(drive["id"], True)
    commit_transaction()

    assert get_post(owner, drive)["isHiddenByModerator"] is True


def test_feed_is_empty_without_follows_or_drives(owner: Account) -> None:
    assert read_json(owner.client.get("/v1/feed")) == {"items": [], "nextCursor": None}


def test_pages_merge_own_and_followed_drives_newest_first(
    owner: Account, follower: Account
) -> None:
    drives = [create_drive_at(owner if hour % 2 else follower, hour) for hour in range(7)]

    assert get_ids(get_items(follower, "/v1/feed", limit=2)) == get_ids(drives[::-1])


def test_drives_with_the_same_start_appear_once_each(owner: Account, follower: Account) -> None:
    drives = [create_drive_at(owner, 0) for _ in range(5)]

    assert get_ids(get_items(follower, "/v1/feed", limit=2)) == sorted(get_ids(drives))[::-1]


def test_drives_older_than_the_scan_window_are_found(owner: Account, follower: Account) -> None:
    old_drives = [create_drive_at(owner, hour) for hour in range(4)]
    stranger = create_account()
    for _ in range(2 * SCANNED_DRIVES_PER_AUTHOR):
        create_drive_at(stranger, 10)
    new_drive = create_drive_at(owner, 20)

    items = get_items(follower, "/v1/feed", limit=2)

    assert get_ids(items) == get_ids([new_drive, *old_drives[::-1]])


def test_reported_and_suspended_drives_do_not_shorten_a_page(
    owner: Account, follower: Account
) -> None:
    visible_drives = [create_drive_at(owner, hour) for hour in range(2)]
    suspended = create_account()
    follow(follower, suspended)
    for _ in range(3):
        report(follower, "drive", create_drive_at(owner, 5))
        create_drive_at(suspended, 5)
    update_user(suspended, suspended_at=get_utc_now())

    page = read_json(follower.client.get("/v1/feed?limit=2"))

    assert get_ids(page["items"]) == get_ids(visible_drives[::-1])


def test_page_takes_two_statements_including_authentication(
    owner: Account, follower: Account
) -> None:
    for hour in range(3):
        create_drive_at(owner, hour)

    with record_statements() as statements:
        read_json(follower.client.get("/v1/feed"))

    assert len(statements) == 2


@pytest.mark.parametrize("query", ["cursor=nonsense", "limit=0", "limit=51"])
def test_invalid_paging_is_refused(owner: Account, query: str) -> None:
    assert read_error(owner.client.get(f"/v1/feed?{query}")) == (422, "validation_failed")
