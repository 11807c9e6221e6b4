"""No response or event to another user carries what is the owner's alone."""

import json

import pytest

from legato.core.clock import get_utc_now
from tests.social.conftest import OpenSocket
from tests.social.exposure import find_exposing_events
from tests.support.accounts import Account
from tests.support.client import read_json
from tests.support.factories import create_car, create_drive, update_drive
from tests.support.payloads import Json
from tests.support.social import add_comment, create_friend, get_items, get_post, get_profile

# Every key that a viewer may receive. A new key fails the test until it is reviewed and listed.
VIEWER_KEYS = {
    *("items", "nextCursor", "id", "createdAt", "kind", "isUnread", "actor", "user"),
    *("nickname", "avatarUrl", "isPublic", "followStatus", "isFollower"),
    *("details", "followerCount", "followingCount", "totals", "driveCount", "avgScore"),
    *("cars", "car", "make", "model", "year", "powerKw", "drivetrain"),
    *("photoUrl", "photoThumbnailUrl", "author", "title", "startedAt", "timeZone", "source"),
    *("distanceKm", "flowScore", "brakeScore", "throttleScore", "cornerScore", "unscoredReason"),
    *("isBrakingOnly", "cornerCount", "elevGainM", "twistIndex", "isHiddenByModerator"),
    *("polyline", "thumbnailPolyline", "showRouteEnds", "likeCount", "commentCount", "isLiked"),
    *("drive", "driveId", "userId", "comment", "commentId", "body"),
    *("entries", "viewerEntry", "rank", "weekStart", "weekEnd"),
}


def collect_keys(value: object) -> set[str]:
    if isinstance(value, dict):
        return set(value) | collect_keys(list(value.values()))
    if isinstance(value, list):
        return {key for item in value for key in collect_keys(item)}
    return set()


@pytest.fixture
def drive(owner: Account) -> Json:
    return create_drive(
        owner, started_at=get_utc_now(), carId=create_car(owner)["id"], distanceM=12_345.678
    )


@pytest.fixture
def viewer_payloads(owner: Account, drive: Json, open_socket: OpenSocket) -> list[object]:
    """Every response and event that a mutual follower can get about the owner."""
    viewer = create_friend(owner)
    socket = open_socket(viewer)
    find_exposing_events(socket, owner, drive)
    add_comment(owner, drive)
    add_comment(owner, create_drive(viewer, distanceM=5000.0, thumbnailPolyline=[]))
    urls = [
        "/v1/feed",
        "/v1/users?query=owner",
        f"/v1/users/{owner.id}",
        f"/v1/users/{owner.id}/drives",
        f"/v1/users/{viewer.id}/followers",
        f"/v1/users/{viewer.id}/following",
        f"/v1/posts/{drive['id']}",
        f"/v1/posts/{drive['id']}/comments",
        "/v1/me/activity",
        "/v1/leaderboards/weekly?timeZone=UTC",
        "/v1/leaderboards/all-time",
    ]
    responses = [read_json(viewer.client.get(url)) for url in urls]
    return responses + [payload for _, payload in socket.events]


def test_viewer_receives_only_reviewed_keys(viewer_payloads: list[object]) -> None:
    assert collect_keys(viewer_payloads) == VIEWER_KEYS


def test_viewer_receives_no_private_value(
    owner: Account, drive: Json, viewer_payloads: list[object]
) -> None:
    private_values = [
        owner.email,
        drive["polyline"][0],
        drive["thumbnailPolyline"][0],
        drive["trackUrl"],
        drive["endedAt"],
        drive["createdAt"],
        drive["moments"][0]["id"],
        "12345.6",
    ]

    text = json.dumps(viewer_payloads)

    assert [value for value in private_values if value in text] == []


def test_post_has_the_route_without_its_ends(follower: Account, drive: Json) -> None:
    post = get_post(follower, drive)

    assert post["polyline"] == drive["sharedPolyline"]
    assert post["thumbnailPolyline"] == drive["sharedThumbnailPolyline"]


def test_post_has_the_full_route_when_the_owner_shows_its_ends(
    owner: Account, follower: Account, drive: Json
) -> None:
    update_drive(owner, drive, showRouteEnds=True)

    post = get_post(follower, drive)

    assert post["polyline"] == drive["polyline"]
    assert post["thumbnailPolyline"] == drive["thumbnailPolyline"]


@pytest.mark.parametrize(("distance_m", "expected_km"), [(499.0, 0), (2499.0, 2), (2500.0, 3)])
def test_distance_is_rounded_to_whole_kilometres(
    owner: Account, follower: Account, distance_m: float, expected_km: int
) -> None:
    create_drive(owner, distanceM=distance_m)

    assert get_items(follower, "/v1/feed")[0]["distanceKm"] == expected_km


def test_each_distance_is_rounded_before_the_total(owner: Account, follower: Account) -> None:
    for _ in range(3):
        create_drive(owner, distanceM=1400.0)

    assert get_profile(follower, owner)["details"]["totals"]["distanceKm"] == 3
