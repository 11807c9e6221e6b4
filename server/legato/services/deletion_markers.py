"""Records which accounts were deleted, for as long as one of their tokens can be valid.

A phone erases its data on `account_deleted`. A missing user row does not prove a deletion, because
the database may be empty or restored from a backup that is older than the account.
"""

from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from sqlalchemy import delete, insert

from legato.core.clock import get_utc_now
from legato.core.errors import AccountDeletedError, ApiError, UnauthorizedError
from legato.core.extensions import db
from legato.core.settings import get_settings
from legato.models.auth import DeletionMarker

# Covers clock skew between instances and a token issued while the deletion runs.
EXPIRY_MARGIN = timedelta(minutes=5)

INSERT_MARKER = insert(DeletionMarker)


def hash_user_id(user_id: UUID) -> str:
    return sha256(user_id.bytes).hexdigest()


def create_deletion_marker(user_id: UUID) -> None:
    settings = get_settings()
    lifetime_s = max(settings.access_token_lifetime_s, settings.refresh_token_lifetime_s)
    expires_at = get_utc_now() + timedelta(seconds=lifetime_s) + EXPIRY_MARGIN
    parameters = {"user_id_hash": hash_user_id(user_id), "expires_at": expires_at}
    db.session.connection().execute(INSERT_MARKER, parameters)


def build_missing_session_error(user_id: UUID) -> ApiError:
    """Return the error for a valid token whose session is not in the database."""
    if db.session.get(DeletionMarker, hash_user_id(user_id)) is not None:
        return AccountDeletedError()
    return UnauthorizedError("The session is revoked or unknown.")


def delete_expired_markers() -> None:
    db.session.execute(delete(DeletionMarker).where(DeletionMarker.expires_at < get_utc_now()))
