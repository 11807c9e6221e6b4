"""The register of open sockets, which all instances share through the database."""

from uuid import UUID

from sqlalchemy import Text, and_, any_, bindparam, delete, exists, func, insert, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import IntegrityError

from legato.core.errors import UnauthorizedError
from legato.models.socket_connection import SocketConnection
from legato.models.user import User
from legato.services.authentication import authenticate_access_token
from legato.services.social.statements import execute_statement

# Sign-out and account deletion need no condition: they delete the row through its foreign keys.
IS_CONNECTION_AUTHORIZED = and_(
    SocketConnection.expires_at > func.now(),
    ~exists().where(User.id == SocketConnection.user_id, User.suspended_at.is_not(None)),
)

IS_TARGET_CONNECTION = SocketConnection.socket_id == bindparam("target_socket_id")

INSERT_CONNECTION = insert(SocketConnection)
UPDATE_CONNECTION = update(SocketConnection).where(IS_TARGET_CONNECTION)
DELETE_CONNECTION = delete(SocketConnection).where(IS_TARGET_CONNECTION)

SELECT_AUTHORIZED_IDS = select(SocketConnection.socket_id).where(
    SocketConnection.socket_id == any_(bindparam("socket_ids", type_=ARRAY(Text))),
    IS_CONNECTION_AUTHORIZED,
)


def register_connection(socket_id: str, access_token: str) -> None:
    user = authenticate_access_token(access_token)
    try:
        execute_statement(
            INSERT_CONNECTION,
            socket_id=socket_id,
            user_id=user.id,
            session_id=user.session_id,
            expires_at=user.token_expires_at,
        )
    except IntegrityError as error:
        raise UnauthorizedError("The session was revoked while connecting.") from error


def set_watched_drive(socket_id: str, drive_id: UUID | None) -> None:
    execute_statement(UPDATE_CONNECTION, target_socket_id=socket_id, watched_drive_id=drive_id)


def delete_connection(socket_id: str) -> None:
    execute_statement(DELETE_CONNECTION, target_socket_id=socket_id)


def find_unauthorized_socket_ids(socket_ids: list[str]) -> set[str]:
    authorized_ids = execute_statement(SELECT_AUTHORIZED_IDS, socket_ids=socket_ids).scalars()
    return set(socket_ids).difference(authorized_ids)


def delete_expired_connections() -> None:
    """Remove the rows that a killed instance left."""
    execute_statement(delete(SocketConnection).where(SocketConnection.expires_at < func.now()))
