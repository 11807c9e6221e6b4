"""Reports sent from the app. A report's row also hides its target from the reporter."""

from uuid import UUID

from sqlalchemy import select

from legato.core.errors import ErrorCode, FieldError, NotFoundError
from legato.core.extensions import db
from legato.models.moderation import Report, ReportStatus
from legato.models.user import User
from legato.schemas.reports import ReportSubmission
from legato.services.media.storage import FileVariant, get_file_path
from legato.services.moderation.snapshots import Snapshot, take_snapshot
from legato.services.moderation.targets import Target
from legato.services.revisions import lock_user


def create_report(reporter_id: UUID, body: ReportSubmission) -> None:
    """Repeating a report that is still open adds nothing, so the app can retry safely."""
    lock_user(reporter_id)
    submitted_values = {
        "reporter_id": reporter_id,
        "target_type": body.target_type,
        "target_id": body.target_id,
        "reason": body.reason,
        "note": body.note or None,
        "status": ReportStatus.OPEN,
    }
    if db.session.scalar(select(Report.id).filter_by(**submitted_values)):
        return

    snapshot = take_snapshot(reporter_id, Target(body.target_type, body.target_id))
    if snapshot is None or not lock_against_deletion(snapshot.author_id):
        raise NotFoundError(body.target_type)
    if snapshot.author_id == reporter_id:
        message = "targetId must not be the reporter or the reporter's content."
        raise FieldError(ErrorCode.VALIDATION_FAILED, "targetId", message)
    db.session.add(
        Report(
            **submitted_values,
            reported_user_id=snapshot.author_id,
            snapshot_fields=snapshot.fields,
            snapshot_image=read_thumbnail(snapshot),
        )
    )


def lock_against_deletion(user_id: UUID) -> bool:
    """Return False if the account has already been deleted."""
    statement = select(User.id).filter_by(id=user_id).with_for_update(read=True, key_share=True)
    return db.session.scalar(statement) is not None


def read_thumbnail(snapshot: Snapshot) -> bytes | None:
    if snapshot.image_id is None:
        return None
    try:
        path = get_file_path(snapshot.author_id, snapshot.image_id, FileVariant.THUMBNAIL)
        return path.read_bytes()
    except FileNotFoundError:
        return None
