from uuid import uuid4

import pytest

from legato.core.settings import Settings
from tests.support.accounts import Account
from tests.support.client import read_error, read_json
from tests.support.factories import create_drive, update_drive, upload_image
from tests.support.moderation import AdminClient, create_report, post_report
from tests.support.payloads import Json
from tests.support.social import add_comment, block, follow


def test_reported_drive_is_hidden_from_the_reporter(reporter: Account, drive: Json) -> None:
    create_report(reporter, "drive", drive["id"])

    assert reporter.client.get(f"/v1/posts/{drive['id']}").status_code == 404


def test_reported_comment_is_hidden_from_the_reporter(
    author: Account, reporter: Account, drive: Json
) -> None:
    create_report(reporter, "comment", add_comment(author, drive)["id"])

    assert read_json(reporter.client.get(f"/v1/posts/{drive['id']}/comments"))["items"] == []


def test_retried_report_is_stored_once(reporter: Account, drive: Json) -> None:
    first_id = create_report(reporter, "drive", drive["id"], note="Note")

    assert create_report(reporter, "drive", drive["id"], note="Note") == first_id


def test_second_report_with_another_note_is_kept(reporter: Account, drive: Json) -> None:
    first_id = create_report(reporter, "drive", drive["id"])

    assert create_report(reporter, "drive", drive["id"], note="More detail") != first_id


@pytest.mark.parametrize("is_reporter_blocked", [False, True])
def test_reporting_works_after_a_block(
    author: Account, reporter: Account, is_reporter_blocked: bool
) -> None:
    follow(reporter, author)
    drive = create_drive(author, audience="followers")
    comment = add_comment(author, drive)
    block(*((author, reporter) if is_reporter_blocked else (reporter, author)))
    targets = {"user": author.id, "comment": comment["id"], "drive": drive["id"]}

    statuses = [post_report(reporter, *target).status_code for target in targets.items()]

    assert statuses == [204, 204, 204]


@pytest.mark.parametrize("audience", ["private", "followers"])
def test_content_outside_the_reporters_audience_is_not_found(
    author: Account, reporter: Account, audience: str
) -> None:
    drive = create_drive(author, audience=audience)
    comment = add_comment(author, drive)

    assert post_report(reporter, "drive", drive["id"]).status_code == 404
    assert post_report(reporter, "comment", comment["id"]).status_code == 404


def test_block_does_not_make_a_private_drive_reportable(author: Account, reporter: Account) -> None:
    drive = create_drive(author, audience="private")
    block(reporter, author)

    assert post_report(reporter, "drive", drive["id"]).status_code == 404


@pytest.mark.parametrize("target_type", ["user", "drive", "comment"])
def test_unknown_target_is_not_found(reporter: Account, target_type: str) -> None:
    assert read_error(post_report(reporter, target_type, uuid4())) == (404, "not_found")


def test_own_content_cannot_be_reported(author: Account, drive: Json) -> None:
    assert read_error(post_report(author, "drive", drive["id"])) == (422, "validation_failed")


def test_reports_are_rate_limited(settings: Settings, author: Account, reporter: Account) -> None:
    settings.rate_limit_report = "1 per hour"
    create_report(reporter, "user", author.id)

    assert read_error(post_report(reporter, "user", author.id)) == (429, "rate_limited")


def test_queue_shows_the_title_as_it_was_reported(
    admin: AdminClient, author: Account, reporter: Account, drive: Json
) -> None:
    create_report(reporter, "drive", drive["id"])

    update_drive(author, drive, title="Edited title")

    assert "Original title" in admin.get_page()


def test_queue_shows_a_comment_that_its_author_has_deleted(
    admin: AdminClient, author: Account, reporter: Account, drive: Json
) -> None:
    comment = add_comment(author, drive, "Rude words")
    create_report(reporter, "comment", comment["id"])

    author.client.delete(f"/v1/posts/{drive['id']}/comments/{comment['id']}")

    assert "Rude words" in admin.get_page()
    assert "Deleted by user" in admin.get_page()


def test_reported_avatar_outlives_its_replacement(
    admin: AdminClient, author: Account, reporter: Account
) -> None:
    avatar_url = upload_image(author)
    author.client.patch("/v1/me", json={"avatarUrl": avatar_url})
    expected_image = author.client.get(f"{avatar_url}/thumbnail").data
    report_id = create_report(reporter, "user", author.id)

    author.client.patch("/v1/me", json={"avatarUrl": None})

    assert admin.client.get(f"/admin/reports/{report_id}/image").data == expected_image
