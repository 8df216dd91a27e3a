"""Turns committed events into what the server sends over Socket.IO."""

from dataclasses import dataclass

import socketio
from pydantic import SecretStr

from standpoint.auth.tokens import AuthSessionsRevoked
from standpoint.core.database import Database
from standpoint.messages.events import MessageSent, ThreadWasRead
from standpoint.messages.push import MessagePush, PushService, ReadReceipt
from standpoint.messages.socket_payloads import encode_payload, get_socket_message
from standpoint.messages.socket_rooms import get_auth_session_room, get_user_room
from standpoint.notifications.service import NotificationCreated


@dataclass(frozen=True)
class SocketEmitter:
    server: socketio.AsyncServer
    push_service: PushService
    database: Database
    secret: SecretStr

    async def emit_message(self, event: MessageSent) -> None:
        async with self.database.open_session() as session:
            message = await get_socket_message(session, event.message_id, self.secret)
        rooms = [get_user_room(event.sender.id), get_user_room(event.recipient.id)]
        await self.server.emit("message:new", encode_payload(message), to=rooms)
        if event.recipient.notify_dm:
            push = MessagePush(
                thread_id=message.thread_id,
                sender_name=event.sender.display_name,
                text=message.text,
            )
            await self.push_service.on_receive(event.recipient.id, push)

    async def emit_read_receipt(self, event: ThreadWasRead) -> None:
        receipt = ReadReceipt.model_validate(event)
        await self.push_service.on_open(receipt)
        if event.peer_id is not None:
            room = get_user_room(event.peer_id)
            await self.server.emit("message:read", encode_payload(receipt), to=room)

    async def emit_notification(self, event: NotificationCreated) -> None:
        payload = {"id": str(event.notification_id), "kind": event.kind}
        await self.server.emit("notification:new", payload, to=get_user_room(event.user_id))

    async def close_revoked_sockets(self, event: AuthSessionsRevoked) -> None:
        for auth_session_id in event.auth_session_ids:
            await self.server.close_room(get_auth_session_room(auth_session_id))
