from enum import StrEnum

from sqlalchemy.orm import Mapped

from standpoint.core.models import (
    Base,
    Counter,
    OptionalText,
    PrimaryKey,
    Status,
    Timestamp,
    UserKey,
)


class ItemKind(StrEnum):
    SPOT = "spot"
    WORK = "work"


class Collection(Base):
    __tablename__ = "collections"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UserKey]
    title: Mapped[str]
    description: Mapped[OptionalText]
    item_kind: Mapped[ItemKind]
    save_count: Mapped[Counter]
    comment_count: Mapped[Counter]
    status: Mapped[Status]
    created_at: Mapped[Timestamp]
