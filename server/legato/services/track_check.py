"""Keeps a drive off the leaderboards when its track contradicts its claimed distance.

This is a plausibility check; the analysis itself runs on the device only.
"""

import math
from itertools import islice
from uuid import UUID

from sqlalchemy import select, update

from legato.core.clock import get_utc_now
from legato.core.errors import AccountDeletedError, ApiError
from legato.core.extensions import db
from legato.core.task_queue import REENQUEUE_DELAY, enqueue_after_commit
from legato.core.transactions import commit_transaction
from legato.models.drive import Drive
from legato.services.media.storage import FileVariant, get_file_path
from legato.services.media.track_file import FixColumns, read_fix_columns
from legato.services.revisions import lock_user
from legato.services.social.leaderboard_totals import invalidate_leaderboard_total

CHECK_TRACK_TASK = "drives.check_track"
REENQUEUE_BATCH_SIZE = 500

METRES_PER_DEGREE = 111_195
MICRODEGREES_PER_DEGREE = 1_000_000
MAX_PLAUSIBLE_SPEED_MS = 125
DISTANCE_TOLERANCE_RATIO = 0.1
DISTANCE_TOLERANCE_M = 500


def check_track(drive_id: UUID) -> None:
    is_unchecked = (Drive.id == drive_id) & Drive.track_checked_at.is_(None)
    drive = db.session.execute(
        select(Drive.owner_id, Drive.track_id, Drive.distance_m).where(is_unchecked)
    ).first()
    if drive is None or drive.track_id is None:
        return

    # Reading a large track outlasts the time for which a transaction may be idle.
    commit_transaction()
    is_plausible = is_distance_plausible(drive.owner_id, drive.track_id, drive.distance_m)
    try:
        lock_user(drive.owner_id)
    except AccountDeletedError:
        return
    # The revision stays: devices do not see these columns, and their edits must not become stale.
    db.session.execute(
        update(Drive)
        .where(is_unchecked)
        .values(track_checked_at=get_utc_now(), is_leaderboard_eligible=is_plausible)
    )
    if not is_plausible:
        invalidate_leaderboard_total(drive.owner_id)


def enqueue_unchecked_tracks() -> None:
    for drive_id in db.session.scalars(
        select(Drive.id)
        .where(
            Drive.track_id.is_not(None),
            Drive.track_checked_at.is_(None),
            Drive.created_at < get_utc_now() - REENQUEUE_DELAY,
        )
        .order_by(Drive.created_at)
        .limit(REENQUEUE_BATCH_SIZE)
    ):
        enqueue_after_commit(CHECK_TRACK_TASK, str(drive_id))


def is_distance_plausible(owner_id: UUID, track_id: UUID, claimed_distance_m: float) -> bool:
    """A claim below the track's length gains nothing, and position noise lengthens a track."""
    try:
        with get_file_path(owner_id, track_id, FileVariant.TRACK).open("rb") as file:
            track_distance_m = measure_drivable_distance_m(read_fix_columns(file))
    except (ApiError, FileNotFoundError):
        return False
    tolerance_m = track_distance_m * DISTANCE_TOLERANCE_RATIO + DISTANCE_TOLERANCE_M
    return claimed_distance_m <= track_distance_m + tolerance_m


def measure_drivable_distance_m(fixes: FixColumns) -> float:
    """Sum the steps between fixes, leaving out those that no car could make in their time."""
    distance_m = 0.0
    lat_deg = fixes.lat[0] / MICRODEGREES_PER_DEGREE if fixes.lat else 0.0
    steps = islice(zip(fixes.t, fixes.lat, fixes.lon, strict=True), 1, None)
    for elapsed_ms, lat_delta, lon_delta in steps:
        north_deg = lat_delta / MICRODEGREES_PER_DEGREE
        # The remainder takes the short way across the antimeridian.
        east_deg = math.remainder(lon_delta / MICRODEGREES_PER_DEGREE, 360)
        lat_deg += north_deg
        step_m = METRES_PER_DEGREE * math.hypot(
            north_deg, east_deg * math.cos(math.radians(lat_deg))
        )
        if step_m <= MAX_PLAUSIBLE_SPEED_MS * elapsed_ms / 1000:
            distance_m += step_m
    return distance_m
