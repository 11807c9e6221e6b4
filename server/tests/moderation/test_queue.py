import re
from html import unescape
from uuid import uuid4

import pytest

from legato.services.moderation import review
from tests.support.accounts import Account
from tests.support.moderation import AdminClient, create_report
from tests.support.payloads import Json
from tests.support.social import add_comment


def test_markup_in_a_comment_and_a_note_is_shown_as_text(
    admin: AdminClient, author: Account, reporter: Account, drive: Json
) -> None:
    comment = add_comment(author, drive, "<script>comment</script>")
    create_report(reporter, "comment", comment["id"], note="<b>{{ 6 * 7 }}</b>")

    page = admin.get_page()

    assert "&lt;script&gt;comment&lt;/script&gt;" in page
    assert "&lt;b&gt;{{ 6 * 7 }}&lt;/b&gt;" in page


def test_open_report_lists_the_users_earlier_reports(
    admin: AdminClient, author: Account, reporter: Account, drive: Json
) -> None:
    earlier_id = create_report(reporter, "user", author.id, reason="unsafeDriving")
    admin.submit_form(f"/reports/{earlier_id}/dismiss")

    create_report(reporter, "drive", drive["id"], reason="spam")

    assert "Unsafe driving" in admin.get_page()


def test_queue_pages_through_open_reports_oldest_first(
    admin: AdminClient, author: Account, reporter: Account, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(review, "PAGE_SIZE", 2)
    for index in range(3):
        create_report(reporter, "user", author.id, note=f"Note {index}")

    first_page = admin.get_page()
    (next_path,) = re.findall(r'rel="next" href="/admin([^"]+)"', first_page)
    second_page = admin.get_page(unescape(next_path))

    assert re.findall(r"Note \d", first_page) == ["Note 0", "Note 1"]
    assert re.findall(r"Note \d", second_page) == ["Note 2"]


def test_account_is_found_by_nickname_or_address(admin: AdminClient, author: Account) -> None:
    locations = {
        admin.client.get("/admin/accounts", query_string={"query": query}).location
        for query in (author.nickname.upper(), f" {author.email} ")
    }

    assert locations == {f"/admin/accounts/{author.id}"}


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("/?cursor=x", 422),
        ("/?status=x", 200),
        ("/accounts?query=%00", 200),
        (f"/accounts/{uuid4()}", 404),
        (f"/reports/{uuid4()}/image", 404),
    ],
    ids=["cursor", "status", "query", "account", "image"],
)
def test_invalid_address_gets_an_html_page(
    admin: AdminClient, path: str, expected_status: int
) -> None:
    response = admin.client.get(f"/admin{path}")

    assert (response.status_code, response.mimetype) == (expected_status, "text/html")
