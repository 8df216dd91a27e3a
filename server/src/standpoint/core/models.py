"""Declarative base and the column types that every domain shares."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column

from standpoint.core.clock import get_current_time


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 - SQLAlchemy reads this class attribute once.
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=24,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class ContentStatus(StrEnum):
    ACTIVE = "active"
    HIDDEN = "hidden"
    DELETED = "deleted"


PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, insert_default=uuid4)]
Timestamp = Annotated[datetime, mapped_column(insert_default=get_current_time)]
Counter = Annotated[int, mapped_column(insert_default=0, server_default="0")]
Status = Annotated[ContentStatus, mapped_column(insert_default=ContentStatus.ACTIVE)]
OptionalText = Annotated[str, mapped_column(insert_default="", server_default="")]
UserKey = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
