from sqlalchemy.orm import Mapped

from standpoint.core.models import Base, PrimaryKey, Status, Timestamp, UserKey


class Comment(Base):
    __tablename__ = "comments"

    id: Mapped[PrimaryKey]
    author_id: Mapped[UserKey]
    body: Mapped[str]
    status: Mapped[Status]
    created_at: Mapped[Timestamp]
