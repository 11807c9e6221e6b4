"""Deletes an account with all its rows and files."""

from functools import partial
from uuid import UUID

from sqlalchemy import delete, func, select

from legato.core.extensions import db
from legato.core.transactions import run_after_commit
from legato.models.auth import SignInChallenge
from legato.models.user import User
from legato.services.billing.subscriptions import detach_refunded_subscriptions
from legato.services.deletion_markers import create_deletion_marker
from legato.services.media.storage import delete_owner_files
from legato.services.revisions import lock_user
from legato.services.social.counters import remove_user_reactions

# One statement deletes every drive of the account, which can exceed the usual timeout.
STATEMENT_TIMEOUT = "2min"


def delete_account(user_id: UUID) -> None:
    """Foreign keys cascade from the user's row to every other table.

    Uploads and tasks lock that row before they write, so each either commits before the deletion
    or finds no user.
    """
    db.session.execute(select(func.set_config("statement_timeout", STATEMENT_TIMEOUT, True)))
    # Challenges first, because a sign-in locks its challenge before the user.
    email = select(User.email).filter_by(id=user_id).scalar_subquery()
    db.session.execute(delete(SignInChallenge).where(SignInChallenge.email == email))
    lock_user(user_id)
    remove_user_reactions(user_id)
    detach_refunded_subscriptions(user_id)
    db.session.execute(delete(User).filter_by(id=user_id))
    create_deletion_marker(user_id)
    run_after_commit(partial(delete_owner_files, user_id))
