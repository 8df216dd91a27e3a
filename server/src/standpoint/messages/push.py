"""The server's side of push. No vendor is involved: a push is an event on an open socket."""

from typing import Literal, Protocol
from uuid import UUID

import socketio

from standpoint.core.schemas import ApiModel
from standpoint.messages.socket_payloads import encode_payload
from standpoint.messages.socket_rooms import get_user_room
from standpoint.notifications.models import NotificationKind


class MessagePush(ApiModel):
    """`text` is null for a message that is only an image."""

    kind: Literal[NotificationKind.FOLLOW_DM] = NotificationKind.FOLLOW_DM
    thread_id: UUID
    sender_name: str
    text: str | None


class ReadReceipt(ApiModel):
    thread_id: UUID
    reader_id: UUID
    sequence: int


class PushService(Protocol):
    async def register(self, user_id: UUID, device_id: str) -> None:
        """Deliver the pushes of `user_id` to `device_id` from now on."""

    async def on_receive(self, user_id: UUID, push: MessagePush) -> None:
        """Announce a direct message on the devices of `user_id`."""

    async def on_open(self, receipt: ReadReceipt) -> None:
        """Withdraw a thread's pushes from its reader's devices."""


class SocketPushService:
    """A device id is a Socket.IO session id."""

    def __init__(self, server: socketio.AsyncServer) -> None:
        self._server = server

    async def register(self, user_id: UUID, device_id: str) -> None:
        await self._server.enter_room(device_id, get_user_room(user_id))

    async def on_receive(self, user_id: UUID, push: MessagePush) -> None:
        await self._server.emit("notification:new", encode_payload(push), to=get_user_room(user_id))

    async def on_open(self, receipt: ReadReceipt) -> None:
        await self._server.emit(
            "message:read", encode_payload(receipt), to=get_user_room(receipt.reader_id)
        )
