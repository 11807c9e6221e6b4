"""Create an account's data through the API. Each returns the response body."""

from io import BytesIO
from typing import Any
from uuid import uuid4

from werkzeug.test import TestResponse

from tests.support.accounts import Account
from tests.support.client import read_json
from tests.support.payloads import (
    DEFAULT_DISTANCE_M,
    Json,
    build_car_body,
    build_drive_body,
    build_image_file,
    build_road_body,
    build_run,
    build_track_file,
)


def post_media(account: Account, kind: str, content: bytes) -> TestResponse:
    return account.client.post("/v1/media", data={"kind": kind, "file": (BytesIO(content), "file")})


def upload_image(account: Account) -> str:
    return str(read_json(post_media(account, "image", build_image_file()), 201)["url"])


def upload_track(account: Account, content: bytes | None = None) -> str:
    return str(read_json(post_media(account, "track", content or build_track_file()), 201)["url"])


def create_car(account: Account, **fields: Any) -> Json:
    response = account.client.put(f"/v1/cars/{uuid4()}", json=build_car_body(**fields))
    return dict(read_json(response))


def create_drive(account: Account, **fields: Any) -> Json:
    """Takes the arguments of `build_drive_body`, and uploads a track of the drive's distance."""
    if "trackUrl" not in fields:
        track_file = build_track_file(fields.get("distanceM", DEFAULT_DISTANCE_M))
        fields["trackUrl"] = upload_track(account, track_file)
    response = account.client.put(f"/v1/drives/{uuid4()}", json=build_drive_body(**fields))
    return dict(read_json(response))


def update_drive(account: Account, drive: Json, **fields: Any) -> Json:
    """Edit the drive as a device that last saw `drive` would."""
    body = {"baseRevision": drive["revision"], **fields}
    return dict(read_json(account.client.patch(f"/v1/drives/{drive['id']}", json=body)))


def create_road(account: Account, **fields: Any) -> Json:
    response = account.client.put(f"/v1/roads/{uuid4()}", json=build_road_body(**fields))
    return dict(read_json(response))


def create_run(account: Account, road: Json, drive: Json, **fields: Any) -> Json:
    body = {"runs": [build_run(drive["id"], **fields)]}
    response = account.client.put(f"/v1/roads/{road['id']}/runs", json=body)
    return dict(read_json(response)["runs"][0])


def get_sync_page(account: Account, cursor: int | str = 0) -> Json:
    return dict(read_json(account.client.get("/v1/sync", query_string={"cursor": cursor})))
