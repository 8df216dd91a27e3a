from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from standpoint.core.models import Base, PrimaryKey, Timestamp
from standpoint.users.models import User

FieldValues = dict[str, str | int | float | None]


class SpotRevision(Base):
    """One edit of a spot. `before` and `after` are keyed by the changed `Spot` attributes."""

    __tablename__ = "spot_revisions"
    __table_args__ = (UniqueConstraint("spot_id", "number"),)

    id: Mapped[PrimaryKey]
    spot_id: Mapped[UUID] = mapped_column(ForeignKey("spots.id", ondelete="CASCADE"))
    # The value of `Spot.revision` after this edit.
    number: Mapped[int]
    editor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    before: Mapped[FieldValues] = mapped_column(JSONB)
    after: Mapped[FieldValues] = mapped_column(JSONB)
    # Set when this revision is a moderator's revert of an earlier one.
    reverted_number: Mapped[int | None]
    created_at: Mapped[Timestamp]

    editor: Mapped[User | None] = relationship(lazy="raise")
