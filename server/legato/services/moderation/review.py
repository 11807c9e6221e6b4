"""What the moderation pages read."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import Select, func, or_, select, tuple_
from sqlalchemy.orm import joinedload

from legato.core.errors import NotFoundError
from legato.core.extensions import db
from legato.core.pagination import decode_cursor, encode_cursor, split_page
from legato.models.moderation import BlockedTerm, ModerationAction, Report, ReportStatus
from legato.models.user import User
from legato.services.moderation.targets import Content, Target, find_content

PAGE_SIZE = 20
EARLIER_REPORT_PREVIEW_COUNT = 3

ItemT = TypeVar("ItemT")
EntityT = TypeVar("EntityT", Report, ModerationAction, User)


@dataclass(frozen=True)
class ReviewPage(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class ReportCase:
    report: Report
    content: Content | None
    """The drive or comment as it is now; None if it was deleted or the target is a user."""
    earlier_reports: Sequence[Report]
    earlier_report_count: int


def count_open_reports() -> int:
    statement = select(func.count()).where(Report.status == ReportStatus.OPEN)
    return db.session.execute(statement).scalar_one()


def list_reports_by_status(status: ReportStatus, cursor: str | None) -> ReviewPage[ReportCase]:
    """Open reports are listed oldest first, so that none waits behind newer ones."""
    statement = select(Report).filter_by(status=status)
    return _list_cases(statement, cursor, is_oldest_first=status is ReportStatus.OPEN)


def list_reports_about_user(user_id: UUID, cursor: str | None) -> ReviewPage[ReportCase]:
    return _list_cases(select(Report).filter_by(reported_user_id=user_id), cursor)


def get_snapshot_image(report_id: UUID) -> bytes:
    image = db.session.scalar(select(Report.snapshot_image).filter_by(id=report_id))
    if image is None:
        raise NotFoundError("image")
    return image


def get_account(user_id: UUID) -> User:
    user = db.session.get(User, user_id)
    if user is None:
        raise NotFoundError("account")
    return user


def find_account(nickname_or_email: str) -> User | None:
    key = nickname_or_email.strip().lower()
    return db.session.scalar(select(User).where(or_(User.nickname_key == key, User.email == key)))


def list_suspended_accounts(cursor: str | None) -> ReviewPage[User]:
    return _fetch_page(User, select(User).where(User.suspended_at.is_not(None)), cursor)


def list_actions(cursor: str | None) -> ReviewPage[ModerationAction]:
    statement = select(ModerationAction).options(joinedload(ModerationAction.user))
    return _fetch_page(ModerationAction, statement, cursor)


def list_blocked_terms() -> Sequence[BlockedTerm]:
    return db.session.scalars(select(BlockedTerm).order_by(BlockedTerm.term)).all()


def _list_cases(
    statement: Select[Report], cursor: str | None, *, is_oldest_first: bool = False
) -> ReviewPage[ReportCase]:
    statement = statement.options(joinedload(Report.reporter), joinedload(Report.reported_user))
    page = _fetch_page(Report, statement, cursor, is_oldest_first=is_oldest_first)
    return ReviewPage([_load_case(report) for report in page.items], page.next_cursor)


def _load_case(report: Report) -> ReportCase:
    rows = db.session.execute(
        select(Report, func.count().over())
        .where(
            Report.reported_user_id == report.reported_user_id,
            Report.created_at < report.created_at,
        )
        .order_by(Report.created_at.desc())
        .limit(EARLIER_REPORT_PREVIEW_COUNT)
    ).all()
    return ReportCase(
        report=report,
        content=find_content(Target(report.target_type, report.target_id)),
        earlier_reports=[earlier_report for earlier_report, _ in rows],
        earlier_report_count=rows[0][1] if rows else 0,
    )


def _fetch_page(
    model: type[EntityT],
    statement: Select[EntityT],
    cursor: str | None,
    *,
    is_oldest_first: bool = False,
) -> ReviewPage[EntityT]:
    columns = (model.created_at, model.id)
    if cursor:
        key, cursor_key = tuple_(*columns), tuple(decode_cursor(cursor))
        statement = statement.where(key > cursor_key if is_oldest_first else key < cursor_key)
    ordering = columns if is_oldest_first else [column.desc() for column in columns]
    rows = db.session.scalars(statement.order_by(*ordering).limit(PAGE_SIZE + 1)).all()
    return ReviewPage(*split_page(rows, PAGE_SIZE, lambda r: encode_cursor(r.created_at, r.id)))
