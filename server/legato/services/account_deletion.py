"""Deletes an account with all its rows and files."""

from functools import partial
from uuid import UUID

from sqlalchemy import delete, func, select

from legato.core.errors import AccountDeletedError
from legato.core.transactions import run_after_commit
from legato.models.auth import SignInChallenge
from legato.models.user import User
from legato.services.billing.subscriptions import detach_refunded_subscriptions
from legato.services.deletion_markers import create_deletion_marker
from legato.services.media.storage import delete_owner_files
from legato.services.social.counters import remove_user_reactions
from legato.services.social.statements import TARGET_USER_ID, execute_statement

# One statement deletes every drive of the account, which can exceed the usual timeout.
EXTEND_STATEMENT_TIMEOUT = select(func.set_config("statement_timeout", "2min", True))
DELETE_CHALLENGES = delete(SignInChallenge).where(
    SignInChallenge.email == select(User.email).where(User.id == TARGET_USER_ID).scalar_subquery()
)
LOCK_USER = select(User.id).where(User.id == TARGET_USER_ID).with_for_update()
DELETE_USER = delete(User).where(User.id == TARGET_USER_ID)


def delete_account(user_id: UUID) -> None:
    """Foreign keys cascade from the user's row to every other table.

    Uploads and tasks lock that row before they write, so each either commits before the deletion
    or finds no user.
    """
    execute_statement(EXTEND_STATEMENT_TIMEOUT)
    # Challenges first, because a sign-in locks its challenge before the user.
    execute_statement(DELETE_CHALLENGES, target_user_id=user_id)
    if execute_statement(LOCK_USER, target_user_id=user_id).first() is None:
        raise AccountDeletedError
    remove_user_reactions(user_id)
    detach_refunded_subscriptions(user_id)
    execute_statement(DELETE_USER, target_user_id=user_id)
    create_deletion_marker(user_id)
    run_after_commit(partial(delete_owner_files, user_id))
