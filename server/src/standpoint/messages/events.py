from dataclasses import dataclass
from uuid import UUID

from standpoint.users.models import User


@dataclass(frozen=True)
class MessageSent:
    message_id: UUID
    sender: User
    recipient: User


@dataclass(frozen=True)
class ThreadWasRead:
    thread_id: UUID
    reader_id: UUID
    peer_id: UUID | None
    sequence: int
