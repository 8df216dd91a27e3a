from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, func, text
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship, synonym

from standpoint.core.models import (
    Base,
    Counter,
    OptionalText,
    PrimaryKey,
    Status,
    Timestamp,
    UserKey,
)
from standpoint.core.targets import create_target_column
from standpoint.users.models import User

MAX_ITEM_COUNT = 200


class ItemKind(StrEnum):
    SPOT = "spot"
    WORK = "work"


class Collection(Base):
    __tablename__ = "collections"
    __table_args__ = (Index(None, "created_at", "id"), Index(None, "owner_id", "created_at", "id"))

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UserKey]
    title: Mapped[str]
    description: Mapped[OptionalText]
    item_kind: Mapped[ItemKind]
    save_count: Mapped[Counter]
    comment_count: Mapped[Counter]
    status: Mapped[Status]
    created_at: Mapped[Timestamp]

    # Code that handles every kind of content reads the owner under this name.
    author_id: Mapped[UUID] = synonym("owner_id")
    owner: Mapped[User] = relationship(lazy="raise")


class CollectionItem(Base):
    __tablename__ = "collection_items"
    __table_args__ = (
        CheckConstraint("num_nonnulls(spot_id, work_id) = 1", name="one_target"),
        CheckConstraint(f"position BETWEEN 0 AND {MAX_ITEM_COUNT - 1}", name="item_limit"),
        *(
            Index(
                None,
                column,
                "collection_id",
                unique=True,
                postgresql_where=text(f"{column} IS NOT NULL"),
            )
            for column in ("spot_id", "work_id")
        ),
    )

    collection_id: Mapped[UUID] = mapped_column(
        ForeignKey("collections.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    spot_id: Mapped[UUID | None] = create_target_column("spots")
    work_id: Mapped[UUID | None] = create_target_column("works")
    item_id: Mapped[UUID] = column_property(func.coalesce(spot_id, work_id))


class CollectionTerm(Base):
    """The normalised title from one word start on. Position 0 is the whole title."""

    __tablename__ = "collection_terms"
    __table_args__ = (
        Index(
            "ix_collection_terms_title", "term", "collection_id", postgresql_where="position = 0"
        ),
        Index(
            "ix_collection_terms_inner", "term", "collection_id", postgresql_where="position > 0"
        ),
    )

    collection_id: Mapped[UUID] = mapped_column(
        ForeignKey("collections.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    term: Mapped[str] = mapped_column(Text(collation="C"))
