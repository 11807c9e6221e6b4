"""Who may call a route, and who is calling."""

from enum import Enum, auto

from flask import g, request

from legato.core.errors import UnauthorizedError
from legato.services.authentication import CurrentUser, authenticate_access_token


class Access(Enum):
    PUBLIC = auto()
    ACTIVE_USER = auto()
    ACTIVE_OR_SUSPENDED_USER = auto()


def authenticate_request(access: Access) -> None:
    if access is Access.PUBLIC:
        return
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    if scheme.lower() != "bearer" or not token:
        raise UnauthorizedError("Expected the header 'Authorization: Bearer <access token>'.")
    g.current_user = authenticate_access_token(
        token, allow_suspended=access is Access.ACTIVE_OR_SUSPENDED_USER
    )


def get_current_user() -> CurrentUser:
    current_user: CurrentUser = g.current_user
    return current_user
