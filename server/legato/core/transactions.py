"""A request or a task is one transaction; side effects outside the database follow its commit."""

import logging
from collections.abc import Callable

from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from legato.core.extensions import db

CALLBACKS_KEY = "after_commit_callbacks"

logger = logging.getLogger(__name__)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback` after `commit_transaction`, and never after a rollback. It may query."""
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def commit_transaction() -> None:
    """Commit and run the callbacks. Their failures are only logged: the write is durable."""
    db.session.commit()
    for callback in db.session.info.pop(CALLBACKS_KEY, ()):
        try:
            callback()
        except Exception:
            logger.exception("after-commit callback failed")
            db.session.rollback()


@event.listens_for(Session, "after_soft_rollback")
def discard_callbacks(session: Session, previous_transaction: SessionTransaction) -> None:
    if previous_transaction.parent is None:
        session.info.pop(CALLBACKS_KEY, None)
