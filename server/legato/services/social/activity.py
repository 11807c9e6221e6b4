"""What other users did to the viewer, read from the likes, comments and follows themselves.

There is no table of notifications, so an item disappears together with its cause.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    SQLColumnExpression,
    Uuid,
    bindparam,
    cast,
    func,
    null,
    select,
    union_all,
    update,
)
from sqlalchemy.orm import aliased

from legato.core.clock import get_utc_now
from legato.core.pagination import encode_cursor, split_page
from legato.models.drive import Drive
from legato.models.social import Comment, Follow, Like
from legato.models.user import User
from legato.schemas.activity import (
    Activity,
    ActivityComment,
    ActivityDrive,
    ActivityKind,
    ActivityPage,
    UnreadActivity,
)
from legato.schemas.base import PageQuery
from legato.services.social.posts import THUMBNAIL_POLYLINE
from legato.services.social.statements import (
    ROW_LIMIT,
    VIEWER_ID,
    AnyRow,
    AnySelect,
    build_page_parameters,
    execute_statement,
    inline_member,
    is_before_cursor,
)
from legato.services.social.user_rows import USER_SUMMARY_COLUMNS, build_user_summary
from legato.services.social.visibility import Id, is_comment_visible, is_user_visible

NO_ID = cast(null(), Uuid)


def select_items(
    kind: ActivityKind,
    actor_id: Id,
    created_at: SQLColumnExpression[datetime | None],
    *,
    drive_id: Id = NO_ID,
    comment_id: Id = NO_ID,
) -> AnySelect:
    return select(
        inline_member(kind).label("kind"),
        actor_id.label("actor_id"),
        created_at.label("created_at"),
        drive_id.label("drive_id"),
        comment_id.label("comment_id"),
    ).where(actor_id != VIEWER_ID)


def select_page(items: AnySelect) -> AnySelect:
    columns = items.selected_columns
    return (
        items.where(is_before_cursor(columns.created_at, columns.actor_id))
        .order_by(columns.created_at.desc(), columns.actor_id.desc())
        .limit(ROW_LIMIT)
    )


SELECT_INCOMING_FOLLOWS = select_items(
    ActivityKind.FOLLOW, Follow.follower_id, Follow.created_at
).where(Follow.followee_id == VIEWER_ID, is_user_visible(Follow.follower_id))

SOURCES = (
    select_items(ActivityKind.LIKE, Like.user_id, Like.created_at, drive_id=Like.drive_id).where(
        Like.drive_owner_id == VIEWER_ID, is_user_visible(Like.user_id)
    ),
    select_items(
        ActivityKind.COMMENT,
        Comment.author_id,
        Comment.created_at,
        drive_id=Comment.drive_id,
        comment_id=Comment.id,
    ).where(Comment.drive_owner_id == VIEWER_ID, is_comment_visible()),
    SELECT_INCOMING_FOLLOWS.where(Follow.accepted_at.is_not(None)),
    select_items(ActivityKind.FOLLOW_ACCEPTED, Follow.followee_id, Follow.accepted_at).where(
        Follow.follower_id == VIEWER_ID,
        Follow.accepted_at > Follow.created_at,
        is_user_visible(Follow.followee_id),
    ),
)

VIEWER = aliased(User, name="viewer")
READ_AT = (
    select(func.coalesce(VIEWER.activity_read_at, VIEWER.created_at))
    .where(VIEWER.id == VIEWER_ID)
    .scalar_subquery()
)

ITEMS = select_page(select(union_all(*map(select_page, SOURCES)).subquery())).subquery("items")

SELECT_ACTIVITY = (
    select(
        ITEMS,
        (ITEMS.c.created_at > READ_AT).label("is_unread"),
        *USER_SUMMARY_COLUMNS,
        THUMBNAIL_POLYLINE.label("thumbnail_polyline"),
        Comment.body,
    )
    .join_from(ITEMS, User, User.id == ITEMS.c.actor_id)
    .outerjoin(Drive, Drive.id == ITEMS.c.drive_id)
    .outerjoin(Comment, Comment.id == ITEMS.c.comment_id)
    .order_by(ITEMS.c.created_at.desc(), ITEMS.c.actor_id.desc())
)

SELECT_HAS_UNREAD = select(
    union_all(
        *(
            source.where(source.selected_columns.created_at > READ_AT)
            for source in (*SOURCES, SELECT_INCOMING_FOLLOWS.where(Follow.accepted_at.is_(None)))
        )
    ).exists()
)

ADVANCE_READ_AT = (
    update(User)
    .where(User.id == VIEWER_ID)
    .values(activity_read_at=func.greatest(User.activity_read_at, bindparam("read_until")))
)


def list_activity(viewer_id: UUID, page: PageQuery) -> ActivityPage:
    rows = execute_statement(
        SELECT_ACTIVITY, viewer_id=viewer_id, **build_page_parameters(page)
    ).all()
    rows, next_cursor = split_page(
        rows, page.limit, lambda row: encode_cursor(row.created_at, row.actor_id)
    )
    return ActivityPage(items=[build_activity(row) for row in rows], next_cursor=next_cursor)


def get_unread_activity(viewer_id: UUID) -> UnreadActivity:
    """A new follow request counts too, although `list_activity` does not list it."""
    has_unread = execute_statement(SELECT_HAS_UNREAD, viewer_id=viewer_id).scalar_one()
    return UnreadActivity(has_unread=has_unread)


def mark_activity_read(viewer_id: UUID, read_until: datetime) -> None:
    execute_statement(
        ADVANCE_READ_AT, viewer_id=viewer_id, read_until=min(read_until, get_utc_now())
    )


def build_activity(row: AnyRow) -> Activity:
    drive = comment = None
    if row.drive_id is not None:
        drive = ActivityDrive(id=row.drive_id, thumbnail_polyline=row.thumbnail_polyline)
    if row.comment_id is not None:
        comment = ActivityComment(id=row.comment_id, body=row.body)
    return Activity(
        id=f"{row.kind}:{row.actor_id}:{row.comment_id or row.drive_id or ''}",
        kind=row.kind,
        actor=build_user_summary(row),
        created_at=row.created_at,
        is_unread=row.is_unread,
        drive=drive,
        comment=comment,
    )
