"""The signed-in user's own profile."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from legato.core.errors import AccountDeletedError, ErrorCode, FieldError
from legato.core.extensions import db
from legato.models.enums import MediaKind
from legato.models.user import User
from legato.schemas.me import Me, MeUpdate, NicknameAvailability
from legato.services.cars import require_own_car
from legato.services.entitlements import get_tier
from legato.services.media.references import release_media, resolve_media_url
from legato.services.media.urls import get_image_url
from legato.services.moderation.blocked_terms import contains_blocked_term, reject_blocked_terms
from legato.services.representations import build_response
from legato.services.revisions import lock_user
from legato.services.social.follows import accept_all_follow_requests
from legato.services.social.statements import TARGET_USER_ID, AnyRow, execute_statement
from legato.services.synced_entities import apply_changes

SELECT_USER = select(User).where(User.id == TARGET_USER_ID)


def serialize_me(user: User | AnyRow) -> Me:
    return build_response(
        Me,
        user,
        avatar_url=get_image_url(user.avatar_id),
        tier=get_tier(user.pro_expires_at),
        is_trial_available=not user.has_used_trial,
    )


def get_me(user_id: UUID) -> Me:
    user = execute_statement(SELECT_USER, target_user_id=user_id).first()
    if user is None:
        raise AccountDeletedError
    return serialize_me(user)


def update_me(user_id: UUID, body: MeUpdate) -> Me:
    user = lock_user(user_id)
    previous_avatar_id = user.avatar_id
    was_public = user.is_public

    require_own_car(user_id, body.active_car_id, "activeCarId")
    changes = body.model_dump(
        by_alias=False, exclude_unset=True, exclude={"avatar_url", "nickname"}
    )
    if "avatar_url" in body.model_fields_set:
        changes["avatar_id"] = resolve_media_url(
            user_id, body.avatar_url, MediaKind.IMAGE, "avatarUrl"
        )
    if "nickname" in body.model_fields_set:
        claim_nickname(user, body.nickname)
    apply_changes(user, changes)

    if user.avatar_id != previous_avatar_id:
        release_media(previous_avatar_id)
    if user.is_public and not was_public:
        accept_all_follow_requests(user_id)
    return serialize_me(user)


def claim_nickname(user: User, nickname: str) -> None:
    """The unique index decides between concurrent claims."""
    reject_blocked_terms(nickname, field="nickname")
    user.nickname = nickname
    try:
        db.session.flush()
    except IntegrityError as error:
        message = "The nickname is taken."
        raise FieldError(ErrorCode.NICKNAME_TAKEN, "nickname", message, status=409) from error


def check_nickname(user_id: UUID, nickname: str) -> NicknameAvailability:
    holder_id = db.session.scalar(select(User.id).where(User.nickname_key == nickname.lower()))
    is_unclaimed = holder_id in (None, user_id)
    return NicknameAvailability(is_available=is_unclaimed and not contains_blocked_term(nickname))
