from datetime import timedelta

from legato.core.task_queue import define_task
from legato.services.social.leaderboard_totals import build_missing_totals
from legato.services.social.socket_connections import delete_expired_connections


@define_task("social.build_leaderboard_totals", interval=timedelta(minutes=1))
def build_leaderboard_totals() -> None:
    build_missing_totals()


@define_task("social.prune_socket_connections", interval=timedelta(minutes=15))
def prune_socket_connections() -> None:
    delete_expired_connections()
