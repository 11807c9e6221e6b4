from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from werkzeug.test import TestResponse

from legato.core.clock import get_utc_now
from tests.support.accounts import Account, create_account
from tests.support.client import read_error, read_json
from tests.support.factories import (
    create_car,
    create_drive,
    get_sync_page,
    update_drive,
    upload_image,
    upload_track,
)
from tests.support.payloads import build_drive_body, build_moment
from tests.support.rows import list_media_files


def put_new_drive(account: Account, **fields: object) -> TestResponse:
    return account.client.put(f"/v1/drives/{uuid4()}", json=build_drive_body() | fields)


def test_drive_is_stored_as_sent() -> None:
    account = create_account()
    body = build_drive_body(
        carId=create_car(account)["id"],
        title="Süd 🏔 <b>",
        trackUrl=upload_track(account),
        startedAt="2025-06-01T09:00:00.123000Z",
        endedAt="2025-06-01T09:15:00Z",
        polyline=["_p~iF\\{}", ""],
    )

    put_new_drive(account, **body)

    stored_drive = get_sync_page(account)["drives"][0]
    assert {name: stored_drive[name] for name in body} == body


def test_unscored_drive_without_a_route_is_accepted() -> None:
    response = put_new_drive(
        create_account(), flowScore=None, unscoredReason="tooShort", polyline=[], moments=[]
    )

    assert read_json(response)["unscoredReason"] == "tooShort"


def test_blank_title_is_stored_as_no_title() -> None:
    assert create_drive(create_account(), title="  ")["title"] is None


@pytest.mark.parametrize(
    ("field", "value", "expected_path"),
    [
        ("title", "x" * 81, "title"),
        ("title", "a\0", "title"),
        ("title", "a\ud83d", "title"),
        ("distanceM", float("nan"), "distanceM"),
        ("distanceM", -1, "distanceM"),
        ("cornerCount", 2**31, "cornerCount"),
        ("flowScore", 101, "flowScore"),
        ("timeZone", "../etc/passwd", "timeZone"),
        ("startedAt", "2025-06-01T09:00:00", "startedAt"),
        ("startedAt", "0001-01-01T00:00:00+10:00", "startedAt"),
        ("endedAt", "2025-05-01T00:00:00Z", "endedAt"),
        ("polyline", ["not a polyline"], "polyline.0"),
        ("thumbnailPolyline", ["?" * 5000], "thumbnailPolyline"),
        ("moments", [build_moment(id=str(UUID(int=1)), lat=91)], "moments.0.lat"),
    ],
    ids=lambda value: ascii(value)[:24],
)
def test_invalid_field_is_named(field: str, value: object, expected_path: str) -> None:
    response = put_new_drive(create_account(), **{field: value})

    assert read_json(response, 422)["fields"].keys() == {expected_path}


def test_drive_dated_in_the_future_is_refused() -> None:
    body = build_drive_body(get_utc_now() + timedelta(days=2))

    assert read_json(put_new_drive(create_account(), **body), 422)["fields"].keys() == {"startedAt"}


def test_another_users_car_is_reported_as_missing() -> None:
    response = put_new_drive(create_account(), carId=create_car(create_account())["id"])

    error = read_json(response, 422)
    assert (error["code"], error["fields"].keys()) == ("car_missing", {"carId"})


def test_another_users_track_is_reported_as_missing() -> None:
    response = put_new_drive(create_account(), trackUrl=upload_track(create_account()))

    assert read_error(response) == (422, "media_missing")


def test_image_is_not_accepted_as_a_track() -> None:
    account = create_account()
    url = upload_image(account).replace("images", "tracks")

    assert read_error(put_new_drive(account, trackUrl=url)) == (422, "media_missing")


def test_update_changes_only_the_sent_fields() -> None:
    account = create_account()
    drive = create_drive(account, title="Alps", carId=create_car(account)["id"])

    updated = update_drive(account, drive, title=None)

    assert updated == {**drive, "title": None, "revision": drive["revision"] + 1}


def test_current_edit_can_expose_more() -> None:
    account = create_account()
    drive = create_drive(account, audience="private")

    updated = update_drive(account, drive, audience="everyone", showRouteEnds=True)

    assert (updated["audience"], updated["showRouteEnds"]) == ("everyone", True)


@pytest.mark.parametrize(
    ("first_audience", "stale_audience", "expected"),
    [
        ("private", "everyone", "private"),
        ("followers", "everyone", "followers"),
        ("everyone", "private", "private"),
    ],
)
def test_narrower_audience_wins_a_conflict(
    first_audience: str, stale_audience: str, expected: str
) -> None:
    account = create_account()
    drive = create_drive(account)
    update_drive(account, drive, audience=first_audience)

    assert update_drive(account, drive, audience=stale_audience)["audience"] == expected


@pytest.mark.parametrize("is_shown_first", [False, True])
def test_hidden_ends_win_a_conflict(is_shown_first: bool) -> None:
    account = create_account()
    drive = create_drive(account)
    update_drive(account, drive, showRouteEnds=is_shown_first)

    assert update_drive(account, drive, showRouteEnds=not is_shown_first)["showRouteEnds"] is False


def test_last_title_wins_a_conflict() -> None:
    account = create_account()
    drive = create_drive(account)
    update_drive(account, drive, title="First")

    assert update_drive(account, drive, title="Second")["title"] == "Second"


def test_deleted_drive_leaves_no_track_file() -> None:
    account = create_account()
    drive = create_drive(account)

    account.client.delete(f"/v1/drives/{drive['id']}")

    assert list_media_files() == []
