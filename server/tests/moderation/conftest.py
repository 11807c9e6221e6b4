import pytest

from tests.support.accounts import Account, create_account
from tests.support.factories import create_drive
from tests.support.moderation import AdminClient, create_admin_client
from tests.support.payloads import Json


@pytest.fixture
def admin() -> AdminClient:
    return create_admin_client()


@pytest.fixture
def author() -> Account:
    return create_account(is_public=True)


@pytest.fixture
def reporter() -> Account:
    return create_account()


@pytest.fixture
def drive(author: Account) -> Json:
    return create_drive(author, audience="everyone", title="Original title")
