from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from standpoint.core.models import Base, PrimaryKey, Timestamp
from standpoint.core.targets import (
    TARGET_COUNT_SQL,
    TargetColumns,
    TargetType,
    create_target_indexes,
)


class ReportReason(StrEnum):
    SPAM = "spam"
    ABUSE = "abuse"
    WRONG_INFO = "wrong_info"
    OTHER = "other"


class ReportState(StrEnum):
    OPEN = "open"
    HIDDEN = "hidden"
    DISMISSED = "dismissed"


IS_OPEN_SQL = text(f"state = '{ReportState.OPEN}'")


class Report(TargetColumns, Base):
    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint(f"{TARGET_COUNT_SQL} = 1", name="one_target"),
        Index(
            None,
            "target_id",
            "target_type",
            "reporter_id",
            unique=True,
            postgresql_where=IS_OPEN_SQL,
        ),
        Index(None, "created_at", "id", postgresql_where=IS_OPEN_SQL),
        *create_target_indexes(),
    )

    id: Mapped[PrimaryKey]
    # A report outlives its reporter's account, so that the content that it hid is still reviewed.
    reporter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # These two repeat the target's foreign key in the form by which the queue groups reports.
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID]
    reason: Mapped[ReportReason]
    state: Mapped[ReportState] = mapped_column(insert_default=ReportState.OPEN)
    created_at: Mapped[Timestamp]

    @classmethod
    def match_open(cls) -> ColumnElement[bool]:
        # An inline literal lets a prepared statement use the partial indexes.
        return cls.state == literal_column(f"'{ReportState.OPEN}'")
