from datetime import timedelta

import pytest
from flask.testing import FlaskClient

from tests.support.accounts import Account, create_account, update_user
from tests.support.client import read_error
from tests.support.factories import create_drive, update_drive, upload_track
from tests.support.payloads import DEFAULT_STARTED_AT, Json, build_track_file

URL_TEMPLATES = ["/v1/drives/{id}/track", "{trackUrl}"]


def create_oldest_drive(account: Account, newer_drive_count: int) -> Json:
    for _ in range(newer_drive_count):
        create_drive(account, trackUrl=None)
    return create_drive(account, started_at=DEFAULT_STARTED_AT - timedelta(days=1))


@pytest.mark.parametrize("url_template", URL_TEMPLATES)
def test_owner_downloads_the_uploaded_bytes(url_template: str) -> None:
    account, track_file = create_account(), build_track_file()
    drive = create_drive(account, trackUrl=upload_track(account, track_file))

    assert account.client.get(url_template.format(**drive)).data == track_file


@pytest.mark.parametrize("url_template", URL_TEMPLATES)
def test_track_of_a_public_drive_is_the_owners_alone(
    url_template: str, client: FlaskClient
) -> None:
    url = url_template.format(**create_drive(create_account(is_public=True), audience="everyone"))

    assert read_error(create_account(is_pro=True).client.get(url)) == (404, "not_found")
    assert read_error(client.get(url)) == (401, "unauthorized")


def test_track_is_not_served_as_an_image(client: FlaskClient) -> None:
    drive = create_drive(create_account())

    assert client.get(drive["trackUrl"].replace("tracks", "images")).status_code == 404


def test_fifteenth_newest_drive_is_unlocked() -> None:
    account = create_account()
    drive = create_oldest_drive(account, newer_drive_count=14)

    assert account.client.get(drive["trackUrl"]).status_code == 200


@pytest.mark.parametrize("url_template", URL_TEMPLATES)
def test_sixteenth_newest_drive_needs_pro(url_template: str) -> None:
    account = create_account()
    drive = create_oldest_drive(account, newer_drive_count=15)

    assert read_error(account.client.get(url_template.format(**drive))) == (403, "pro_required")


@pytest.mark.parametrize("url_template", URL_TEMPLATES)
def test_locked_track_stays_locked_when_a_newer_drive_refers_to_it(url_template: str) -> None:
    account = create_account()
    track_url = create_oldest_drive(account, newer_drive_count=15)["trackUrl"]
    started_at = DEFAULT_STARTED_AT + timedelta(days=1)

    drive = create_drive(account, started_at=started_at, trackUrl=track_url)

    assert read_error(account.client.get(url_template.format(**drive))) == (403, "pro_required")


def test_upgrade_unlocks_older_drives_at_once() -> None:
    account = create_account()
    drive = create_oldest_drive(account, newer_drive_count=15)

    update_user(account, pro_expires_at=DEFAULT_STARTED_AT.replace(year=2100))

    assert account.client.get(drive["trackUrl"]).status_code == 200


def test_locked_drive_can_be_made_private() -> None:
    account = create_account()
    drive = create_oldest_drive(account, newer_drive_count=15)

    assert update_drive(account, drive, audience="private")["audience"] == "private"


def test_drive_without_a_track_has_nothing_to_download() -> None:
    account = create_account()
    drive = create_drive(account, trackUrl=None)

    assert read_error(account.client.get(f"/v1/drives/{drive['id']}/track")) == (404, "not_found")
