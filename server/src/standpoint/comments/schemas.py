from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from standpoint.core.models import ContentStatus
from standpoint.core.pagination import Page
from standpoint.core.schemas import VISIBLE_TEXT, ApiModel, RequestModel, constrain_text
from standpoint.core.targets import Target, TargetType
from standpoint.users.schemas import UserSummary

MAX_BODY_LENGTH = 1000


class CommentTargetType(StrEnum):
    SPOT = "spot"
    WORK = "work"
    COLLECTION = "collection"
    DYNAMIC = "dynamic"


class CommentTarget(ApiModel):
    target_type: CommentTargetType
    target_id: UUID

    @property
    def target(self) -> Target:
        return Target(TargetType(self.target_type), self.target_id)


class CommentListQuery(CommentTarget):
    cursor: str | None = None


class CommentCreate(CommentTarget, RequestModel):
    id: UUID = Field(default_factory=uuid4)
    body: Annotated[str, constrain_text(MAX_BODY_LENGTH, min_length=1), VISIBLE_TEXT]
    parent_id: UUID | None = Field(
        None, description="The comment to reply to. A reply to a reply joins the same parent."
    )


class CommentDetail(CommentTarget):
    id: UUID
    parent_id: UUID | None
    author_id: UUID
    author: UserSummary
    body: str
    reply_count: int = 0
    status: ContentStatus
    created_at: datetime


class CommentPage(Page[CommentDetail]):
    comment_count: int = Field(description="The target's comments, replies included.")
