"""Social actions and reads through the API."""

from typing import Any
from uuid import uuid4

from tests.support.accounts import Account, create_account
from tests.support.client import read_json
from tests.support.payloads import Json


def request_follow(follower: Account, followee: Account) -> str:
    """Return the resulting follow status."""
    response = follower.client.put(f"/v1/users/{followee.id}/follow")
    return str(read_json(response)["followStatus"])


def follow(follower: Account, followee: Account) -> None:
    if request_follow(follower, followee) == "pending":
        read_json(followee.client.put(f"/v1/me/followers/{follower.id}"), 204)


def befriend(first: Account, second: Account) -> None:
    follow(first, second)
    follow(second, first)


def create_follower(followee: Account, **user_columns: Any) -> Account:
    follower = create_account(**user_columns)
    follow(follower, followee)
    return follower


def create_friend(account: Account, **user_columns: Any) -> Account:
    friend = create_account(**user_columns)
    befriend(account, friend)
    return friend


def block(blocker: Account, blocked: Account) -> None:
    read_json(blocker.client.put(f"/v1/me/blocks/{blocked.id}"), 204)


def like(account: Account, drive: Json) -> Json:
    return dict(read_json(account.client.put(f"/v1/posts/{drive['id']}/like")))


def unlike(account: Account, drive: Json) -> Json:
    return dict(read_json(account.client.delete(f"/v1/posts/{drive['id']}/like")))


def get_comment_url(drive: Json, comment: Json | None = None) -> str:
    """The URL of `comment`, or of a new comment."""
    return f"/v1/posts/{drive['id']}/comments/{comment['id'] if comment else uuid4()}"


def add_comment(author: Account, drive: Json, body: str = "Lovely line") -> Json:
    response = author.client.put(get_comment_url(drive), json={"body": body})
    return dict(read_json(response)["comment"])


def delete_comment(account: Account, drive: Json, comment: Json) -> Json:
    return dict(read_json(account.client.delete(get_comment_url(drive, comment))))


def report(reporter: Account, target_type: str, target: Json) -> None:
    body = {"targetType": target_type, "targetId": target["id"], "reason": "spam"}
    response = reporter.client.post("/v1/reports", json=body)
    assert response.status_code < 300, response.text


def get_post(viewer: Account, drive: Json) -> Json:
    return dict(read_json(viewer.client.get(f"/v1/posts/{drive['id']}")))


def get_profile(viewer: Account, account: Account) -> Json:
    return dict(read_json(viewer.client.get(f"/v1/users/{account.id}")))


def get_items(viewer: Account, url: str, **query: Any) -> list[Json]:
    """Return the items of every page."""
    items: list[Json] = []
    while True:
        page = read_json(viewer.client.get(url, query_string=query))
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        query["cursor"] = page["nextCursor"]


def get_ids(items: list[Json]) -> list[str]:
    return [item["id"] for item in items]
