"""Moderator accounts, which are separate from the app's users."""

from functools import cache
from uuid import UUID, uuid4

from sqlalchemy import select
from werkzeug.security import check_password_hash, generate_password_hash

from legato.core.concurrency import run_blocking
from legato.core.extensions import db
from legato.models.moderation import Moderator


def find_moderator(username: str) -> Moderator | None:
    return db.session.scalar(select(Moderator).filter_by(username=username.lower()))


def find_moderator_by_session(session_key: UUID) -> Moderator | None:
    return db.session.scalar(select(Moderator).filter_by(session_key=session_key))


def list_moderators() -> list[Moderator]:
    return list(db.session.scalars(select(Moderator).order_by(Moderator.username)))


def create_moderator(username: str, password: str) -> None:
    password_hash = generate_password_hash(password)
    db.session.add(Moderator(username=username.lower(), password_hash=password_hash))


def delete_moderator(moderator: Moderator) -> None:
    db.session.delete(moderator)


def set_password(moderator: Moderator, password: str) -> None:
    moderator.password_hash = generate_password_hash(password)
    end_sessions(moderator)


def end_sessions(moderator: Moderator) -> None:
    moderator.session_key = uuid4()


def authenticate_moderator(username: str, password: str) -> Moderator | None:
    moderator = find_moderator(username)
    # An unknown username costs a hash too, so that the response time does not reveal it.
    password_hash = moderator.password_hash if moderator else get_random_password_hash()
    is_correct = run_blocking(lambda: check_password_hash(password_hash, password))
    return moderator if is_correct else None


@cache
def get_random_password_hash() -> str:
    return generate_password_hash(uuid4().hex)
