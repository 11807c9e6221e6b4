"""One valid call of each operation, and variants of it with one value replaced."""

import json
from collections.abc import Iterator
from copy import deepcopy
from dataclasses import asdict, dataclass, field
from io import BytesIO
from typing import Any
from urllib.parse import quote, urlencode
from uuid import uuid4

from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from tests.support.payloads import (
    Json,
    build_car_body,
    build_drive_body,
    build_image_file,
    build_road_body,
    build_run,
)
from tests.support.populated_account import PopulatedAccount

Location = tuple[str | int, ...]
PAGE = {"cursor": f"1750000000000000_{'0' * 32}", "limit": 20}
TIME = "2025-06-01T09:00:00Z"


@dataclass(frozen=True)
class ApiCall:
    path: Json = field(default_factory=dict)
    query: Json = field(default_factory=dict)
    form: Json | None = None
    body: Any = None

    def list_values(self) -> Iterator[tuple[Location, Any]]:
        for part_name, part in asdict(self).items():
            if part_name == "body" and part is not None:
                yield (part_name,), part
            yield from list_nested_values(part, (part_name,))

    def replace_value(self, location: Location, value: object) -> "ApiCall":
        parts: Any = deepcopy(asdict(self))
        container = parts
        for key in location[:-1]:
            container = container[key]
        container[location[-1]] = value
        return ApiCall(**parts)

    def send(self, client: FlaskClient, method: str, path_template: str) -> TestResponse:
        """Encodes by hand, because the client would reject or repair the invalid values."""
        path = path_template.format_map({k: quote(to_bytes(v)) for k, v in self.path.items()})
        query = urlencode({name: to_bytes(value) for name, value in self.query.items()})
        content: Json = {}
        if self.form is not None:
            fields = {name: to_bytes(v).decode(errors="replace") for name, v in self.form.items()}
            content = {"data": {"file": (BytesIO(build_image_file()), "file"), **fields}}
        elif self.body is not None:
            content = {"data": json.dumps(self.body), "content_type": "application/json"}
        return client.open(path, method=method, query_string=query, **content)


def to_bytes(value: object) -> bytes:
    return str(value).encode(errors="surrogatepass")


def list_nested_values(value: object, location: Location) -> Iterator[tuple[Location, Any]]:
    if isinstance(value, dict | list):
        for key, child in value.items() if isinstance(value, dict) else enumerate(value):
            yield (*location, key), child
            yield from list_nested_values(child, (*location, key))


def build_valid_calls(owner: PopulatedAccount) -> dict[str, ApiCall]:
    """Return the calls by operation id. Each invocation gives new objects new ids."""
    car, drive, road = ({"id": item["id"]} for item in (owner.car, owner.drive, owner.road))
    new, post = {"id": str(uuid4())}, {"driveId": owner.drive["id"]}
    user = {"userId": str(owner.friend.id)}
    photo_url, track_url = owner.car["photoUrl"], owner.drive["trackUrl"]
    image, track = ({"id": url.rpartition("/")[2]} for url in (photo_url, track_url))
    car_body = build_car_body(powerKw=135, drivetrain="rwd", photoUrl=photo_url, archivedAt=TIME)
    drive_edit = {"carId": car["id"], "title": "Title", "audience": "private"}
    profile = {"nickname": "renamed", "isPublic": False, "defaultAudience": "private"}
    report = {"targetType": "user", "targetId": user["userId"], "reason": "spam", "note": "Note"}
    return {
        "requestCode": ApiCall(body={"email": owner.account.email}),
        "signIn": ApiCall(body={"challengeId": new["id"], "code": "123456"}),
        "refreshSession": ApiCall(body={"refreshToken": owner.account.refresh_token}),
        "patchMe": ApiCall(body={**profile, "avatarUrl": photo_url, "activeCarId": car["id"]}),
        "getNicknameAvailability": ApiCall(query={"nickname": "nickname"}),
        "getExport": ApiCall(query={"cursor": PAGE["cursor"]}),
        "getSyncPage": ApiCall(query={"cursor": "0"}),
        "uploadMedia": ApiCall(form={"kind": "image"}),
        "getImage": ApiCall(image),
        "getThumbnail": ApiCall(image),
        "getTrack": ApiCall(track),
        "putCar": ApiCall(new, body={**car_body, "createdAt": TIME}),
        "patchCar": ApiCall(car, body=car_body),
        "deleteCar": ApiCall(car),
        "putDrive": ApiCall(new, body=build_drive_body(**drive_edit, trackUrl=track_url)),
        "patchDrive": ApiCall(drive, body={**drive_edit, "baseRevision": 1, "showRouteEnds": True}),
        "deleteDrive": ApiCall(drive),
        "getDriveTrack": ApiCall(drive),
        "putRoad": ApiCall(new, body=build_road_body(sourceDriveId=drive["id"], createdAt=TIME)),
        "patchRoad": ApiCall(road, body={"name": "Name"}),
        "deleteRoad": ApiCall(road),
        "putRoadRuns": ApiCall(road, body={"runs": [build_run(drive["id"], lapIndex=1)]}),
        "searchUsers": ApiCall(query={"query": "dri", "cursor": "driver", "limit": 20}),
        "getProfile": ApiCall(user),
        "getUserPosts": ApiCall(user, PAGE),
        "getFollowers": ApiCall(user, PAGE),
        "getFollowing": ApiCall(user, PAGE),
        "followUser": ApiCall(user),
        "unfollowUser": ApiCall(user),
        "acceptFollower": ApiCall(user),
        "removeFollower": ApiCall(user),
        "getFollowRequests": ApiCall(query=PAGE),
        "blockUser": ApiCall(user),
        "unblockUser": ApiCall(user),
        "getBlockedUsers": ApiCall(query=PAGE),
        "getActivity": ApiCall(query=PAGE),
        "markActivityRead": ApiCall(body={"readUntil": TIME}),
        "getFeed": ApiCall(query=PAGE),
        "getPost": ApiCall(post),
        "likePost": ApiCall(post),
        "unlikePost": ApiCall(post),
        "getComments": ApiCall(post, PAGE),
        "putComment": ApiCall({**post, "commentId": new["id"]}, body={"body": "Comment"}),
        "deleteComment": ApiCall({**post, "commentId": owner.comment["id"]}),
        "getWeeklyLeaderboard": ApiCall(query={"timeZone": "Europe/Berlin"}),
        "createReport": ApiCall(body=report),
        "submitReceipt": ApiCall(body={"store": "apple", "receipt": "receipt"}),
        "getReceipt": ApiCall({"id": owner.receipt["id"]}),
    }
