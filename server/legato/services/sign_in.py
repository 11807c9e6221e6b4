"""Sign-in by an emailed code. The first sign-in of an address creates its account."""

import hmac
import logging
import secrets
from datetime import timedelta
from smtplib import SMTPException, SMTPRecipientsRefused
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from werkzeug.security import check_password_hash, generate_password_hash

from legato.core.clock import get_utc_now
from legato.core.errors import ErrorCode, FieldError
from legato.core.extensions import db
from legato.core.settings import get_settings
from legato.core.task_queue import REENQUEUE_DELAY, enqueue_after_commit
from legato.core.transactions import commit_transaction
from legato.models.auth import SignInChallenge
from legato.models.user import User
from legato.schemas.auth import Challenge, SignInResult
from legato.services.mail import send_mail
from legato.services.me import serialize_me
from legato.services.sessions import create_session

SEND_CODE_TASK = "sign_in.send_code"
CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
FIRST_PERMANENT_SMTP_STATUS = 500
# No work factor protects a million possibilities; keying the code with the secret key does.
CODE_HASH_METHOD = "pbkdf2:sha256:1000"

MAIL_SUBJECT = "{code} is your Legato code"
MAIL_BODY = """Enter this code in Legato to sign in:

{code}

It works once and expires in {lifetime_minutes} minutes.
If you didn't ask for it, you can ignore this email.
"""

logger = logging.getLogger(__name__)


def create_challenge(email: str) -> Challenge:
    """Never reads the users table, so the reply cannot reveal whether the address is known."""
    expires_at = get_utc_now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    challenge = SignInChallenge(id=uuid4(), email=email, expires_at=expires_at)
    db.session.add(challenge)
    db.session.flush()
    enqueue_after_commit(SEND_CODE_TASK, str(challenge.id))
    return Challenge(challenge_id=challenge.id)


def send_code(challenge_id: UUID) -> None:
    """The row lock makes a duplicate task, and a very quick user, wait for the stored hash."""
    challenge = lock_open_challenge(challenge_id)
    if challenge is None or challenge.code_hash is not None:
        return
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    challenge.code_hash = generate_password_hash(derive_code_key(code), CODE_HASH_METHOD)
    body = MAIL_BODY.format(code=code, lifetime_minutes=CODE_LIFETIME_MINUTES)
    try:
        send_mail(challenge.email, MAIL_SUBJECT.format(code=code), body)
    except SMTPRecipientsRefused as error:
        # The error's text names the recipient, who must not appear in the logs.
        [(status, _)] = error.recipients.values()
        message = f"recipient of challenge_id={challenge_id} refused with SMTP status {status}"
        if status < FIRST_PERMANENT_SMTP_STATUS:
            raise SMTPException(message) from None
        logger.warning(message)


def sign_in(challenge_id: UUID, code: str) -> SignInResult:
    user = find_or_create_user(consume_challenge(challenge_id, code))
    return SignInResult(**dict(create_session(user.id)), user=serialize_me(user))


def enqueue_unsent_codes() -> None:
    now = get_utc_now()
    for challenge_id in db.session.scalars(
        select(SignInChallenge.id).where(
            SignInChallenge.code_hash.is_(None),
            SignInChallenge.created_at < now - REENQUEUE_DELAY,
            SignInChallenge.expires_at > now,
        )
    ):
        enqueue_after_commit(SEND_CODE_TASK, str(challenge_id))


def delete_expired_challenges() -> None:
    db.session.execute(delete(SignInChallenge).where(SignInChallenge.expires_at < get_utc_now()))


def consume_challenge(challenge_id: UUID, code: str) -> str:
    """Return the email address that the code proves."""
    challenge = lock_open_challenge(challenge_id)
    if challenge is None:
        message = (
            f"The code has expired: it is valid for one use, {CODE_LIFETIME_MINUTES} minutes "
            f"and {MAX_ATTEMPT_COUNT} attempts."
        )
        raise FieldError(ErrorCode.CODE_EXPIRED, "code", message)
    code_hash = challenge.code_hash
    if code_hash is None or not check_password_hash(code_hash, derive_code_key(code)):
        challenge.attempt_count += 1
        commit_transaction()
        raise FieldError(ErrorCode.CODE_INCORRECT, "code", "The code is incorrect.")
    db.session.delete(challenge)
    return challenge.email


def lock_open_challenge(challenge_id: UUID) -> SignInChallenge | None:
    return db.session.scalar(
        select(SignInChallenge)
        .where(
            SignInChallenge.id == challenge_id,
            SignInChallenge.expires_at > get_utc_now(),
            SignInChallenge.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .with_for_update()
    )


def derive_code_key(code: str) -> str:
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), f"sign-in code {code}".encode(), "sha256").hexdigest()


def find_or_create_user(email: str) -> User:
    # The no-op update returns and locks an existing row, also one inserted concurrently.
    return db.session.scalars(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    ).one()
