from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from legato.models.enums import Audience, Tier
from legato.schemas.base import QuerySchema, RequestSchema, Schema, omittable
from legato.schemas.fields import MediaUrl

Nickname = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=3, max_length=20, pattern=r"^[A-Za-z0-9_]+$"
    ),
]


class Me(Schema):
    id: UUID
    email: str
    nickname: str | None
    avatar_url: str | None
    is_public: bool
    default_audience: Audience
    onboarding_completed: bool
    tier: Tier
    pro_expires_at: datetime | None
    pro_product_id: str | None
    is_trial_available: bool
    active_car_id: UUID | None
    suspension_reason: str | None
    created_at: datetime


class MeUpdate(RequestSchema):
    nickname: Nickname = omittable()
    avatar_url: MediaUrl | None = None
    is_public: bool = omittable()
    default_audience: Audience = omittable()
    onboarding_completed: bool = omittable()
    active_car_id: UUID | None = None


class NicknameQuery(QuerySchema):
    nickname: Nickname


class NicknameAvailability(Schema):
    is_available: bool
