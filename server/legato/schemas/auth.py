from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, StringConstraints

from legato.schemas.base import RequestSchema, Schema
from legato.schemas.fields import reject_unstorable_characters, text_rules
from legato.schemas.me import Me


def normalize_email(email: str) -> str:
    """Flask-Mail can encode an international domain, but not such a mailbox name."""
    if not email.rpartition("@")[0].isascii():
        raise ValueError("the part before the @ must be ASCII")
    return email.lower()


Email = Annotated[
    EmailStr, BeforeValidator(reject_unstorable_characters), AfterValidator(normalize_email)
]


class CodeRequest(RequestSchema):
    email: Email


class Challenge(Schema):
    challenge_id: UUID


class SignInRequest(RequestSchema):
    challenge_id: UUID
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class RefreshRequest(RequestSchema):
    refresh_token: Annotated[str, *text_rules(1, 2000)]


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class SignInResult(TokenPair):
    user: Me
