"""Direct database access, for state that the API does not expose or cannot produce."""

from datetime import timedelta
from pathlib import Path
from typing import Any

from sqlalchemy import ColumnElement, func, select, update

from legato.core.clock import get_utc_now
from legato.core.extensions import db
from legato.core.settings import get_settings
from legato.models.base import Base


def count_rows(model: type[Base], *conditions: ColumnElement[bool]) -> int:
    return db.session.scalar(select(func.count()).select_from(model).where(*conditions)) or 0


def update_all_rows(model: type[Base], **columns: Any) -> None:
    db.session.execute(update(model).values(**columns))
    db.session.commit()


def backdate_all_rows(model: type[Base], column_name: str, age: timedelta) -> None:
    update_all_rows(model, **{column_name: get_utc_now() - age})


def list_media_files() -> list[Path]:
    return [path for path in get_settings().media_directory.rglob("*") if path.is_file()]
