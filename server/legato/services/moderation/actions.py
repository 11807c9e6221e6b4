"""What a moderator can do. Each action that changes something is logged."""

from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from legato.core.clock import get_utc_now
from legato.core.errors import NotFoundError
from legato.core.extensions import db
from legato.models.moderation import (
    ActionKind,
    BlockedTerm,
    ModerationAction,
    Moderator,
    Report,
    ReportStatus,
    ReportTargetType,
)
from legato.models.user import User
from legato.services.moderation.blocked_terms import build_pattern
from legato.services.moderation.targets import Target, find_content
from legato.services.revisions import find_and_lock_user
from legato.services.social.content_hiding import set_comment_hidden, set_drive_hidden


def set_content_hidden(moderator: Moderator, target: Target, *, is_hidden: bool) -> None:
    content = find_content(target)
    if content is None:
        raise NotFoundError(target.type)
    lock_account(content.author_id)
    set_hidden = set_drive_hidden if target.type is ReportTargetType.DRIVE else set_comment_hidden
    if set_hidden(target.id, is_hidden):
        kind = ActionKind.HIDE if is_hidden else ActionKind.RESTORE
        log_action(moderator, kind, content.author_id, target)
    if is_hidden:
        close_open_reports(target)


def suspend_user(moderator: Moderator, user_id: UUID, reason: str) -> None:
    """Requests and socket events read `suspended_at` each time, so the effect is immediate."""
    user = lock_account(user_id)
    user.suspended_at = user.suspended_at or get_utc_now()
    user.suspension_reason = reason
    target = Target(ReportTargetType.USER, user_id)
    close_open_reports(target)
    log_action(moderator, ActionKind.SUSPEND, user_id, target, detail=reason)


def reinstate_user(moderator: Moderator, user_id: UUID) -> None:
    user = lock_account(user_id)
    if user.suspended_at is not None:
        user.suspended_at = None
        user.suspension_reason = None
        log_action(moderator, ActionKind.REINSTATE, user_id, Target(ReportTargetType.USER, user_id))


def dismiss_report(moderator: Moderator, report_id: UUID) -> None:
    report = db.session.get(Report, report_id)
    if report is None:
        raise NotFoundError("report")
    lock_account(report.reported_user_id)
    if db.session.scalar(
        update(Report)
        .filter_by(id=report_id, status=ReportStatus.OPEN)
        .values(status=ReportStatus.DISMISSED)
        .returning(Report.id)
    ):
        target = Target(report.target_type, report.target_id)
        log_action(moderator, ActionKind.DISMISS, report.reported_user_id, target)


def add_blocked_terms(moderator: Moderator, terms: list[str]) -> int:
    """Return the number of terms added; a term that normalises to a listed one is skipped."""
    added_terms = db.session.scalars(
        insert(BlockedTerm).on_conflict_do_nothing().returning(BlockedTerm.term),
        [{"term": term, "pattern": build_pattern(term)} for term in terms],
    ).all()
    for term in added_terms:
        log_action(moderator, ActionKind.ADD_TERM, detail=term)
    return len(added_terms)


def remove_blocked_term(moderator: Moderator, term_id: UUID) -> None:
    statement = delete(BlockedTerm).filter_by(id=term_id).returning(BlockedTerm.term)
    if term := db.session.scalar(statement):
        log_action(moderator, ActionKind.REMOVE_TERM, detail=term)


def lock_account(user_id: UUID) -> User:
    """Every action locks the affected user first, in the same order as account deletion."""
    user = find_and_lock_user(user_id)
    if user is None:
        raise NotFoundError("account")
    return user


def close_open_reports(target: Target) -> None:
    db.session.execute(
        update(Report)
        .filter_by(target_type=target.type, target_id=target.id, status=ReportStatus.OPEN)
        .values(status=ReportStatus.ACTIONED)
    )


def log_action(
    moderator: Moderator,
    kind: ActionKind,
    user_id: UUID | None = None,
    target: Target | None = None,
    *,
    detail: str | None = None,
) -> None:
    db.session.add(
        ModerationAction(
            moderator_name=moderator.username,
            kind=kind,
            user_id=user_id,
            target_type=target.type if target else None,
            target_id=target.id if target else None,
            detail=detail,
        )
    )
