"""The feed: the shared drives of the viewer and of followed users, newest first.

Two searches find the ids of a page, and one statement holds both:

- Scanning the newest drives of all users is fastest when the viewer's authors wrote many of them.
  It is unbounded when they wrote few, so it stops after a window proportional to their number.
- Merging each author's newest drives costs one index lookup per author. It runs only when the
  scan did not fill the page.

The cost is therefore linear in the number of followed users and independent of the table's size,
without relying on the planner's estimates for a particular viewer.
"""

from uuid import UUID

from sqlalchemy import func, select, true, union_all

from legato.models.drive import Drive
from legato.models.moderation import ReportTargetType
from legato.models.social import Follow
from legato.schemas.base import PageQuery
from legato.schemas.posts import PostCardPage
from legato.services.social.posts import SELECT_VISIBLE_CARDS, fetch_card_page
from legato.services.social.statements import ROW_LIMIT, VIEWER_ID, AnySelect, is_before_cursor
from legato.services.social.visibility import (
    has_reported,
    is_drive_shared,
    is_user_listed,
)

# Scanning this many index entries costs about as much as one author's lookup.
SCANNED_DRIVES_PER_AUTHOR = 10


def select_newest(statement: AnySelect) -> AnySelect:
    columns = statement.selected_columns
    return statement.order_by(columns.started_at.desc(), columns.id.desc()).limit(ROW_LIMIT)


# These searches only narrow the candidates; `SELECT_VISIBLE_CARDS` decides what is returned. They
# skip what it would reject, so that a page is never short. A block has already removed the follow.
AUTHORS = union_all(
    select(Follow.followee_id.label("id")).where(
        Follow.follower_id == VIEWER_ID,
        Follow.accepted_at.is_not(None),
        is_user_listed(Follow.followee_id),
    ),
    select(VIEWER_ID),
).cte("authors")

SELECT_CANDIDATES = select(Drive.id, Drive.started_at).where(
    is_drive_shared(),
    is_before_cursor(Drive.started_at, Drive.id),
    ~has_reported(VIEWER_ID, ReportTargetType.DRIVE, Drive.id),
)

WINDOW = (
    select_newest(SELECT_CANDIDATES.add_columns(Drive.owner_id))
    .limit(select(func.count() * SCANNED_DRIVES_PER_AUTHOR).select_from(AUTHORS).scalar_subquery())
    .subquery("scan_window")
)
# IS TRUE keeps the planner from making this a join, which would lose the index order and with it
# the early stop.
IS_BY_AUTHOR = WINDOW.c.owner_id.in_(select(AUTHORS.c.id)).is_(True)
SCANNED = select_newest(select(WINDOW.c.id, WINDOW.c.started_at).where(IS_BY_AUTHOR)).cte("scanned")

AUTHOR_DRIVES = (
    select_newest(SELECT_CANDIDATES.where(Drive.owner_id == AUTHORS.c.id))
    .correlate(AUTHORS)
    .lateral("author_drives")
)
MERGED = select_newest(select(AUTHOR_DRIVES).join_from(AUTHORS, AUTHOR_DRIVES, true())).subquery(
    "merged"
)

IS_SCAN_COMPLETE = (
    select(func.count()).select_from(SCANNED).correlate(None).scalar_subquery() == ROW_LIMIT
)
PAGE_IDS = union_all(
    select(SCANNED.c.id).where(IS_SCAN_COMPLETE), select(MERGED.c.id).where(~IS_SCAN_COMPLETE)
).scalar_subquery()

SELECT_FEED = SELECT_VISIBLE_CARDS.where(Drive.id == func.any(func.array(PAGE_IDS))).order_by(
    Drive.started_at.desc(), Drive.id.desc()
)


def get_feed(viewer_id: UUID, page: PageQuery) -> PostCardPage:
    return fetch_card_page(SELECT_FEED, page, viewer_id=viewer_id)
