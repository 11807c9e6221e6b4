"""Audience, profile privacy and relationship, against every read path and socket event."""

from collections.abc import Callable

import pytest

from legato.core.clock import get_utc_now
from legato.core.transactions import commit_transaction
from legato.services.social.content_hiding import set_drive_hidden
from tests.social.conftest import OpenSocket
from tests.social.exposure import (
    EVENT_PATHS,
    FEED_PATHS,
    LEADERBOARD_PATHS,
    POST_PATHS,
    TRACK_PATHS,
    find_exposing_events,
    find_exposing_paths,
)
from tests.support.accounts import Account, create_account, update_user
from tests.support.client import read_json
from tests.support.factories import create_car, create_drive, update_drive
from tests.support.payloads import Json
from tests.support.social import befriend, block, follow, report, request_follow
from tests.support.tasks import run_task

NOTHING: set[str] = set()
POST = POST_PATHS
POST_AND_FEED = POST_PATHS | FEED_PATHS
EVERYTHING = POST_PATHS | FEED_PATHS | LEADERBOARD_PATHS

# Each takes the viewer, then the owner.
RELATIONSHIPS: dict[str, Callable[[Account, Account], object]] = {
    "stranger": lambda viewer, owner: None,
    "requester": request_follow,
    "followee": lambda viewer, owner: follow(owner, viewer),
    "follower": follow,
    "mutual": befriend,
    "blocker": block,
    "blocked": lambda viewer, owner: block(owner, viewer),
}

AUDIENCES = ("private", "followers", "everyone")
# fmt: off
VISIBILITY_TABLE = [
    # relationship  is_public  private  followers      everyone
    ("stranger",    False,     NOTHING, NOTHING,       NOTHING),
    ("stranger",    True,      NOTHING, NOTHING,       POST),
    ("requester",   False,     NOTHING, NOTHING,       NOTHING),
    ("requester",   True,      NOTHING, NOTHING,       POST),
    ("followee",    False,     NOTHING, NOTHING,       NOTHING),
    ("followee",    True,      NOTHING, NOTHING,       POST),
    ("follower",    False,     NOTHING, POST_AND_FEED, POST_AND_FEED),
    ("follower",    True,      NOTHING, POST_AND_FEED, POST_AND_FEED),
    ("mutual",      False,     NOTHING, EVERYTHING,    EVERYTHING),
    ("mutual",      True,      NOTHING, EVERYTHING,    EVERYTHING),
    ("blocker",     False,     NOTHING, NOTHING,       NOTHING),
    ("blocker",     True,      NOTHING, NOTHING,       NOTHING),
    ("blocked",     False,     NOTHING, NOTHING,       NOTHING),
    ("blocked",     True,      NOTHING, NOTHING,       NOTHING),
]
# fmt: on


def create_current_drive(owner: Account, audience: str) -> Json:
    car = create_car(owner)
    return create_drive(owner, started_at=get_utc_now(), audience=audience, carId=car["id"])


def hide_drive(drive: Json, is_hidden: bool = True) -> None:
    set_drive_hidden(drive["id"], is_hidden)
    commit_transaction()


@pytest.mark.parametrize(
    ("relationship", "is_public", "audience", "expected_paths"),
    [
        pytest.param(
            relationship,
            is_public,
            audience,
            expected_paths,
            id=f"{relationship}-{'public' if is_public else 'private'}_profile-{audience}",
        )
        for relationship, is_public, *row in VISIBILITY_TABLE
        for audience, expected_paths in zip(AUDIENCES, row, strict=True)
    ],
)
def test_drive_is_exposed_only_through_the_expected_paths(
    owner: Account,
    open_socket: OpenSocket,
    relationship: str,
    is_public: bool,
    audience: str,
    expected_paths: set[str],
) -> None:
    viewer = create_account()
    RELATIONSHIPS[relationship](viewer, owner)
    update_user(owner, is_public=is_public)
    drive = create_current_drive(owner, audience)
    socket = open_socket(viewer)
    socket.watch(drive)

    paths = find_exposing_paths(viewer, owner, drive) | find_exposing_events(socket, owner, drive)

    assert paths == expected_paths


