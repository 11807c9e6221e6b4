"""Replaces each value of a valid request, in turn, with values that break parsers and databases."""

import re
from collections.abc import Iterator, Sequence

import pytest
from werkzeug.test import TestResponse

from tests.robustness.api_calls import ApiCall, Location, build_valid_calls
from tests.robustness.operations import OPERATION_IDS_WITH_INPUT, OPERATIONS, is_documented_response
from tests.support.client import read_json
from tests.support.populated_account import PopulatedAccount

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
INVALID_TEXTS = [
    "a\x00b",
    "a\ud800b",
    "a" * 10_000,
    "%_\\",
    "\N{SUPERSCRIPT TWO}",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
]
INVALID_NUMBERS = [float("nan"), float("inf"), -1, 2**31, 2**63, 10**400, 1e308, 5e-324]
INVALID_CURSORS = [f"{number}_{'f' * 32}" for number in (10**30, -(10**17), 253402300799999999)]
WRONG_TYPES: list[object] = [None, [[]], {"\x00": "\ud800"}]
OPERATION_IDS_WITH_PATH_OR_BODY = [
    operation_id
    for operation_id, operation in OPERATIONS.items()
    if operation.path_parameters or operation.body
]
# The others may succeed, for example by creating an object or by following the user.
OWNER_ONLY_OPERATION_IDS = {"patchMe", "patchCar", "patchDrive", "patchRoad", "getReceipt"}


def list_invalid_values(location: Location, valid_value: object) -> Sequence[object]:
    if location[-1] == "cursor":
        return [*INVALID_TEXTS, *INVALID_NUMBERS, *INVALID_CURSORS, ""]
    if isinstance(valid_value, int | float):
        return [*INVALID_NUMBERS, *WRONG_TYPES, "NaN"]
    return [*INVALID_TEXTS, *WRONG_TYPES, float("nan"), 10**400]


def send_call(caller: PopulatedAccount, operation_id: str, call: ApiCall) -> TestResponse:
    operation = OPERATIONS[operation_id]
    return call.send(caller.account.client, operation.method, operation.path)


def send_variant(
    caller: PopulatedAccount, operation_id: str, location: Location, value: object
) -> TestResponse:
    call = build_valid_calls(caller)[operation_id].replace_value(location, value)
    return send_call(caller, operation_id, call)


def list_ids(owner: PopulatedAccount) -> Iterator[str]:
    yield str(owner.account.id)
    yield from (item["id"] for item in (owner.car, owner.drive, owner.road, owner.comment))
    yield owner.receipt["id"]
    yield owner.drive["trackUrl"].rpartition("/")[2]


def read_own_data(owner: PopulatedAccount) -> list[object]:
    paths = ["/v1/me", "/v1/sync", f"/v1/posts/{owner.drive['id']}/comments", "/v1/feed"]
    track = owner.account.client.get(owner.drive["trackUrl"]).data
    return [track, *(read_json(owner.account.client.get(path)) for path in paths)]


@pytest.mark.parametrize("operation_id", OPERATION_IDS_WITH_INPUT)
def test_invalid_value_gets_a_documented_response(
    caller: PopulatedAccount, operation_id: str
) -> None:
    failures = [
        (location, ascii(value)[:40])
        for location, valid_value in build_valid_calls(caller)[operation_id].list_values()
        for value in list_invalid_values(location, valid_value)
        if not is_documented_response(
            operation_id, send_variant(caller, operation_id, location, value)
        )
    ]

    assert failures == []
    assert is_documented_response("getSyncPage", caller.account.client.get("/v1/sync"))
    # If the unmodified call were refused, its variants would prove little.
    response = send_call(caller, operation_id, build_valid_calls(caller)[operation_id])
    assert response.status_code < 300 or operation_id == "signIn", response.text


@pytest.mark.parametrize("operation_id", OPERATION_IDS_WITH_PATH_OR_BODY)
def test_id_of_another_user_reveals_and_changes_nothing(
    caller: PopulatedAccount, stranger: PopulatedAccount, operation_id: str
) -> None:
    expected_data = read_own_data(stranger)
    secrets = [stranger.account.email, stranger.drive["title"], stranger.comment["body"]]
    secrets += [stranger.drive["trackUrl"], stranger.car["photoUrl"]]

    responses = [
        send_variant(caller, operation_id, location, UUID_PATTERN.sub(foreign_id, value))
        for location, value in build_valid_calls(caller)[operation_id].list_values()
        if isinstance(value, str) and UUID_PATTERN.search(value)
        for foreign_id in list_ids(stranger)
    ]

    for response in responses:
        assert is_documented_response(operation_id, response)
        assert response.status_code == 204 or response.is_json, "a file was served"
        assert [secret for secret in secrets if secret in response.text] == []
        assert response.status_code >= 400 or operation_id not in OWNER_ONLY_OPERATION_IDS
    assert read_own_data(stranger) == expected_data
