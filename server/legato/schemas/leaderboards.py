from datetime import date

from pydantic import Field

from legato.schemas.base import QuerySchema, Schema
from legato.schemas.fields import TimeZoneName
from legato.schemas.users import DriveTotals, UserSummary


class WeeklyLeaderboardQuery(QuerySchema):
    # flask-openapi3 rejects a list of examples on a query parameter.
    time_zone: TimeZoneName = Field(examples=None)


class LeaderboardEntry(Schema):
    rank: int
    user: UserSummary
    totals: DriveTotals


class Leaderboard(Schema):
    """`entries` holds the first 100 ranks; `viewerEntry` is the viewer's, whatever its rank."""

    entries: list[LeaderboardEntry]
    viewer_entry: LeaderboardEntry


class WeeklyLeaderboard(Leaderboard):
    """`weekStart` and `weekEnd` are the Monday and the Sunday in the requested time zone."""

    week_start: date
    week_end: date
