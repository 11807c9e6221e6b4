"""What one user may learn about another."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from legato.models.enums import Drivetrain
from legato.schemas.base import Page, PageQuery, RequestSchema, Schema
from legato.schemas.fields import text_rules


class FollowStatus(StrEnum):
    NONE = "none"
    PENDING = "pending"
    ACCEPTED = "accepted"


class UserPath(RequestSchema):
    user_id: UUID


class UserSearchQuery(PageQuery):
    query: Annotated[str, *text_rules(1, 100)]


class UserSummary(Schema):
    id: UUID
    nickname: str
    avatar_url: str | None


class RelatedUser(UserSummary):
    """`followStatus` is the viewer's follow of this user; `isFollower` is the reverse."""

    is_public: bool
    follow_status: FollowStatus
    is_follower: bool


class RelatedUserPage(Page[RelatedUser]):
    pass


class BlockedUserPage(Page[UserSummary]):
    total_count: int


class FollowState(Schema):
    follow_status: FollowStatus


class FollowRequest(Schema):
    user: UserSummary
    created_at: datetime


class FollowRequestPage(Page[FollowRequest]):
    pass


class DriveTotals(Schema):
    """Each drive is rounded to whole kilometres before the sum."""

    drive_count: int
    distance_km: int
    avg_score: int | None


class PostCar(Schema):
    id: UUID
    make: str
    model: str
    photo_url: str | None
    photo_thumbnail_url: str | None


class ProfileCar(PostCar):
    year: int
    power_kw: float | None
    drivetrain: Drivetrain | None
    totals: DriveTotals


class ProfileDetails(Schema):
    follower_count: int
    following_count: int
    totals: DriveTotals
    cars: list[ProfileCar]


class Profile(RelatedUser):
    """`details` is null for a private profile that the viewer does not follow."""

    details: ProfileDetails | None


class PublicExposure(Schema):
    """What making the profile public opens up. It also accepts the pending requests."""

    everyone_drive_count: int
    followers_drive_count: int
    pending_request_count: int
