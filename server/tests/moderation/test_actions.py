import pytest
from sqlalchemy import select

from legato.core.extensions import db
from legato.models.moderation import ModerationAction, Report
from tests.support.accounts import Account, create_account
from tests.support.client import read_error, read_json
from tests.support.moderation import USERNAME, AdminClient, create_report
from tests.support.payloads import Json
from tests.support.social import add_comment


def get_report_statuses() -> list[str]:
    return list(db.session.scalars(select(Report.status).order_by(Report.created_at)))


def get_logged_kinds() -> list[str]:
    statement = select(ModerationAction.kind).filter_by(moderator_name=USERNAME)
    return list(db.session.scalars(statement.order_by(ModerationAction.created_at)))


def test_hidden_drive_is_visible_only_to_its_owner_who_is_told(
    admin: AdminClient, author: Account, reporter: Account, drive: Json
) -> None:
    admin.submit_form(f"/content/drive/{drive['id']}/hide")

    assert reporter.client.get(f"/v1/posts/{drive['id']}").status_code == 404
    assert read_json(author.client.get("/v1/sync"))["drives"][0]["isHiddenByModerator"] is True


def test_restored_drive_is_visible_again(
    admin: AdminClient, reporter: Account, drive: Json
) -> None:
    admin.submit_form(f"/content/drive/{drive['id']}/hide")

    admin.submit_form(f"/content/drive/{drive['id']}/restore")

    assert reporter.client.get(f"/v1/posts/{drive['id']}").status_code == 200


def test_hiding_a_comment_twice_lowers_the_count_and_logs_once(
    admin: AdminClient, author: Account, reporter: Account, drive: Json
) -> None:
    comment = add_comment(author, drive)

    admin.submit_form(f"/content/comment/{comment['id']}/hide")
    admin.submit_form(f"/content/comment/{comment['id']}/hide")

    assert read_json(reporter.client.get(f"/v1/posts/{drive['id']}"))["commentCount"] == 0
    assert get_logged_kinds() == ["hide"]


def test_hiding_closes_only_the_reports_about_that_content(
    admin: AdminClient, author: Account, reporter: Account, drive: Json
) -> None:
    create_report(reporter, "drive", drive["id"])
    create_report(create_account(), "drive", drive["id"])
    create_report(reporter, "user", author.id)

    admin.submit_form(f"/content/drive/{drive['id']}/hide")

    assert get_report_statuses() == ["actioned", "actioned", "open"]


def test_hidden_content_stays_restorable_after_its_reporter_leaves(
    admin: AdminClient, author: Account, reporter: Account, drive: Json
) -> None:
    create_report(reporter, "drive", drive["id"])
    admin.submit_form(f"/content/drive/{drive['id']}/hide")

    reporter.client.delete("/v1/me")

    assert f"/content/drive/{drive['id']}/restore" in admin.get_page(f"/accounts/{author.id}")


def test_dismissal_leaves_the_content_visible(
    admin: AdminClient, reporter: Account, drive: Json
) -> None:
    admin.submit_form(f"/reports/{create_report(reporter, 'drive', drive['id'])}/dismiss")

    assert get_report_statuses() == ["dismissed"]
    assert create_account().client.get(f"/v1/posts/{drive['id']}").status_code == 200


def test_suspension_applies_to_the_next_request(admin: AdminClient, author: Account) -> None:
    admin.submit_form(f"/accounts/{author.id}", reason="Repeated abuse")

    assert read_error(author.client.get("/v1/feed")) == (403, "account_suspended")
    assert read_json(author.client.get("/v1/me"))["suspensionReason"] == "Repeated abuse"


@pytest.mark.parametrize("reason", [" ", "a" * 301, "\x00"], ids=["blank", "long", "NUL"])
def test_invalid_reason_suspends_nobody(admin: AdminClient, author: Account, reason: str) -> None:
    response = admin.submit_form(f"/accounts/{author.id}", reason=reason)

    assert 'role="alert"' in response.text
    assert author.client.get("/v1/feed").status_code == 200


def test_reinstated_user_keeps_the_session(admin: AdminClient, author: Account) -> None:
    admin.submit_form(f"/accounts/{author.id}", reason="Mistake")

    admin.submit_form(f"/accounts/{author.id}/reinstate")

    assert author.client.get("/v1/feed").status_code == 200


def test_each_action_is_logged(
    admin: AdminClient, author: Account, reporter: Account, drive: Json
) -> None:
    admin.submit_form(f"/reports/{create_report(reporter, 'user', author.id)}/dismiss")
    admin.submit_form(f"/content/drive/{drive['id']}/hide")
    admin.submit_form(f"/content/drive/{drive['id']}/restore")
    admin.submit_form(f"/accounts/{author.id}", reason="Spam")
    admin.submit_form(f"/accounts/{author.id}/reinstate")
    admin.submit_form("/terms", terms="ram")

    assert get_logged_kinds() == ["dismiss", "hide", "restore", "suspend", "reinstate", "addTerm"]
    assert "restored a drive by" in admin.get_page("/log")
