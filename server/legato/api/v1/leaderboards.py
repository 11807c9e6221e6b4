from legato.api.current_user import get_current_user
from legato.api.routing import Router
from legato.schemas.leaderboards import Leaderboard, WeeklyLeaderboard, WeeklyLeaderboardQuery
from legato.services.social import leaderboards

router = Router("leaderboards")


@router.get("/leaderboards/weekly")
def get_weekly_leaderboard(query: WeeklyLeaderboardQuery) -> WeeklyLeaderboard:
    return leaderboards.get_weekly_leaderboard(get_current_user(), query.time_zone)


@router.get("/leaderboards/all-time")
def get_all_time_leaderboard() -> Leaderboard:
    return leaderboards.get_all_time_leaderboard(get_current_user())
