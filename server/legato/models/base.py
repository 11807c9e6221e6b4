"""The declarative base and the column types that the models share."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Double, Enum, ForeignKey, MetaData, Text, func
from sqlalchemy.orm import DeclarativeBase, mapped_column

from legato.core.clock import get_utc_now

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreatedAt = Annotated[datetime, mapped_column(default=get_utc_now, server_default=func.now())]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        datetime: DateTime(timezone=True),
        float: Double,
        str: Text,
    }


def enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the members' values as text, so that adding a member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def cascade_foreign_key(column: str) -> ForeignKey:
    return ForeignKey(column, ondelete="CASCADE")
