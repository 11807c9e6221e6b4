"""The per-user revision counter, and the row lock that serialises a user's writes.

A revision is allocated under the lock and the lock is held until commit, so revisions become
visible in order and a sync cursor never passes a change that has yet to commit.
"""

from uuid import UUID

from sqlalchemy import bindparam, update

from legato.core.errors import AccountDeletedError
from legato.core.extensions import db
from legato.models.user import User

INCREMENT_REVISION = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(sync_revision=User.sync_revision + bindparam("count"))
    .returning(User.sync_revision)
)


def allocate_revisions(user_id: UUID, count: int) -> range:
    """Lock the user's row and reserve `count` consecutive revisions."""
    parameters = {"user_id": user_id, "count": count}
    last_revision = db.session.connection().scalar(INCREMENT_REVISION, parameters)
    if last_revision is None:
        raise AccountDeletedError
    return range(last_revision - count + 1, last_revision + 1)


def allocate_revision(user_id: UUID) -> int:
    return allocate_revisions(user_id, 1)[0]


def find_and_lock_user(user_id: UUID) -> User | None:
    """Lock the user's row until commit and return its current state."""
    return db.session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


def lock_user(user_id: UUID) -> User:
    user = find_and_lock_user(user_id)
    if user is None:
        raise AccountDeletedError
    return user
