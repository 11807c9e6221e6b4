"""Signed-in users for tests. Only the sign-in tests go through the mailed code."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from flask import current_app
from flask.testing import FlaskClient
from sqlalchemy import update

from legato.core.clock import get_utc_now
from legato.core.extensions import db
from legato.models.user import User
from legato.services.sessions import create_session


@dataclass(frozen=True)
class Account:
    id: UUID
    nickname: str
    email: str
    access_token: str
    refresh_token: str
    # Sends `access_token` with every request.
    client: FlaskClient


def create_account(*, is_pro: bool = False, **user_columns: Any) -> Account:
    suffix = uuid4().hex[:10]
    defaults = {
        "email": f"{suffix}@example.com",
        "nickname": f"driver_{suffix}",
        "onboarding_completed": True,
        "pro_expires_at": get_utc_now() + timedelta(days=30) if is_pro else None,
    }
    user = User(**{**defaults, **user_columns})
    db.session.add(user)
    db.session.flush()
    tokens = create_session(user.id)
    db.session.commit()
    db.session.expunge(user)
    return Account(
        id=user.id,
        nickname=user.nickname or "",
        email=user.email,
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        client=create_client(tokens.access_token),
    )


def create_client(access_token: str) -> FlaskClient:
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {access_token}"
    return client


def update_user(account: Account, **user_columns: Any) -> None:
    db.session.execute(update(User).where(User.id == account.id).values(**user_columns))
    db.session.commit()
