from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped

from standpoint.core.models import Base, PrimaryKey, Timestamp, UserKey
from standpoint.core.targets import TARGET_COUNT_SQL, TargetColumns, create_target_indexes


class Like(TargetColumns, Base):
    __tablename__ = "likes"
    __table_args__ = (
        CheckConstraint(f"{TARGET_COUNT_SQL} = 1", name="one_target"),
        Index(None, "user_id"),
        *create_target_indexes("user_id", unique=True),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserKey]
    created_at: Mapped[Timestamp]


class Save(TargetColumns, Base):
    __tablename__ = "saves"
    __table_args__ = (
        CheckConstraint(f"{TARGET_COUNT_SQL} = 1", name="one_target"),
        Index(None, "user_id", "created_at", "id"),
        *create_target_indexes("user_id", unique=True),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserKey]
    created_at: Mapped[Timestamp]
