from functools import partial
from uuid import UUID, uuid4

import pytest
from werkzeug.test import TestResponse

from legato.models.car import Car
from tests.support.accounts import Account, create_account, update_user
from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_car, create_drive, get_sync_page, upload_image
from tests.support.payloads import Json, build_car_body
from tests.support.rows import count_rows, list_media_files

ARCHIVED_AT = "2025-06-01T00:00:00Z"


def put_new_car(account: Account, **fields: object) -> TestResponse:
    return account.client.put(f"/v1/cars/{uuid4()}", json=build_car_body(**fields))


def patch_car(account: Account, car: Json, **fields: object) -> TestResponse:
    return account.client.patch(f"/v1/cars/{car['id']}", json=fields)


def test_car_is_stored_with_trimmed_text() -> None:
    car = create_car(create_account(), make=" R&D <GT> ", powerKw=135, drivetrain="rwd")

    assert (car["make"], car["powerKw"], car["drivetrain"]) == ("R&D <GT>", 135, "rwd")


@pytest.mark.parametrize(
    ("field", "value"),
    [("make", " "), ("model", "x" * 41), ("year", 1800), ("powerKw", 0), ("drivetrain", "6x6")],
)
def test_invalid_field_is_named(field: str, value: object) -> None:
    response = put_new_car(create_account(), **{field: value})

    assert read_json(response, 422)["fields"].keys() == {field}


def test_update_changes_only_the_sent_fields() -> None:
    account = create_account()
    car = create_car(account, powerKw=135, drivetrain="rwd")

    updated = read_json(patch_car(account, car, year=2020, powerKw=None))

    assert updated == {**car, "year": 2020, "powerKw": None, "revision": car["revision"] + 1}


def test_free_account_cannot_add_a_second_car() -> None:
    account = create_account()
    create_car(account)

    assert read_error(put_new_car(account)) == (403, "car_limit_reached")
    assert count_rows(Car) == 1


def test_car_limit_holds_under_concurrent_requests() -> None:
    responses = run_concurrently(*[partial(put_new_car, create_account())] * 6)

    assert sorted(response.status_code for response in responses) == [200] + [403] * 5


def test_downgrade_keeps_every_car_editable() -> None:
    account = create_account(is_pro=True)
    cars = [create_car(account) for _ in range(3)]
    update_user(account, pro_expires_at=None)

    assert [patch_car(account, car, year=2020).status_code for car in cars] == [200] * 3


def test_archived_car_does_not_count_towards_the_limit() -> None:
    account = create_account()
    create_car(account, archivedAt=ARCHIVED_AT)

    assert put_new_car(account).status_code == 200


def test_restoring_a_car_is_subject_to_the_limit() -> None:
    account = create_account()
    create_car(account)
    archived_car = create_car(account, archivedAt=ARCHIVED_AT)

    response = patch_car(account, archived_car, archivedAt=None)

    assert read_error(response) == (403, "car_limit_reached")


def test_deleting_a_car_with_drives_archives_it() -> None:
    account = create_account()
    car = create_car(account)
    drive = create_drive(account, carId=car["id"])

    account.client.delete(f"/v1/cars/{car['id']}")

    changes = get_sync_page(account, cursor=drive["revision"])
    assert changes["cars"][0]["archivedAt"] is not None
    assert get_sync_page(account)["drives"][0]["carId"] == car["id"]


def test_archived_car_stops_being_the_active_car() -> None:
    account = create_account()
    car = create_car(account)
    account.client.patch("/v1/me", json={"activeCarId": car["id"]})

    patch_car(account, car, archivedAt=ARCHIVED_AT)

    assert read_json(account.client.get("/v1/me"))["activeCarId"] is None


def test_photo_comes_with_a_thumbnail() -> None:
    account = create_account()

    car = create_car(account, photoUrl=upload_image(account))

    assert account.client.get(car["photoThumbnailUrl"]).mimetype == "image/jpeg"


def test_replaced_photo_is_removed() -> None:
    account = create_account()
    car = create_car(account, photoUrl=upload_image(account))

    updated = read_json(patch_car(account, car, photoUrl=upload_image(account)))

    assert account.client.get(car["photoUrl"]).status_code == 404
    assert account.client.get(updated["photoUrl"]).status_code == 200


def test_deleted_car_leaves_no_files() -> None:
    account = create_account()
    car = create_car(account, photoUrl=upload_image(account))

    account.client.delete(f"/v1/cars/{car['id']}")

    assert list_media_files() == []


def test_photo_shared_by_two_cars_survives_the_deletion_of_one() -> None:
    account = create_account(is_pro=True)
    photo_url = upload_image(account)
    cars = [create_car(account, photoUrl=photo_url) for _ in range(2)]

    account.client.delete(f"/v1/cars/{cars[0]['id']}")

    assert account.client.get(photo_url).status_code == 200


@pytest.mark.parametrize("url", [f"/v1/media/images/{UUID(int=1)}", "https://example.com/car.jpg"])
def test_unknown_photo_url_is_reported_as_missing(url: str) -> None:
    error = read_json(put_new_car(create_account(), photoUrl=url), 422)

    assert (error["code"], error["fields"].keys()) == ("media_missing", {"photoUrl"})
