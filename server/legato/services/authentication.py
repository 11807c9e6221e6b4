"""Resolves a token to its user, for HTTP requests and sockets alike."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Literal
from uuid import UUID

from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import and_, bindparam, select

from legato.core.errors import ApiError, ErrorCode, UnauthorizedError
from legato.core.extensions import db
from legato.models.auth import UserSession
from legato.models.user import User
from legato.services.deletion_markers import build_missing_session_error

SESSION_CLAIM = "sid"

SELECT_USER_AND_SESSION = (
    select(
        User.nickname,
        User.pro_expires_at,
        User.suspended_at,
        UserSession.id.label("session_id"),
    )
    .outerjoin(
        UserSession,
        and_(UserSession.id == bindparam("session_id"), UserSession.user_id == User.id),
    )
    .where(User.id == bindparam("user_id"))
)


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID
    jti: UUID
    expires_at: datetime


@dataclass(frozen=True)
class CurrentUser:
    id: UUID
    session_id: UUID
    nickname: str | None
    pro_expires_at: datetime | None
    token_expires_at: datetime


def read_token(token: str, expected_type: Literal["access", "refresh"]) -> TokenClaims:
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError(f"The {expected_type} token is invalid or expired.") from error
    if claims["type"] != expected_type:
        raise UnauthorizedError(f"Expected a token of type {expected_type}.")
    return TokenClaims(
        user_id=UUID(claims["sub"]),
        session_id=UUID(claims[SESSION_CLAIM]),
        jti=UUID(claims["jti"]),
        expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )


def authenticate_access_token(token: str, *, allow_suspended: bool = False) -> CurrentUser:
    """Check the signature, then the account and the session in one query."""
    claims = read_token(token, "access")
    parameters = {"user_id": claims.user_id, "session_id": claims.session_id}
    row = db.session.connection().execute(SELECT_USER_AND_SESSION, parameters).first()
    if row is None or row.session_id is None:
        raise build_missing_session_error(claims.user_id)
    if row.suspended_at is not None and not allow_suspended:
        raise ApiError(ErrorCode.ACCOUNT_SUSPENDED, 403, "The account is suspended.")
    return CurrentUser(
        id=claims.user_id,
        session_id=claims.session_id,
        nickname=row.nickname,
        pro_expires_at=row.pro_expires_at,
        token_expires_at=claims.expires_at,
    )
