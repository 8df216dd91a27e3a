from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from standpoint.core.models import Base, PrimaryKey, Status, Timestamp, UserKey
from standpoint.core.targets import Target, TargetType, create_target_column
from standpoint.users.models import User

COMMENTABLE_TYPES = (TargetType.SPOT, TargetType.WORK, TargetType.COLLECTION, TargetType.DYNAMIC)


class Comment(Base):
    """A reply has the target of its parent, and its parent is never a reply."""

    __tablename__ = "comments"
    __table_args__ = (
        CheckConstraint(
            "num_nonnulls(spot_id, work_id, collection_id, dynamic_id) = 1", name="one_target"
        ),
        *(
            Index(None, column, "created_at", "id", postgresql_where=text(f"{column} IS NOT NULL"))
            for column in ("spot_id", "work_id", "collection_id", "dynamic_id", "parent_id")
        ),
    )

    id: Mapped[PrimaryKey]
    author_id: Mapped[UserKey] = mapped_column(index=True)
    spot_id: Mapped[UUID | None] = create_target_column("spots")
    work_id: Mapped[UUID | None] = create_target_column("works")
    collection_id: Mapped[UUID | None] = create_target_column("collections")
    dynamic_id: Mapped[UUID | None] = create_target_column("dynamics")
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("comments.id", ondelete="CASCADE"))
    body: Mapped[str]
    status: Mapped[Status]
    created_at: Mapped[Timestamp]

    author: Mapped[User] = relationship(lazy="raise")

    @property
    def target_type(self) -> TargetType:
        return next(type_ for type_ in COMMENTABLE_TYPES if getattr(self, f"{type_}_id"))

    @property
    def target_id(self) -> UUID:
        target_id: UUID = getattr(self, f"{self.target_type}_id")
        return target_id

    @property
    def target(self) -> Target:
        return Target(self.target_type, self.target_id)

    @classmethod
    def get_target_column(cls, target_type: TargetType) -> ColumnElement[UUID]:
        column: ColumnElement[UUID] = getattr(cls, f"{target_type}_id")
        return column

    @classmethod
    def match_target(cls, target: Target) -> ColumnElement[bool]:
        return cls.get_target_column(target.type) == target.id
