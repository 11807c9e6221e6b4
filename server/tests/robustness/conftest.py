import pytest

from legato.core.settings import Settings
from tests.support.accounts import create_account
from tests.support.factories import create_car, create_drive
from tests.support.populated_account import PopulatedAccount, create_populated_account


def create_account_with_friend() -> PopulatedAccount:
    friend = create_account()
    return create_populated_account(friend, create_drive(friend), create_account())


@pytest.fixture
def caller(settings: Settings) -> PopulatedAccount:
    """The account that sends the requests. Rate limits are raised, or they would hide errors."""
    for name in Settings.model_fields:
        if name.startswith("rate_limit_"):
            setattr(settings, name, "100000 per minute")
    caller = create_account_with_friend()
    # A second reference keeps the photo from being deleted when a request sets photoUrl to null.
    create_car(caller.account, photoUrl=caller.car["photoUrl"])
    return caller


@pytest.fixture
def stranger() -> PopulatedAccount:
    return create_account_with_friend()
