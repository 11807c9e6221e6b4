from uuid import uuid4

import pytest
from sqlalchemy import select

from legato.core.extensions import db
from legato.models.moderation import BlockedTerm
from legato.services.moderation.blocked_terms import contains_blocked_term
from tests.support.accounts import Account
from tests.support.client import read_error
from tests.support.moderation import AdminClient
from tests.support.payloads import Json, build_drive_body


@pytest.mark.parametrize(
    ("term", "text"),
    [
        ("ram", "Just RAM him!"),
        ("ram", "ram_driver"),
        ("ram", "ram99"),
        ("ram", "TheRamKing"),
        ("ram", "rAm"),
        ("ram", "r\N{LATIN SMALL LETTER A WITH ACUTE}m"),
        ("ram", "r\N{ZERO WIDTH SPACE}am"),
        ("ram", "\N{FULLWIDTH LATIN CAPITAL LETTER R}am"),
        ("street race", "street-\nrace"),
        ("ram*", "ramming"),
        ("*ram*", "panorama"),
        ("*飙车*", "今晚去飙车吧"),
    ],
)
def test_term_matches(admin: AdminClient, term: str, text: str) -> None:
    admin.submit_form("/terms", terms=term)

    assert contains_blocked_term(text)


@pytest.mark.parametrize(
    ("term", "text"),
    [("ram", "panorama"), ("ram", "on the ramp"), ("ram*", "tram"), ("r.m", "ram"), ("ram", "🚗")],
)
def test_term_does_not_match(admin: AdminClient, term: str, text: str) -> None:
    admin.submit_form("/terms", terms=term)

    assert not contains_blocked_term(text)


def test_nicknames_titles_and_comments_are_checked(
    admin: AdminClient, author: Account, drive: Json
) -> None:
    admin.submit_form("/terms", terms="ram")
    client, title_edit = author.client, {"baseRevision": drive["revision"], "title": "ram"}

    responses = [
        client.patch("/v1/me", json={"nickname": "ram"}),
        client.put(f"/v1/drives/{uuid4()}", json=build_drive_body(title="ram")),
        client.patch(f"/v1/drives/{drive['id']}", json=title_edit),
        client.put(f"/v1/posts/{drive['id']}/comments/{uuid4()}", json={"body": "ram"}),
    ]

    assert [read_error(response) for response in responses] == [(422, "blocked_term")] * 4


def test_pasted_list_is_added_without_duplicates(admin: AdminClient) -> None:
    admin.submit_form("/terms", terms="ram\r\n\r\n RAM \r\nrace")

    assert "2 new terms blocked." in admin.get_page("/terms")


@pytest.mark.parametrize("invalid_term", ["**", "a" * 61, "a\x00"])
def test_invalid_term_adds_nothing_and_keeps_the_typed_list(
    admin: AdminClient, invalid_term: str
) -> None:
    response = admin.submit_form("/terms", terms=f"tailgate\n{invalid_term}")

    assert 'role="alert"' in response.text
    assert "tailgate" in response.text
    assert not contains_blocked_term("tailgate")


def test_removed_term_is_allowed_again(admin: AdminClient) -> None:
    admin.submit_form("/terms", terms="ram")

    admin.submit_form(f"/terms/{db.session.scalar(select(BlockedTerm.id))}/remove")

    assert not contains_blocked_term("ram")
