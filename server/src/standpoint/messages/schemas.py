from datetime import datetime
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from standpoint.core.schemas import VISIBLE_TEXT, ApiModel, RequestModel, constrain_text
from standpoint.media.schemas import MediaDetail
from standpoint.users.schemas import UserSummary

MAX_TEXT_LENGTH = 2000
MAX_SEQUENCE = 2**31 - 1

Sequence = Annotated[int, Field(ge=1, le=MAX_SEQUENCE)]


class ThreadCreate(RequestModel):
    user_id: UUID


class ThreadDetail(ApiModel):
    """`peer` is null once the other member has deleted their account."""

    id: UUID
    member_ids: list[UUID]
    peer: UserSummary | None
    can_send: bool
    last_message_at: datetime
    last_text: str | None
    last_sender_id: UUID | None
    last_read_sequence: int
    peer_last_read_sequence: int
    unread_count: int


class MessageCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    text: Annotated[str, constrain_text(MAX_TEXT_LENGTH, min_length=1), VISIBLE_TEXT] | None = None
    image_id: UUID | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if self.text is None and self.image_id is None:
            raise ValueError("text or imageId is required")
        return self


class MessageDetail(ApiModel):
    """Account deletion clears `senderId` and the image. Image URLs are signed and expire."""

    id: UUID
    thread_id: UUID
    sequence: int
    sender_id: UUID | None
    text: str | None
    image_url: str | None
    image: MediaDetail | None
    sent_at: datetime
    read_by: list[UUID]


class ThreadRead(RequestModel):
    sequence: Sequence


class UnreadCounts(ApiModel):
    """The two notification counts stop at 100."""

    messages: int
    system: int
    interactions: int


class SocketMessageCreate(MessageCreate):
    thread_id: UUID


class SocketThreadRead(ThreadRead):
    thread_id: UUID
