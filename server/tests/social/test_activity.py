from tests.support.accounts import Account, create_account
from tests.support.client import read_json
from tests.support.payloads import Json
from tests.support.social import add_comment, follow, get_items, like, request_follow, unlike


def get_activity(account: Account) -> list[Json]:
    return get_items(account, "/v1/me/activity", limit=2)


def get_kinds(account: Account) -> list[str]:
    return [item["kind"] for item in get_activity(account)]


def has_unread(account: Account) -> bool:
    return bool(read_json(account.client.get("/v1/me/activity/unread"))["hasUnread"])


def mark_read(account: Account, read_until: str) -> None:
    read_json(account.client.post("/v1/me/activity/read", json={"readUntil": read_until}), 204)


def test_activity_is_paged_newest_first(owner: Account, follower: Account, drive: Json) -> None:
    like(follower, drive)
    follow(owner, follower)
    add_comment(follower, drive)
    add_comment(follower, drive)

    assert get_kinds(owner) == ["comment", "comment", "followAccepted", "like", "follow"]


def test_comment_item_has_its_actor_text_and_route(
    owner: Account, follower: Account, drive: Json
) -> None:
    comment = add_comment(follower, drive, "So tidy")

    item = get_activity(owner)[0]

    assert item["actor"]["id"] == str(follower.id)
    assert item["comment"] == {"id": comment["id"], "body": "So tidy"}
    assert item["drive"] == {
        "id": drive["id"],
        "thumbnailPolyline": drive["sharedThumbnailPolyline"],
    }


def test_own_reactions_are_not_activity(owner: Account, drive: Json) -> None:
    like(owner, drive)
    add_comment(owner, drive)

    assert get_activity(owner) == []
    assert not has_unread(owner)


def test_follow_without_approval_is_activity_for_the_followee_only(owner: Account) -> None:
    public_account = create_account(is_public=True)

    follow(owner, public_account)

    assert (get_kinds(owner), get_kinds(public_account)) == ([], ["follow"])


def test_withdrawn_like_leaves_the_activity(owner: Account, follower: Account, drive: Json) -> None:
    like(follower, drive)

    unlike(follower, drive)

    assert get_kinds(owner) == ["follow"]


def test_follow_request_is_unread_but_not_listed(owner: Account) -> None:
    request_follow(create_account(), owner)

    assert has_unread(owner)
    assert get_activity(owner) == []


def test_reading_the_newest_item_clears_the_unread_state(owner: Account, follower: Account) -> None:
    mark_read(owner, get_activity(owner)[0]["createdAt"])

    assert not has_unread(owner)


def test_item_newer_than_read_until_stays_unread(
    owner: Account, follower: Account, drive: Json
) -> None:
    shown_item = get_activity(owner)[0]
    like(follower, drive)

    mark_read(owner, shown_item["createdAt"])

    assert [item["isUnread"] for item in get_activity(owner)] == [True, False]


def test_read_until_never_moves_backwards(owner: Account, follower: Account) -> None:
    mark_read(owner, get_activity(owner)[0]["createdAt"])

    mark_read(owner, "2020-01-01T00:00:00Z")

    assert not has_unread(owner)


def test_future_read_until_does_not_cover_later_items(
    owner: Account, follower: Account, drive: Json
) -> None:
    mark_read(owner, "2100-01-01T00:00:00Z")

    like(follower, drive)

    assert has_unread(owner)
