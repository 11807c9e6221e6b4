"""Who may see what. Every list, detail, total and socket event filters by these predicates.

`viewer_id` is the bind parameter `VIEWER_ID` in a request, and a column when one query checks
many viewers. The predicates need no join: they refer only to the `drives` or `comments` row of
the enclosing query, and to subqueries over aliases of their own.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, or_, select, union_all
from sqlalchemy.orm import aliased

from legato.models.drive import Drive
from legato.models.enums import Audience
from legato.models.moderation import Report, ReportTargetType
from legato.models.social import Block, Comment, Follow
from legato.models.user import User
from legato.services.social.statements import VIEWER_ID, inline_member

Id = SQLColumnExpression[UUID]
Predicate = ColumnElement[bool]


def is_user_visible(user_id: Id, viewer_id: Id = VIEWER_ID) -> Predicate:
    """The user's nickname and avatar may be shown to the viewer."""
    return and_(is_user_listed(user_id), ~has_block_with(viewer_id, user_id))


def is_profile_open(user_id: Id, viewer_id: Id = VIEWER_ID) -> Predicate:
    """The user's counts, cars, follow lists and list of drives may be shown to the viewer."""
    return and_(
        is_user_visible(user_id, viewer_id),
        or_(user_id == viewer_id, is_user_public(user_id), is_following(viewer_id, user_id)),
    )


def is_drive_visible(viewer_id: Id = VIEWER_ID) -> Predicate:
    is_in_audience = or_(
        is_following(viewer_id, Drive.owner_id),
        and_(Drive.audience == inline_member(Audience.EVERYONE), is_user_public(Drive.owner_id)),
    )
    return and_(
        is_user_visible(Drive.owner_id, viewer_id),
        or_(
            Drive.owner_id == viewer_id,
            and_(
                is_drive_shared(),
                is_in_audience,
                ~has_reported(viewer_id, ReportTargetType.DRIVE, Drive.id),
            ),
        ),
    )


def is_comment_visible(viewer_id: Id = VIEWER_ID) -> Predicate:
    """The comment may be shown to a viewer for whom `is_drive_visible` holds."""
    return and_(
        Comment.deleted_at.is_(None),
        or_(Comment.hidden_at.is_(None), Comment.author_id == viewer_id),
        is_user_visible(Comment.author_id, viewer_id),
        ~has_reported(viewer_id, ReportTargetType.COMMENT, Comment.id),
    )


def is_drive_shared() -> Predicate:
    """Someone other than the owner can see the drive. This is the partial indexes' condition."""
    return and_(Drive.audience != inline_member(Audience.PRIVATE), Drive.hidden_at.is_(None))


def is_user_listed(user_id: Id) -> Predicate:
    """Written as a negation, so that it reads only the small index of unlisted users."""
    user = aliased(User)
    return ~exists().where(
        user.id == user_id, or_(user.suspended_at.is_not(None), user.nickname.is_(None))
    ).correlate_except(user)


def is_user_public(user_id: Id) -> Predicate:
    user = aliased(User)
    return exists().where(user.id == user_id, user.is_public).correlate_except(user)


def is_following(follower_id: Id, followee_id: Id) -> Predicate:
    follow = aliased(Follow)
    return (
        exists()
        .where(
            follow.follower_id == follower_id,
            follow.followee_id == followee_id,
            follow.accepted_at.is_not(None),
        )
        .correlate_except(follow)
    )


def has_block_with(viewer_id: Id, user_id: Id) -> Predicate:
    """Either has blocked the other. With IN, PostgreSQL hashes the viewer's blocks once."""
    block = aliased(Block)
    return user_id.in_(
        union_all(
            select(block.blocked_id).where(block.blocker_id == viewer_id).correlate_except(block),
            select(block.blocker_id).where(block.blocked_id == viewer_id).correlate_except(block),
        )
    )


def has_reported(reporter_id: Id, target_type: ReportTargetType, target_id: Id) -> Predicate:
    report = aliased(Report)
    reported_ids = select(report.target_id).where(
        report.reporter_id == reporter_id, report.target_type == inline_member(target_type)
    )
    return target_id.in_(reported_ids.correlate_except(report))
