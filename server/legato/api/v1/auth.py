from hashlib import sha256

from flask import request

from legato.api.current_user import Access, get_current_user
from legato.api.routing import Router
from legato.core.rate_limits import RateLimit, limit_rate
from legato.schemas.auth import (
    Challenge,
    CodeRequest,
    RefreshRequest,
    SignInRequest,
    SignInResult,
    TokenPair,
)
from legato.services import sessions
from legato.services import sign_in as sign_in_service

router = Router("auth")


def get_address_key() -> str:
    """A digest, so that the rate limiter's store and log lines hold no email address."""
    email = CodeRequest.model_validate(request.get_json()).email
    return sha256(email.encode()).hexdigest()


@limit_rate(RateLimit.CODE_PER_ADDRESS, get_address_key)
def check_address_rate_limit() -> None:
    """Called after the database has answered, so that an outage does not use up the limit."""


@router.post("/auth/code", access=Access.PUBLIC, rate_limit=RateLimit.CODE_PER_CLIENT)
def request_code(body: CodeRequest) -> Challenge:
    """Email a sign-in code."""
    challenge = sign_in_service.create_challenge(body.email)
    check_address_rate_limit()
    return challenge


@router.post("/auth/sign-in", access=Access.PUBLIC, rate_limit=RateLimit.SIGN_IN)
def sign_in(body: SignInRequest) -> SignInResult:
    """Exchange the emailed code for a session, creating the account if it is new."""
    return sign_in_service.sign_in(body.challenge_id, body.code)


@router.post("/auth/refresh", access=Access.PUBLIC, rate_limit=RateLimit.REFRESH)
def refresh_session(body: RefreshRequest) -> TokenPair:
    """Exchange a refresh token for a new pair of tokens."""
    return sessions.refresh_session(body.refresh_token)


@router.post("/auth/sign-out", access=Access.ACTIVE_OR_SUSPENDED_USER)
def sign_out() -> None:
    """Revoke this device's session."""
    sessions.revoke_session(get_current_user().session_id)
