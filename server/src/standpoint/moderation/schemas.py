from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from standpoint.core.models import ContentStatus
from standpoint.core.schemas import ApiModel, RequestModel
from standpoint.core.targets import Target, TargetType
from standpoint.media.schemas import MediaDetail
from standpoint.moderation.models import ReportReason, ReportState
from standpoint.users.schemas import UserSummary


class ReportCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    target_type: TargetType
    target_id: UUID
    reason: ReportReason

    @property
    def target(self) -> Target:
        return Target(self.target_type, self.target_id)


class ReportDetail(ApiModel):
    id: UUID
    reporter_id: UUID
    target_type: TargetType
    target_id: UUID
    reason: ReportReason
    state: ReportState


class ContentPreview(ApiModel):
    """All text and media of the content, since a moderator cannot open it while it is hidden."""

    author: UserSummary
    title: str
    text: str
    media: list[MediaDetail]
    status: ContentStatus
    created_at: datetime


class ReasonCount(ApiModel):
    reason: ReportReason
    count: int


class ReportGroup(ApiModel):
    """The open reports of one target. `id` and `reportedAt` are those of the newest."""

    id: UUID
    target_type: TargetType
    target_id: UUID
    preview: ContentPreview
    reasons: list[ReasonCount]
    report_count: int
    reported_at: datetime
