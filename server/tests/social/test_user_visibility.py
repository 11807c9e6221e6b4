"""A user and a comment, against every path that can show them."""

from collections.abc import Callable

import pytest

from legato.core.clock import get_utc_now
from legato.core.transactions import commit_transaction
from legato.services.social.content_hiding import set_comment_hidden
from tests.social.conftest import OpenSocket
from tests.social.exposure import EVENT_PATHS, find_exposing_events, is_found
from tests.support.accounts import Account, create_account, update_user
from tests.support.factories import create_drive
from tests.support.payloads import Json
from tests.support.social import (
    add_comment,
    befriend,
    block,
    create_follower,
    create_friend,
    delete_comment,
    get_items,
    get_post,
    get_profile,
    like,
    report,
    request_follow,
)

# Each takes the viewer, then the other user.
Restriction = Callable[[Account, Account], None]
BLOCKS: dict[str, Restriction] = {
    "blocked_by_viewer": block,
    "blocks_viewer": lambda viewer, other: block(other, viewer),
}
RESTRICTIONS: dict[str, Restriction] = {
    **BLOCKS,
    "suspended": lambda viewer, other: update_user(other, suspended_at=get_utc_now()),
}


class Circle:
    """Three mutual followers. `other` has liked and commented on the drives of the other two."""

    def __init__(self) -> None:
        self.viewer = create_account()
        self.other = create_friend(self.viewer, nickname="other")
        self.friend = create_friend(self.viewer)
        befriend(self.other, self.friend)
        self.viewer_drive = create_drive(self.viewer)
        self.friend_drive = create_drive(self.friend)
        for drive in (self.viewer_drive, self.friend_drive):
            like(self.other, drive)
            add_comment(self.other, drive)

    def check_paths(self) -> dict[str, bool]:
        """Map each path to whether it shows `other` to `viewer`."""
        client = self.viewer.client
        listing_urls = [
            "/v1/users?query=oth",
            f"/v1/users/{self.other.id}",
            f"/v1/users/{self.viewer.id}/followers",
            f"/v1/users/{self.viewer.id}/following",
            f"/v1/users/{self.friend.id}/followers",
            f"/v1/users/{self.friend.id}/following",
            f"/v1/posts/{self.viewer_drive['id']}/comments",
            f"/v1/posts/{self.friend_drive['id']}/comments",
            "/v1/me/activity",
            "/v1/leaderboards/weekly?timeZone=UTC",
            "/v1/leaderboards/all-time",
        ]
        own_urls = [
            f"/v1/users/{self.other.id}/{name}" for name in ("drives", "followers", "following")
        ]
        friend_details = get_profile(self.viewer, self.friend)["details"]
        return {
            **{url: str(self.other.id) in client.get(url).text for url in listing_urls},
            **{url: is_found(client.get(url)) for url in own_urls},
            "follow": is_found(client.put(f"/v1/users/{self.other.id}/follow")),
            "follower count": friend_details["followerCount"] == 2,
            "following count": friend_details["followingCount"] == 2,
        }


@pytest.fixture
def circle() -> Circle:
    return Circle()


def test_unrestricted_user_appears_on_every_path(circle: Circle) -> None:
    assert [path for path, is_shown in circle.check_paths().items() if not is_shown] == []


@pytest.mark.parametrize("restriction", RESTRICTIONS)
def test_restricted_user_appears_on_no_path(circle: Circle, restriction: str) -> None:
    RESTRICTIONS[restriction](circle.viewer, circle.other)

    assert [path for path, is_shown in circle.check_paths().items() if is_shown] == []


@pytest.mark.parametrize("restriction", RESTRICTIONS)
def test_restriction_leaves_the_counts_of_a_drive_unchanged(
    circle: Circle, restriction: str
) -> None:
    RESTRICTIONS[restriction](circle.viewer, circle.other)

    post = get_post(circle.viewer, circle.friend_drive)

    assert (post["likeCount"], post["commentCount"]) == (1, 1)


@pytest.mark.parametrize("restriction", RESTRICTIONS)
def test_follow_request_of_a_restricted_user_is_not_listed(
    owner: Account, restriction: str
) -> None:
    requester = create_account()
    request_follow(requester, owner)

    RESTRICTIONS[restriction](owner, requester)

    assert get_items(owner, "/v1/me/follow-requests") == []
    assert owner.client.get("/v1/me/activity/unread").json == {"hasUnread": False}


def test_events_caused_by_an_unrestricted_user_arrive(
    circle: Circle, open_socket: OpenSocket
) -> None:
    drive = create_drive(circle.friend)

    assert find_exposing_events(open_socket(circle.viewer), circle.other, drive) == EVENT_PATHS


@pytest.mark.parametrize("restriction", BLOCKS)
def test_events_caused_by_a_blocked_user_do_not_arrive(
    circle: Circle, open_socket: OpenSocket, restriction: str
) -> None:
    drive = create_drive(circle.friend)
    socket = open_socket(circle.viewer)

    BLOCKS[restriction](circle.viewer, circle.other)

    assert find_exposing_events(socket, circle.other, drive) == set()


def hide_comment(_owner: Account, _drive: Json, comment: Json) -> None:
    set_comment_hidden(comment["id"], True)
    commit_transaction()


@pytest.mark.parametrize(
    "remove_comment",
    [
        pytest.param(hide_comment, id="hidden"),
        pytest.param(delete_comment, id="deleted"),
        pytest.param(lambda owner, _, comment: report(owner, "comment", comment), id="reported"),
    ],
)
def test_removed_comment_appears_in_neither_comments_nor_activity(
    owner: Account, drive: Json, remove_comment: Callable[[Account, Json, Json], object]
) -> None:
    comment = add_comment(create_follower(owner), drive)

    remove_comment(owner, drive, comment)

    assert get_items(owner, f"/v1/posts/{drive['id']}/comments") == []
    assert comment["id"] not in owner.client.get("/v1/me/activity").text
