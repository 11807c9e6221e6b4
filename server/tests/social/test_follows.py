from uuid import uuid4

from tests.support.accounts import Account, create_account
from tests.support.client import read_error, read_json
from tests.support.social import (
    block,
    create_follower,
    create_friend,
    follow,
    get_ids,
    get_items,
    get_profile,
    request_follow,
)


def get_follow_status(viewer: Account, account: Account) -> str:
    return str(get_profile(viewer, account)["followStatus"])


def test_public_profile_is_followed_at_once() -> None:
    assert request_follow(create_account(), create_account(is_public=True)) == "accepted"


def test_following_a_private_profile_creates_one_request(owner: Account) -> None:
    requester = create_account()

    statuses = [request_follow(requester, owner) for _ in range(2)]

    assert statuses == ["pending", "pending"]
    requests = get_items(owner, "/v1/me/follow-requests")
    assert [request["user"]["id"] for request in requests] == [str(requester.id)]


def test_repeated_follow_keeps_the_approval(owner: Account, follower: Account) -> None:
    assert request_follow(follower, owner) == "accepted"


def test_accepting_moves_a_request_to_the_followers(owner: Account) -> None:
    requester = create_account()
    request_follow(requester, owner)

    read_json(owner.client.put(f"/v1/me/followers/{requester.id}"), 204)

    assert get_items(owner, "/v1/me/follow-requests") == []
    assert get_ids(get_items(owner, f"/v1/users/{owner.id}/followers")) == [str(requester.id)]


def test_accepting_without_a_request_is_not_found(owner: Account) -> None:
    response = owner.client.put(f"/v1/me/followers/{create_account().id}")

    assert read_error(response) == (404, "not_found")


def test_requester_cannot_accept_their_own_request(owner: Account) -> None:
    requester = create_account()
    request_follow(requester, owner)

    requester.client.put(f"/v1/me/followers/{owner.id}")

    assert get_follow_status(requester, owner) == "pending"


def test_declining_removes_the_request(owner: Account) -> None:
    requester = create_account()
    request_follow(requester, owner)

    read_json(owner.client.delete(f"/v1/me/followers/{requester.id}"), 204)

    assert get_follow_status(requester, owner) == "none"


def test_unfollowing_keeps_the_reverse_follow(owner: Account) -> None:
    friend = create_friend(owner)

    read_json(friend.client.delete(f"/v1/users/{owner.id}/follow"))

    profile = get_profile(friend, owner)
    assert (profile["followStatus"], profile["isFollower"]) == ("none", True)


def test_going_public_accepts_pending_requests(owner: Account) -> None:
    requester = create_account()
    request_follow(requester, owner)

    read_json(owner.client.patch("/v1/me", json={"isPublic": True}))

    assert get_follow_status(requester, owner) == "accepted"


def test_following_oneself_is_refused(owner: Account) -> None:
    response = owner.client.put(f"/v1/users/{owner.id}/follow")

    assert read_error(response) == (422, "validation_failed")


def test_following_an_unknown_user_is_not_found(owner: Account) -> None:
    assert read_error(owner.client.put(f"/v1/users/{uuid4()}/follow")) == (404, "not_found")


def test_following_requires_a_nickname(owner: Account) -> None:
    response = create_account(nickname=None).client.put(f"/v1/users/{owner.id}/follow")

    assert read_error(response) == (403, "nickname_required")


def test_followers_are_paged_newest_first(owner: Account) -> None:
    follower_ids = [str(create_follower(owner).id) for _ in range(5)]

    items = get_items(owner, f"/v1/users/{owner.id}/followers", limit=2)

    assert get_ids(items) == follower_ids[::-1]


def test_following_list_leaves_out_pending_requests(owner: Account, follower: Account) -> None:
    request_follow(follower, create_account())

    assert get_ids(get_items(follower, f"/v1/users/{follower.id}/following")) == [str(owner.id)]


def test_lists_of_a_private_profile_are_not_found_for_a_stranger(owner: Account) -> None:
    response = create_account().client.get(f"/v1/users/{owner.id}/followers")

    assert read_error(response) == (404, "not_found")


def test_unblocking_restores_no_follow(owner: Account) -> None:
    friend = create_friend(owner)
    block(owner, friend)

    read_json(owner.client.delete(f"/v1/me/blocks/{friend.id}"), 204)

    profile = get_profile(friend, owner)
    assert (profile["followStatus"], profile["isFollower"]) == ("none", False)


def test_unblocked_user_can_follow_again(owner: Account, follower: Account) -> None:
    block(owner, follower)
    read_json(owner.client.delete(f"/v1/me/blocks/{follower.id}"), 204)

    follow(follower, owner)

    assert get_follow_status(follower, owner) == "accepted"


def test_blocked_user_cannot_lift_the_block(owner: Account, follower: Account) -> None:
    block(owner, follower)

    follower.client.delete(f"/v1/me/blocks/{owner.id}")

    assert read_error(follower.client.get(f"/v1/users/{owner.id}")) == (404, "not_found")


def test_blocked_user_can_block_back(owner: Account, follower: Account) -> None:
    block(owner, follower)

    block(follower, owner)

    assert get_ids(get_items(follower, "/v1/me/blocks")) == [str(owner.id)]


def test_blocked_users_are_paged_with_their_total_count(owner: Account) -> None:
    blocked = [create_account() for _ in range(3)]
    for account in [*blocked, blocked[0]]:
        block(owner, account)

    assert read_json(owner.client.get("/v1/me/blocks?limit=2"))["totalCount"] == 3
    items = get_items(owner, "/v1/me/blocks", limit=2)
    assert get_ids(items) == [str(account.id) for account in blocked[::-1]]


def test_blocking_an_unknown_user_is_not_found(owner: Account) -> None:
    assert read_error(owner.client.put(f"/v1/me/blocks/{uuid4()}")) == (404, "not_found")
