from datetime import timedelta
from functools import partial

import pytest
from werkzeug.test import TestResponse

from legato.core.clock import get_utc_now
from tests.support.accounts import Account, create_account
from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_car, upload_image
from tests.support.rows import list_media_files


def patch_me(account: Account, **fields: object) -> TestResponse:
    return account.client.patch("/v1/me", json=fields)


def is_nickname_available(account: Account, nickname: str) -> bool:
    response = account.client.get("/v1/nicknames/availability", query_string={"nickname": nickname})
    return bool(read_json(response)["isAvailable"])


def test_update_changes_only_the_sent_fields() -> None:
    account = create_account()
    before = read_json(account.client.get("/v1/me"))

    patch_me(account, defaultAudience="private")

    assert read_json(account.client.get("/v1/me")) == {**before, "defaultAudience": "private"}


def test_update_cannot_grant_pro() -> None:
    response = patch_me(create_account(), tier="pro", proExpiresAt="2100-01-01T00:00:00Z")

    assert read_json(response)["tier"] == "free"


def test_tier_is_free_once_pro_has_expired() -> None:
    account = create_account(pro_expires_at=get_utc_now() - timedelta(seconds=1))

    assert read_json(account.client.get("/v1/me"))["tier"] == "free"


def test_nickname_is_trimmed_and_keeps_its_case() -> None:
    assert read_json(patch_me(create_account(), nickname=" Ada_99 "))["nickname"] == "Ada_99"


@pytest.mark.parametrize("nickname", ["ab", "a" * 21, "a b c", "äda", "ada\0", "a\ud800a", None])
def test_invalid_nickname_is_refused(nickname: str | None) -> None:
    response = patch_me(create_account(), nickname=nickname)

    assert read_json(response, 422)["fields"].keys() == {"nickname"}


def test_nickname_is_unique_regardless_of_case() -> None:
    create_account(nickname="Ada")

    assert read_error(patch_me(create_account(), nickname="aDA")) == (409, "nickname_taken")


def test_only_one_of_concurrent_claims_of_a_nickname_succeeds() -> None:
    accounts = [create_account() for _ in range(4)]

    responses = run_concurrently(*(partial(patch_me, each, nickname="ada") for each in accounts))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.mark.parametrize(
    ("nickname", "expected"), [("GRACE", False), ("ADA", True), ("alan", True)]
)
def test_nickname_is_available_unless_another_user_has_it(nickname: str, expected: bool) -> None:
    create_account(nickname="grace")

    assert is_nickname_available(create_account(nickname="ada"), nickname) is expected


def test_replaced_avatar_is_removed() -> None:
    account = create_account()
    old_url = upload_image(account)
    patch_me(account, avatarUrl=old_url)

    patch_me(account, avatarUrl=None)

    assert account.client.get(old_url).status_code == 404
    assert list_media_files() == []


def test_another_users_image_cannot_be_the_avatar() -> None:
    response = patch_me(create_account(), avatarUrl=upload_image(create_account()))

    assert read_error(response) == (422, "media_missing")


def test_another_users_car_cannot_be_the_active_car() -> None:
    response = patch_me(create_account(), activeCarId=create_car(create_account())["id"])

    assert read_error(response) == (422, "car_missing")
