"""Leaderboards of the viewer and the viewer's mutual followers, ranked by distance."""

from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import and_, bindparam, exists, func, or_, select, true, union_all

from legato.core.clock import get_utc_now
from legato.core.errors import AccountDeletedError
from legato.models.drive import Drive
from legato.models.leaderboard import LeaderboardTotal
from legato.models.moderation import Report, ReportTargetType
from legato.models.social import Follow
from legato.models.user import User
from legato.schemas.leaderboards import Leaderboard, LeaderboardEntry, WeeklyLeaderboard
from legato.services.authentication import CurrentUser
from legato.services.social.drive_totals import TOTALS_COLUMNS, build_drive_totals
from legato.services.social.leaderboard_totals import IS_DRIVE_RANKED
from legato.services.social.statements import (
    ROW_LIMIT,
    VIEWER_ID,
    AnySelect,
    execute_statement,
    inline_member,
)
from legato.services.social.user_rows import (
    USER_SUMMARY_COLUMNS,
    build_user_summary,
    require_nickname,
)
from legato.services.social.visibility import is_drive_visible, is_following, is_user_visible

MAX_ENTRY_COUNT = 100

MEMBERS = union_all(
    select(Follow.followee_id.label("id")).where(
        Follow.follower_id == VIEWER_ID,
        Follow.accepted_at.is_not(None),
        is_following(Follow.followee_id, VIEWER_ID),
        is_user_visible(Follow.followee_id),
    ),
    select(VIEWER_ID),
).subquery("members")

SELECT_MEMBERS = select(*USER_SUMMARY_COLUMNS).join_from(MEMBERS, User, User.id == MEMBERS.c.id)

SUM_MEMBER_DRIVES = (
    select(*TOTALS_COLUMNS)
    .where(Drive.owner_id == MEMBERS.c.id, IS_DRIVE_RANKED, is_drive_visible())
    .correlate_except(Drive)
)


def select_ranked(member_totals: AnySelect) -> AnySelect:
    """Equal distances are ranked by average score, then by nickname."""
    totals = member_totals.selected_columns
    order = (totals.distance_km.desc(), totals.avg_score.desc().nulls_last(), User.nickname_key)
    ranked = member_totals.add_columns(func.row_number().over(order_by=order).label("rank"))
    rows = ranked.subquery("ranked")
    return (
        select(rows)
        .where(or_(rows.c.rank <= ROW_LIMIT, rows.c.user_id == VIEWER_ID))
        .order_by(rows.c.rank)
    )


WEEK_TOTALS = SUM_MEMBER_DRIVES.where(
    Drive.started_at >= bindparam("starts_at"), Drive.started_at < bindparam("ends_at")
).lateral("week_totals")

SELECT_WEEKLY = select_ranked(SELECT_MEMBERS.add_columns(WEEK_TOTALS).join(WEEK_TOTALS, true()))

# A mutual follower sees every ranked drive except those that they reported themselves, so the
# stored total is right unless there is such a report.
HAS_REPORTED_MEMBER_DRIVE = exists().where(
    Report.reporter_id == VIEWER_ID,
    Report.target_type == inline_member(ReportTargetType.DRIVE),
    Report.reported_user_id == LeaderboardTotal.user_id,
)
UNSTORED_TOTALS = SUM_MEMBER_DRIVES.where(LeaderboardTotal.user_id.is_(None)).lateral("unstored")

SELECT_ALL_TIME = select_ranked(
    SELECT_MEMBERS.add_columns(
        *(
            func.coalesce(LeaderboardTotal.__table__.c[name], column).label(name)
            for name, column in UNSTORED_TOTALS.c.items()
        )
    )
    .outerjoin(
        LeaderboardTotal,
        and_(LeaderboardTotal.user_id == MEMBERS.c.id, ~HAS_REPORTED_MEMBER_DRIVE),
    )
    .join(UNSTORED_TOTALS, true())
)


def get_weekly_leaderboard(viewer: CurrentUser, time_zone_name: str) -> WeeklyLeaderboard:
    """The week runs between two local Monday midnights, so a clock change alters its length."""
    require_nickname(viewer)
    time_zone = ZoneInfo(time_zone_name)
    today = get_utc_now().astimezone(time_zone).date()
    monday = today - timedelta(days=today.weekday())
    leaderboard = fetch_leaderboard(
        SELECT_WEEKLY,
        viewer.id,
        starts_at=datetime.combine(monday, time.min, time_zone),
        ends_at=datetime.combine(monday + timedelta(weeks=1), time.min, time_zone),
    )
    return WeeklyLeaderboard(
        **dict(leaderboard), week_start=monday, week_end=monday + timedelta(days=6)
    )


def get_all_time_leaderboard(viewer: CurrentUser) -> Leaderboard:
    require_nickname(viewer)
    return fetch_leaderboard(SELECT_ALL_TIME, viewer.id)


def fetch_leaderboard(statement: AnySelect, viewer_id: UUID, **parameters: object) -> Leaderboard:
    rows = execute_statement(
        statement, viewer_id=viewer_id, row_limit=MAX_ENTRY_COUNT, **parameters
    )
    entries = [
        LeaderboardEntry(
            rank=row.rank, user=build_user_summary(row), totals=build_drive_totals(row)
        )
        for row in rows
    ]
    viewer_entry = next((entry for entry in entries if entry.user.id == viewer_id), None)
    if viewer_entry is None:
        raise AccountDeletedError
    return Leaderboard(entries=entries[:MAX_ENTRY_COUNT], viewer_entry=viewer_entry)
