"""The stored all-time totals.

A change to a user's drives deletes the user's row in the same transaction, and a periodic task
builds it again. Until then the leaderboard sums that user's drives itself, so it is exact even
while no worker runs. Both sides hold the user's row lock, so a stale sum is never stored.
"""

from uuid import UUID

from sqlalchemy import and_, delete, exists, select, true
from sqlalchemy.dialects.postgresql import insert

from legato.core.transactions import commit_transaction
from legato.models.drive import Drive
from legato.models.enums import DriveSource
from legato.models.leaderboard import LeaderboardTotal
from legato.models.user import User
from legato.services.social.drive_totals import TOTALS_COLUMNS
from legato.services.social.statements import (
    ROW_LIMIT,
    TARGET_USER_ID,
    execute_statement,
    inline_member,
)
from legato.services.social.visibility import is_drive_shared

BUILD_BATCH_SIZE = 200

IS_DRIVE_RANKED = and_(
    is_drive_shared(),
    Drive.source == inline_member(DriveSource.RECORDED),
    Drive.flow_score.is_not(None),
    Drive.is_leaderboard_eligible,
)

LOCK_USER = select(User.id).where(User.id == TARGET_USER_ID).with_for_update(key_share=True)
DELETE_TOTAL = delete(LeaderboardTotal).where(LeaderboardTotal.user_id == TARGET_USER_ID)

LOCK_USERS_WITHOUT_TOTAL = (
    select(User.id)
    .where(~exists().where(LeaderboardTotal.user_id == User.id))
    .limit(ROW_LIMIT)
    .with_for_update(read=True, skip_locked=True)
)

USER_TOTALS = (
    select(*TOTALS_COLUMNS)
    .where(Drive.owner_id == User.id, IS_DRIVE_RANKED)
    .correlate(User)
    .lateral()
)


def invalidate_leaderboard_total(user_id: UUID) -> None:
    """Call in every transaction that adds or deletes a drive or changes `IS_DRIVE_RANKED`."""
    execute_statement(LOCK_USER, target_user_id=user_id)
    execute_statement(DELETE_TOTAL, target_user_id=user_id)


def build_missing_totals() -> None:
    """Commit after each batch, so that no user's writes wait long."""
    while user_ids := lock_next_batch():
        totals = (
            select(User.id, USER_TOTALS)
            .join_from(User, USER_TOTALS, true())
            .where(User.id.in_(user_ids))
        )
        execute_statement(
            insert(LeaderboardTotal)
            .from_select(["user_id", *USER_TOTALS.c.keys()], totals)
            .on_conflict_do_nothing()
        )
        commit_transaction()


def lock_next_batch() -> list[UUID]:
    return list(execute_statement(LOCK_USERS_WITHOUT_TOTAL, row_limit=BUILD_BATCH_SIZE).scalars())
