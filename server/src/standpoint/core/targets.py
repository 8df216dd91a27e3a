"""References from one row to any of several kinds of content."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column


class TargetType(StrEnum):
    SPOT = "spot"
    WORK = "work"
    COLLECTION = "collection"
    DYNAMIC = "dynamic"
    COMMENT = "comment"


@dataclass(frozen=True)
class Target:
    type: TargetType
    id: UUID

    @property
    def column_values(self) -> dict[str, UUID]:
        """The foreign key of this target, as keyword arguments for a `TargetColumns` model."""
        return {f"{self.type}_id": self.id}


def create_target_column(table_name: str) -> Mapped[UUID | None]:
    return mapped_column(ForeignKey(f"{table_name}.id", ondelete="CASCADE"))


class TargetColumns:
    """One nullable foreign key per target type, so that the database cascades deletions."""

    spot_id: Mapped[UUID | None] = create_target_column("spots")
    work_id: Mapped[UUID | None] = create_target_column("works")
    collection_id: Mapped[UUID | None] = create_target_column("collections")
    dynamic_id: Mapped[UUID | None] = create_target_column("dynamics")
    comment_id: Mapped[UUID | None] = create_target_column("comments")

    @property
    def target(self) -> Target | None:
        for target_type in TargetType:
            if target_id := getattr(self, f"{target_type}_id"):
                return Target(target_type, target_id)
        return None

    @classmethod
    def match_target(cls, target: Target) -> ColumnElement[bool]:
        column: ColumnElement[UUID] = getattr(cls, f"{target.type}_id")
        return column == target.id


TARGET_COUNT_SQL = "num_nonnulls(spot_id, work_id, collection_id, dynamic_id, comment_id)"


def create_target_indexes(*trailing_columns: str, unique: bool = False) -> list[Index]:
    """Return one partial index per target column, followed by `trailing_columns`."""
    return [
        Index(
            None,
            f"{target_type}_id",
            *trailing_columns,
            unique=unique,
            postgresql_where=text(f"{target_type}_id IS NOT NULL"),
        )
        for target_type in TargetType
    ]
