import re
from uuid import uuid4

import pytest
from flask import Flask
from sqlalchemy import select

from legato.core.extensions import db
from legato.core.settings import Settings
from legato.models.moderation import Moderator
from tests.support.accounts import Account
from tests.support.moderation import PASSWORD, USERNAME, AdminClient, create_moderator


def run_command(app: Flask, *arguments: str, password: str = PASSWORD) -> tuple[int, str]:
    result = app.test_cli_runner().invoke(
        args=["moderators", *arguments], input=f"{password}\n{password}\n"
    )
    return result.exit_code, result.output


def list_protected_routes(app: Flask) -> list[tuple[str, str]]:
    return [
        (method, re.sub(r"<uuid:\w+>", str(uuid4()), re.sub(r"<any.*?>", "drive", rule.rule)))
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith("/admin") and rule.rule != "/admin/sign-in"
        for method in (rule.methods or set()) & {"GET", "POST"}
    ]


def test_moderator_created_by_the_command_can_sign_in(app: Flask) -> None:
    run_command(app, "create", "Robin")
    admin = AdminClient()

    admin.sign_in("robin")

    assert admin.is_signed_in()
    assert db.session.scalars(select(Moderator.password_hash)).one().startswith("scrypt:")


@pytest.mark.parametrize(
    ("arguments", "password", "expected_message"),
    [
        (["create", "robin"], "short", "at least 12 characters"),
        (["create", "a b"], PASSWORD, "USERNAME must be"),
        (["create", USERNAME.upper()], PASSWORD, "already exists"),
        (["delete", "nobody"], PASSWORD, "no moderator is named"),
    ],
)
def test_command_names_the_problem_with_its_input(
    app: Flask, arguments: list[str], password: str, expected_message: str
) -> None:
    create_moderator()

    exit_code, output = run_command(app, *arguments, password=password)

    assert exit_code == 1
    assert expected_message in output


@pytest.mark.parametrize("command", ["set-password", "delete"])
def test_command_ends_the_moderators_sessions(app: Flask, admin: AdminClient, command: str) -> None:
    run_command(app, command, USERNAME)

    assert not admin.is_signed_in()


@pytest.mark.parametrize(("username", "password"), [(USERNAME, "wrong"), ("nobody", PASSWORD)])
def test_wrong_username_and_wrong_password_get_the_same_message(
    username: str, password: str
) -> None:
    create_moderator()
    admin = AdminClient()

    response = admin.sign_in(username, password)

    assert "The username or password is incorrect." in response.text
    assert not admin.is_signed_in()


def test_sign_in_is_rate_limited_per_username_across_addresses(settings: Settings) -> None:
    settings.rate_limit_admin_sign_in = "2 per hour"
    create_moderator()
    admin = AdminClient()
    for index in range(2):
        admin.client.environ_base["REMOTE_ADDR"] = f"127.0.1.{index}"
        admin.sign_in(password="wrong")

    assert admin.sign_in().status_code == 429


def test_sign_in_is_rate_limited_per_address_across_usernames(settings: Settings) -> None:
    settings.rate_limit_admin_sign_in = "1 per hour"
    admin = AdminClient()
    admin.sign_in("first")

    response = admin.sign_in("second")

    assert (response.status_code, response.mimetype) == (429, "text/html")


def test_session_cookie_is_restricted_to_the_admin_pages(admin: AdminClient) -> None:
    cookie = admin.client.get_cookie("legato_admin", path="/admin")

    assert cookie
    assert (cookie.http_only, cookie.same_site) == (True, "Strict")


def test_session_cookie_requires_tls_by_default() -> None:
    assert Settings.model_fields["admin_cookie_secure"].default is True


def test_cookie_copied_before_sign_out_no_longer_works(admin: AdminClient) -> None:
    cookie = admin.client.get_cookie("legato_admin", path="/admin")
    assert cookie
    copy = AdminClient()
    copy.client.set_cookie(cookie.key, cookie.value, path="/admin")

    admin.submit_form("/sign-out")

    assert not copy.is_signed_in()


def test_every_route_redirects_an_app_user_to_sign_in(app: Flask, author: Account) -> None:
    locations = {
        author.client.open(path, method=method).location
        for method, path in list_protected_routes(app)
    }

    assert locations == {"/admin/sign-in"}


def test_every_post_without_a_csrf_token_is_refused(app: Flask, admin: AdminClient) -> None:
    paths = [path for method, path in list_protected_routes(app) if method == "POST"]

    statuses = {admin.client.post(path).status_code for path in [*paths, "/admin/sign-in"]}

    assert statuses == {400}


def test_return_path_outside_the_admin_pages_is_ignored(admin: AdminClient) -> None:
    response = admin.submit_form(f"/terms/{uuid4()}/remove", return_path="//example.com/admin/")

    assert response.location == "/admin/"