@pytest.mark.parametrize(
    ("audience", "expected_paths"),
    [("private", POST), ("followers", EVERYTHING), ("everyone", EVERYTHING)],
)
def test_owner_sees_a_private_drive_outside_the_feed_and_leaderboards(
    owner: Account, open_socket: OpenSocket, audience: str, expected_paths: set[str]
) -> None:
    drive = create_current_drive(owner, audience)
    socket = open_socket(owner)

    paths = find_exposing_paths(owner, owner, drive) | find_exposing_events(socket, owner, drive)

    assert paths == expected_paths | TRACK_PATHS


class Friendship:
    """Mutual followers and an "everyone" drive on a public profile: the widest exposure."""

    def __init__(self, open_socket: OpenSocket) -> None:
        self.owner = create_account(is_public=True)
        self.viewer = create_account()
        befriend(self.viewer, self.owner)
        self.drive = create_current_drive(self.owner, "everyone")
        self.socket = open_socket(self.viewer)
        self.socket.watch(self.drive)
        run_task("social.build_leaderboard_totals")

    def find_read_paths(self) -> set[str]:
        return find_exposing_paths(self.viewer, self.owner, self.drive)

    def find_all_paths(self) -> set[str]:
        return self.find_read_paths() | find_exposing_events(self.socket, self.owner, self.drive)


@pytest.fixture
def friendship(open_socket: OpenSocket) -> Friendship:
    return Friendship(open_socket)


def test_drive_made_private_leaves_every_response_total_and_event(friendship: Friendship) -> None:
    update_drive(friendship.owner, friendship.drive, audience="private")

    assert friendship.find_all_paths() == NOTHING


def test_drive_hidden_by_a_moderator_is_exposed_nowhere(friendship: Friendship) -> None:
    hide_drive(friendship.drive)

    assert friendship.find_all_paths() == NOTHING


def test_restored_drive_is_exposed_again(friendship: Friendship) -> None:
    hide_drive(friendship.drive)
    run_task("social.build_leaderboard_totals")

    hide_drive(friendship.drive, is_hidden=False)

    assert friendship.find_all_paths() == EVERYTHING


def test_reported_drive_is_exposed_nowhere_to_its_reporter(friendship: Friendship) -> None:
    report(friendship.viewer, "drive", friendship.drive)

    assert friendship.find_all_paths() == NOTHING


def test_report_by_another_user_hides_nothing(friendship: Friendship) -> None:
    report(create_account(), "drive", friendship.drive)

    assert friendship.find_all_paths() == EVERYTHING


def test_blocking_the_owner_ends_all_exposure(friendship: Friendship) -> None:
    block(friendship.viewer, friendship.owner)

    assert friendship.find_all_paths() == NOTHING


def test_being_blocked_by_the_owner_ends_all_exposure(friendship: Friendship) -> None:
    block(friendship.owner, friendship.viewer)

    assert friendship.find_all_paths() == NOTHING


def test_removed_follower_of_a_private_profile_sees_nothing(friendship: Friendship) -> None:
    update_user(friendship.owner, is_public=False)

    read_json(friendship.owner.client.delete(f"/v1/me/followers/{friendship.viewer.id}"), 204)

    assert friendship.find_all_paths() == NOTHING


# Nobody can like or comment on the drives of the next tests, so they cause no event.


def test_drive_of_a_suspended_owner_is_exposed_nowhere(friendship: Friendship) -> None:
    update_user(friendship.owner, suspended_at=get_utc_now())

    assert friendship.find_read_paths() == NOTHING


def test_deleted_drive_is_exposed_nowhere(friendship: Friendship) -> None:
    read_json(friendship.owner.client.delete(f"/v1/drives/{friendship.drive['id']}"), 204)

    assert friendship.find_read_paths() == NOTHING


def test_drive_of_a_deleted_account_is_exposed_nowhere(friendship: Friendship) -> None:
    read_json(friendship.owner.client.delete("/v1/me"), 204)

    assert friendship.find_read_paths() == NOTHING


def test_drive_of_a_reinstated_owner_is_exposed_again(friendship: Friendship) -> None:
    update_user(friendship.owner, suspended_at=get_utc_now())
    update_user(friendship.owner, suspended_at=None)

    assert friendship.find_read_paths() == EVERYTHING - EVENT_PATHS
