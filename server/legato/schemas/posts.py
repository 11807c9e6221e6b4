"""A drive as other users see it: no speed, duration, end time, moment or exact distance."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from legato.models.enums import DriveSource, UnscoredReason
from legato.schemas.base import Page, RequestSchema, Schema
from legato.schemas.fields import text_rules
from legato.schemas.users import PostCar, UserSummary

MAX_COMMENT_LENGTH = 500


class PostPath(RequestSchema):
    drive_id: UUID


class CommentPath(PostPath):
    comment_id: UUID


class PostCard(Schema):
    id: UUID
    author: UserSummary
    car: PostCar | None
    title: str | None
    started_at: datetime
    time_zone: str
    source: DriveSource
    distance_km: int
    flow_score: int | None
    unscored_reason: UnscoredReason | None
    is_braking_only: bool
    corner_count: int
    elev_gain_m: int
    thumbnail_polyline: list[str]
    like_count: int
    comment_count: int
    is_liked: bool
    is_hidden_by_moderator: bool


class PostCardPage(Page[PostCard]):
    pass


class Post(PostCard):
    polyline: list[str]
    show_route_ends: bool
    brake_score: int | None
    throttle_score: int | None
    corner_score: int | None
    twist_index: int


class LikeState(Schema):
    drive_id: UUID
    like_count: int
    is_liked: bool


class LikeEvent(Schema):
    """The payload of the socket events `like.added` and `like.removed`."""

    drive_id: UUID
    user_id: UUID
    like_count: int


class CommentCreate(RequestSchema):
    body: Annotated[str, *text_rules(1, MAX_COMMENT_LENGTH)]


class Comment(Schema):
    id: UUID
    drive_id: UUID
    author: UserSummary
    body: str
    created_at: datetime
    is_hidden_by_moderator: bool


class CommentPage(Page[Comment]):
    pass


class CommentAdded(Schema):
    """A response, and the payload of the socket event `comment.added`."""

    drive_id: UUID
    comment_count: int
    comment: Comment


class CommentDeleted(Schema):
    """A response, and the payload of the socket event `comment.deleted`."""

    drive_id: UUID
    comment_id: UUID
    comment_count: int


class PostWatch(RequestSchema):
    """The payload of the client's socket event `post.watch`. Null stops watching."""

    drive_id: UUID | None
