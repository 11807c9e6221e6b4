import re

import pytest
from flask.testing import FlaskClient

from legato.core.settings import Settings


@pytest.mark.parametrize("path", ["/terms", "/privacy", "/support"])
def test_page_names_the_operator_from_the_settings(
    client: FlaskClient, settings: Settings, path: str
) -> None:
    settings.operator_name = "Bends & Co"
    settings.operator_email = "help@example.com"

    page = client.get(path).text

    assert "Bends &amp; Co" in page
    assert "mailto:help@example.com" in page


@pytest.mark.parametrize("path", ["/terms", "/privacy", "/support", "/admin/sign-in"])
def test_page_loads_only_files_that_this_server_has(client: FlaskClient, path: str) -> None:
    urls = re.findall(r'(?:href|src)="(?!mailto:)([^"]+)"', client.get(path).text)

    assert all(url.startswith("/") and not url.startswith("//") for url in urls)
    assert {client.get(url).status_code for url in urls} == {200}


def test_public_page_sets_no_cookie(client: FlaskClient) -> None:
    assert "Set-Cookie" not in client.get("/privacy").headers
