import os
import time
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

import pytest
from flask.testing import FlaskClient

from legato.models.auth import SignInChallenge, UserSession
from legato.models.media import Media
from tests.support.accounts import create_account
from tests.support.factories import create_car, create_drive, upload_image
from tests.support.rows import backdate_all_rows, count_rows, list_media_files
from tests.support.sign_in import post_code_request
from tests.support.tasks import run_task


def backdate_file(path: Path, age: timedelta) -> None:
    modified_at_s = time.time() - age.total_seconds()
    os.utime(path, (modified_at_s, modified_at_s))


def test_only_expired_codes_are_pruned(client: FlaskClient) -> None:
    post_code_request(client)
    backdate_all_rows(SignInChallenge, "expires_at", timedelta(seconds=1))
    post_code_request(client)

    run_task("pruning.prune_credentials")

    assert count_rows(SignInChallenge) == 1


def test_only_expired_sessions_are_pruned() -> None:
    create_account()
    backdate_all_rows(UserSession, "expires_at", timedelta(seconds=1))
    account = create_account()

    run_task("pruning.prune_credentials")

    assert (
        count_rows(UserSession) == count_rows(UserSession, UserSession.user_id == account.id) == 1
    )


@pytest.mark.parametrize(("age_days", "expected_file_count"), [(6, 2), (8, 0)])
def test_unreferenced_image_is_kept_for_seven_days(age_days: int, expected_file_count: int) -> None:
    upload_image(create_account())
    backdate_all_rows(Media, "created_at", timedelta(days=age_days))

    run_task("pruning.prune_media")

    assert len(list_media_files()) == expected_file_count


def test_referenced_media_is_never_pruned() -> None:
    account = create_account()
    account.client.patch("/v1/me", json={"avatarUrl": upload_image(account)})
    create_car(account, photoUrl=upload_image(account))
    create_drive(account)
    paths = list_media_files()
    backdate_all_rows(Media, "created_at", timedelta(days=400))
    for path in paths:
        backdate_file(path, timedelta(days=400))

    run_task("pruning.prune_media")

    assert list_media_files() == paths


@pytest.mark.parametrize(("age_days", "is_kept"), [(0, True), (8, False)])
def test_file_without_a_row_is_pruned_after_seven_days(age_days: int, is_kept: bool) -> None:
    upload_image(create_account())
    path = list_media_files()[0].with_name(f"{uuid4()}.jpg")
    path.touch()
    backdate_file(path, timedelta(days=age_days))

    run_task("pruning.prune_media")

    assert path.exists() is is_kept
