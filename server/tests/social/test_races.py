"""Concurrent requests. Each race is repeated, because its order differs between runs."""

from functools import partial

import pytest
from sqlalchemy import func, select
from werkzeug.test import TestResponse

from legato.core.extensions import db
from legato.models.drive import Drive
from legato.models.social import Comment, Follow, Like
from tests.support.accounts import Account, create_account
from tests.support.client import read_json
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_drive, update_drive
from tests.support.payloads import Json
from tests.support.social import (
    add_comment,
    create_follower,
    create_friend,
    delete_comment,
    get_comment_url,
    get_post,
    like,
    request_follow,
    unlike,
)
from tests.support.tasks import run_task

repeated = pytest.mark.usefixtures("repetition")


@pytest.fixture(params=range(4))
def repetition() -> None:
    """Runs a test once for each parameter."""


def find_miscounted_drives() -> list[object]:
    like_count = select(func.count()).where(Like.drive_id == Drive.id).scalar_subquery()
    comment_count = (
        select(func.count())
        .where(Comment.drive_id == Drive.id, Comment.deleted_at.is_(None))
        .scalar_subquery()
    )
    is_miscounted = (Drive.like_count != like_count) | (Drive.comment_count != comment_count)
    return list(db.session.scalars(select(Drive.id).where(is_miscounted)))


def get_statuses(responses: list[TestResponse]) -> set[int]:
    return {response.status_code for response in responses}


def test_concurrent_likes_by_many_users_all_count(owner: Account, drive: Json) -> None:
    followers = [create_follower(owner) for _ in range(8)]

    results = run_concurrently(*(partial(like, follower, drive) for follower in followers))

    assert sorted(result["likeCount"] for result in results) == list(range(1, 9))
    assert find_miscounted_drives() == []


def test_concurrent_likes_by_one_user_count_once(follower: Account, drive: Json) -> None:
    results = run_concurrently(*[partial(like, follower, drive)] * 6)

    assert [result["likeCount"] for result in results] == [1] * 6


@repeated
def test_like_against_unlike_keeps_the_counter_equal_to_the_rows(
    follower: Account, drive: Json
) -> None:
    run_concurrently(*[partial(like, follower, drive), partial(unlike, follower, drive)] * 3)

    assert find_miscounted_drives() == []


def test_concurrent_retries_of_a_comment_count_once(follower: Account, drive: Json) -> None:
    put_comment = partial(follower.client.put, get_comment_url(drive), json={"body": "Smooth"})

    responses = run_concurrently(*[put_comment] * 6)

    assert [read_json(response)["commentCount"] for response in responses] == [1] * 6


@repeated
def test_deletion_by_author_and_owner_counts_once(
    owner: Account, follower: Account, drive: Json
) -> None:
    comment = add_comment(follower, drive)

    run_concurrently(*(partial(delete_comment, user, drive, comment) for user in (owner, follower)))

    assert get_post(owner, drive)["commentCount"] == 0


@repeated
def test_follow_against_block_leaves_no_follow() -> None:
    blocker, blocked = create_account(is_public=True), create_account(is_public=True)

    responses = run_concurrently(
        partial(blocked.client.put, f"/v1/users/{blocker.id}/follow"),
        partial(blocker.client.put, f"/v1/users/{blocked.id}/follow"),
        partial(blocker.client.put, f"/v1/me/blocks/{blocked.id}"),
    )

    assert get_statuses(responses) <= {200, 204, 404}
    assert db.session.scalars(select(Follow)).all() == []


@repeated
def test_request_against_going_public_is_not_left_pending(owner: Account) -> None:
    run_concurrently(
        partial(request_follow, create_account(), owner),
        partial(owner.client.patch, "/v1/me", json={"isPublic": True}),
    )

    assert db.session.scalars(select(Follow.accepted_at)).one() is not None


@repeated
def test_reactions_against_drive_deletion_succeed_or_are_not_found(
    owner: Account, follower: Account, drive: Json
) -> None:
    responses = run_concurrently(
        partial(follower.client.put, f"/v1/posts/{drive['id']}/like"),
        partial(follower.client.put, get_comment_url(drive), json={"body": "Smooth"}),
        partial(owner.client.delete, f"/v1/drives/{drive['id']}"),
    )

    assert get_statuses(responses) <= {200, 204, 404}


@repeated
def test_reactions_against_account_deletion_leave_no_count(
    owner: Account, follower: Account, drive: Json
) -> None:
    responses = run_concurrently(
        partial(follower.client.put, f"/v1/posts/{drive['id']}/like"),
        partial(follower.client.put, get_comment_url(drive), json={"body": "Smooth"}),
        partial(follower.client.delete, "/v1/me"),
    )

    assert get_statuses(responses) <= {200, 204, 401, 404}
    post = get_post(owner, drive)
    assert (post["likeCount"], post["commentCount"]) == (0, 0)


@repeated
def test_friends_who_liked_each_others_drives_delete_their_accounts_together(
    owner: Account, drive: Json
) -> None:
    friend = create_friend(owner)
    like(friend, drive)
    like(owner, create_drive(friend))

    responses = run_concurrently(
        *(partial(account.client.delete, "/v1/me") for account in (owner, friend))
    )

    assert get_statuses(responses) == {204}


@repeated
def test_build_against_making_a_drive_private_stores_no_stale_total(
    owner: Account, drive: Json
) -> None:
    run_concurrently(
        partial(run_task, "social.build_leaderboard_totals"),
        partial(update_drive, owner, drive, audience="private"),
    )

    leaderboard = read_json(owner.client.get("/v1/leaderboards/all-time"))
    assert leaderboard["viewerEntry"]["totals"]["driveCount"] == 0
