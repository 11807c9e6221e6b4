"""The rules of device-created ids, which are the same for cars, drives and roads."""

from dataclasses import dataclass
from functools import partial
from uuid import uuid4

import pytest

from tests.support.accounts import create_account
from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.factories import get_sync_page
from tests.support.payloads import Json, build_car_body, build_drive_body, build_road_body


@dataclass(frozen=True)
class Resource:
    name: str
    deleted_ids_field: str
    body: Json
    changes: Json

    def create_url(self) -> str:
        return f"/v1/{self.name}/{uuid4()}"


RESOURCES = [
    Resource("cars", "deletedCarIds", build_car_body(), {"make": "Lotus"}),
    Resource("drives", "deletedDriveIds", build_drive_body(), {"title": "Alps", "baseRevision": 0}),
    Resource("roads", "deletedRoadIds", build_road_body(), {"name": "Stelvio"}),
]

pytestmark = pytest.mark.parametrize("resource", RESOURCES, ids=lambda resource: resource.name)


def test_repeated_put_never_overwrites(resource: Resource) -> None:
    client, url = create_account(is_pro=True).client, resource.create_url()
    client.put(url, json=resource.body)
    edited = read_json(client.patch(url, json=resource.changes))

    assert read_json(client.put(url, json=resource.body)) == edited


def test_concurrent_puts_of_one_id_store_one_entity(resource: Resource) -> None:
    account = create_account(is_pro=True)
    put_entity = partial(account.client.put, resource.create_url(), json=resource.body)

    responses = run_concurrently(*[put_entity] * 4)

    stored_entities = get_sync_page(account)[resource.name]
    assert [read_json(response) for response in responses] == stored_entities * 4


def test_deleted_id_cannot_be_created_or_edited(resource: Resource) -> None:
    client, url = create_account(is_pro=True).client, resource.create_url()
    client.put(url, json=resource.body)

    client.delete(url)

    assert read_error(client.put(url, json=resource.body)) == (410, "gone")
    assert read_error(client.patch(url, json=resource.changes)) == (410, "gone")


def test_deletion_before_the_upload_prevents_it(resource: Resource) -> None:
    client, url = create_account(is_pro=True).client, resource.create_url()

    client.delete(url)

    assert read_error(client.put(url, json=resource.body)) == (410, "gone")


def test_repeated_deletion_syncs_as_one_id(resource: Resource) -> None:
    account, url = create_account(is_pro=True), resource.create_url()
    entity = read_json(account.client.put(url, json=resource.body))

    statuses = [account.client.delete(url).status_code for _ in range(2)]

    page = get_sync_page(account)
    assert statuses == [204, 204]
    assert (page[resource.name], page[resource.deleted_ids_field]) == ([], [entity["id"]])


def test_unknown_id_cannot_be_edited(resource: Resource) -> None:
    client = create_account(is_pro=True).client

    assert read_error(client.patch(resource.create_url(), json=resource.changes))[0] == 404


def test_another_user_can_neither_read_nor_change_the_entity(resource: Resource) -> None:
    owner, url = create_account(is_pro=True), resource.create_url()
    entity = read_json(owner.client.put(url, json=resource.body))
    stranger = create_account(is_pro=True).client

    assert read_error(stranger.put(url, json=resource.body)) == (404, "not_found")
    assert read_error(stranger.patch(url, json=resource.changes)) == (404, "not_found")
    stranger.delete(url)
    assert get_sync_page(owner)[resource.name] == [entity]


def test_another_users_deletion_does_not_reserve_the_id(resource: Resource) -> None:
    url = resource.create_url()
    create_account().client.delete(url)

    assert create_account(is_pro=True).client.put(url, json=resource.body).status_code == 200
