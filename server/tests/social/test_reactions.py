"""Likes and comments."""

from uuid import uuid4

import pytest
from sqlalchemy import select

from legato.core.extensions import db
from legato.core.transactions import commit_transaction
from legato.models.moderation import BlockedTerm
from legato.models.social import Comment
from legato.services.moderation.blocked_terms import build_pattern
from legato.services.social.content_hiding import set_comment_hidden
from tests.support.accounts import Account
from tests.support.client import read_error, read_json
from tests.support.factories import create_drive
from tests.support.payloads import Json
from tests.support.social import (
    add_comment,
    create_follower,
    delete_comment,
    get_comment_url,
    get_ids,
    get_items,
    get_post,
    like,
    unlike,
)


def get_comments(viewer: Account, drive: Json) -> list[Json]:
    return get_items(viewer, f"/v1/posts/{drive['id']}/comments", limit=2)


def hide_comment(comment: Json, is_hidden: bool = True) -> None:
    set_comment_hidden(comment["id"], is_hidden)
    commit_transaction()


def test_repeated_like_counts_once(follower: Account, drive: Json) -> None:
    like(follower, drive)

    assert like(follower, drive) == {"driveId": drive["id"], "likeCount": 1, "isLiked": True}


def test_repeated_unlike_counts_once(owner: Account, follower: Account, drive: Json) -> None:
    like(owner, drive)
    like(follower, drive)
    unlike(follower, drive)

    assert unlike(follower, drive) == {"driveId": drive["id"], "likeCount": 1, "isLiked": False}


def test_post_is_liked_only_for_the_user_who_liked_it(
    owner: Account, follower: Account, drive: Json
) -> None:
    like(follower, drive)

    assert [get_post(viewer, drive)["isLiked"] for viewer in (follower, owner)] == [True, False]


def test_comments_are_paged_newest_first(follower: Account, drive: Json) -> None:
    comments = [add_comment(follower, drive) for _ in range(5)]

    assert get_comments(follower, drive) == comments[::-1]


@pytest.mark.parametrize("body", ["x", "🏁" * 500, "<b>R&D</b> '; --\n%s"])
def test_comment_text_is_stored_unchanged(follower: Account, drive: Json, body: str) -> None:
    add_comment(follower, drive, body)

    assert get_comments(follower, drive)[0]["body"] == body


@pytest.mark.parametrize("body", ["", " \n ", "x" * 501, "a\0b", "\ud800", None])
def test_invalid_comment_is_refused(follower: Account, drive: Json, body: str | None) -> None:
    response = follower.client.put(get_comment_url(drive), json={"body": body})

    assert read_error(response) == (422, "validation_failed")


def test_comment_with_a_blocked_term_is_refused(follower: Account, drive: Json) -> None:
    db.session.add(BlockedTerm(term="streetrace", pattern=build_pattern("streetrace")))
    commit_transaction()

    response = follower.client.put(get_comment_url(drive), json={"body": "StreetRace tonight"})

    assert read_error(response) == (422, "blocked_term")


def test_repeated_comment_returns_the_first(follower: Account, drive: Json) -> None:
    comment = add_comment(follower, drive, "First")

    response = follower.client.put(get_comment_url(drive, comment), json={"body": "Second"})

    assert read_json(response) == {"driveId": drive["id"], "commentCount": 1, "comment": comment}


def test_id_of_another_users_comment_is_not_found(
    owner: Account, follower: Account, drive: Json
) -> None:
    comment = add_comment(owner, drive)

    response = follower.client.put(get_comment_url(drive, comment), json={"body": "Mine"})

    assert read_error(response) == (404, "not_found")


def test_author_deletes_their_comment_once(owner: Account, follower: Account, drive: Json) -> None:
    kept_comment = add_comment(owner, drive)
    comment = add_comment(follower, drive)

    results = [delete_comment(follower, drive, comment) for _ in range(2)]

    assert [result["commentCount"] for result in results] == [1, 1]
    assert get_comments(owner, drive) == [kept_comment]


def test_owner_deletes_any_comment_on_the_drive(
    owner: Account, follower: Account, drive: Json
) -> None:
    delete_comment(owner, drive, add_comment(follower, drive))

    assert get_comments(follower, drive) == []


def test_other_user_cannot_delete_a_comment(owner: Account, follower: Account, drive: Json) -> None:
    comment = add_comment(follower, drive)

    response = create_follower(owner).client.delete(get_comment_url(drive, comment))

    assert read_error(response) == (404, "not_found")


def test_comment_cannot_be_deleted_through_another_drive(
    owner: Account, follower: Account, drive: Json
) -> None:
    comment = add_comment(owner, drive)

    follower.client.delete(get_comment_url(create_drive(follower), comment))

    assert get_comments(owner, drive) == [comment]


def test_deletion_erases_the_text(follower: Account, drive: Json) -> None:
    delete_comment(follower, drive, add_comment(follower, drive))

    assert db.session.scalars(select(Comment.body)).all() == [""]


def test_deleted_comment_cannot_be_recreated(follower: Account, drive: Json) -> None:
    comment = add_comment(follower, drive)
    delete_comment(follower, drive, comment)

    response = follower.client.put(get_comment_url(drive, comment), json={"body": "Again"})

    assert read_error(response) == (410, "gone")


def test_comment_deleted_before_it_arrives_is_not_created(follower: Account, drive: Json) -> None:
    comment = {"id": str(uuid4())}
    delete_comment(follower, drive, comment)

    response = follower.client.put(get_comment_url(drive, comment), json={"body": "Late"})

    assert read_error(response) == (410, "gone")


def test_author_sees_that_a_moderator_hid_their_comment(follower: Account, drive: Json) -> None:
    hide_comment(add_comment(follower, drive))

    assert get_comments(follower, drive)[0]["isHiddenByModerator"] is True


def test_hidden_comment_leaves_the_count_once(follower: Account, drive: Json) -> None:
    comment = add_comment(follower, drive)

    hide_comment(comment)
    hide_comment(comment)
    delete_comment(follower, drive, comment)

    assert get_post(follower, drive)["commentCount"] == 0


def test_restored_comment_is_listed_and_counted(
    owner: Account, follower: Account, drive: Json
) -> None:
    comment = add_comment(follower, drive)
    hide_comment(comment)

    hide_comment(comment, is_hidden=False)

    assert get_ids(get_comments(owner, drive)) == [comment["id"]]
    assert get_post(owner, drive)["commentCount"] == 1


def test_account_deletion_corrects_the_counts(
    owner: Account, follower: Account, drive: Json
) -> None:
    for account in (owner, follower):
        like(account, drive)
        add_comment(account, drive)
    add_comment(follower, drive)
    hide_comment(add_comment(follower, drive))
    delete_comment(follower, drive, add_comment(follower, drive))

    read_json(follower.client.delete("/v1/me"), 204)

    post = get_post(owner, drive)
    assert (post["likeCount"], post["commentCount"]) == (1, 1)
