from datetime import timedelta

from tests.support.accounts import Account, create_account
from tests.support.client import read_error, read_json
from tests.support.factories import create_car, create_drive
from tests.support.payloads import DEFAULT_STARTED_AT
from tests.support.social import (
    create_follower,
    follow,
    get_ids,
    get_items,
    get_profile,
    request_follow,
)

UNSCORED_FIELDS = {
    **dict.fromkeys(("flowScore", "brakeScore", "throttleScore", "cornerScore")),
    "unscoredReason": "noSpeedData",
}


def test_private_profile_shows_a_stranger_no_details(owner: Account) -> None:
    create_car(owner)

    assert get_profile(create_account(), owner) == {
        "id": str(owner.id),
        "nickname": "owner",
        "avatarUrl": None,
        "isPublic": False,
        "followStatus": "none",
        "isFollower": False,
        "details": None,
    }


def test_account_without_a_nickname_has_no_profile(owner: Account) -> None:
    unnamed = create_account(nickname=None, is_public=True)

    assert read_error(owner.client.get(f"/v1/users/{unnamed.id}")) == (404, "not_found")


def test_counts_leave_out_pending_requests(owner: Account, follower: Account) -> None:
    create_follower(owner)
    follow(owner, follower)
    request_follow(create_account(), owner)
    request_follow(owner, create_account())

    details = get_profile(follower, owner)["details"]

    assert (details["followerCount"], details["followingCount"]) == (2, 1)


def test_average_score_leaves_out_unscored_drives(owner: Account, follower: Account) -> None:
    create_drive(owner, flowScore=90)
    create_drive(owner, flowScore=81)
    create_drive(owner, **UNSCORED_FIELDS)

    totals = get_profile(follower, owner)["details"]["totals"]

    assert totals == {"driveCount": 3, "distanceKm": 36, "avgScore": 86}


def test_each_car_has_the_totals_of_its_own_drives() -> None:
    owner = create_account(is_pro=True)
    driven_car, unused_car = create_car(owner), create_car(owner)
    create_drive(owner, carId=driven_car["id"])
    create_drive(owner)

    cars = get_profile(create_follower(owner), owner)["details"]["cars"]

    assert [(car["id"], car["totals"]) for car in cars] == [
        (driven_car["id"], {"driveCount": 1, "distanceKm": 12, "avgScore": 92}),
        (unused_car["id"], {"driveCount": 0, "distanceKm": 0, "avgScore": None}),
    ]


def test_archived_car_is_not_listed(owner: Account, follower: Account) -> None:
    car = create_car(owner)
    create_drive(owner, carId=car["id"])

    read_json(owner.client.delete(f"/v1/cars/{car['id']}"), 204)

    assert get_profile(follower, owner)["details"]["cars"] == []


def test_viewer_pages_past_the_free_history_limit(owner: Account, follower: Account) -> None:
    drives = [
        create_drive(owner, started_at=DEFAULT_STARTED_AT + timedelta(days=day), trackUrl=None)
        for day in range(16)
    ]

    items = get_items(follower, f"/v1/users/{owner.id}/drives", limit=7)

    assert get_ids(items) == get_ids(drives[::-1])


def test_public_exposure_counts_shared_drives_and_pending_requests(owner: Account) -> None:
    for audience in ("private", "followers", "followers", "everyone"):
        create_drive(owner, audience=audience)
    request_follow(create_account(), owner)

    assert read_json(owner.client.get("/v1/me/public-exposure")) == {
        "everyoneDriveCount": 1,
        "followersDriveCount": 2,
        "pendingRequestCount": 1,
    }
