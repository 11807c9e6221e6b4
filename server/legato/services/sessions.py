"""Sessions with rotating refresh tokens."""

from datetime import timedelta
from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import delete

from legato.core.clock import get_utc_now
from legato.core.errors import UnauthorizedError
from legato.core.extensions import db
from legato.core.settings import get_settings
from legato.core.transactions import commit_transaction
from legato.models.auth import UserSession
from legato.schemas.auth import TokenPair
from legato.services.authentication import SESSION_CLAIM, read_token
from legato.services.deletion_markers import build_missing_session_error


def create_session(user_id: UUID) -> TokenPair:
    session = UserSession(id=uuid4(), user_id=user_id)
    rotate_refresh_token(session)
    db.session.add(session)
    return issue_tokens(session)


def refresh_session(refresh_token: str) -> TokenPair:
    claims = read_token(refresh_token, "refresh")
    session = db.session.get(UserSession, claims.session_id, with_for_update=True)
    if session is None:
        raise build_missing_session_error(claims.user_id)

    if claims.jti == session.refresh_jti:
        rotate_refresh_token(session)
    elif not is_retry_of_last_refresh(session, claims.jti):
        # Two parties hold tokens of this session, and the server cannot tell which is the owner.
        revoke_session(session.id)
        commit_transaction()
        raise UnauthorizedError("The refresh token was already used; the session is revoked.")
    return issue_tokens(session)


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))


def delete_expired_sessions() -> None:
    db.session.execute(delete(UserSession).where(UserSession.expires_at < get_utc_now()))


def rotate_refresh_token(session: UserSession) -> None:
    lifetime = timedelta(seconds=get_settings().refresh_token_lifetime_s)
    session.previous_refresh_jti = session.refresh_jti
    session.refresh_jti = uuid4()
    session.rotated_at = get_utc_now()
    session.expires_at = session.rotated_at + lifetime


def is_retry_of_last_refresh(session: UserSession, jti: UUID) -> bool:
    """A client whose response was lost still holds the previous token."""
    grace_period = timedelta(seconds=get_settings().refresh_grace_period_s)
    return jti == session.previous_refresh_jti and get_utc_now() < session.rotated_at + grace_period


def issue_tokens(session: UserSession) -> TokenPair:
    identity = str(session.user_id)
    claims = {SESSION_CLAIM: str(session.id)}
    return TokenPair(
        access_token=create_access_token(identity, additional_claims=claims),
        refresh_token=create_refresh_token(
            identity, additional_claims={**claims, "jti": str(session.refresh_jti)}
        ),
    )
