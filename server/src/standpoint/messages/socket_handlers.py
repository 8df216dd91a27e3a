"""Handles what clients send over Socket.IO."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Annotated

import socketio
from pydantic import BaseModel, SecretStr, StringConstraints, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.auth.tokens import Authentication, authenticate_token
from standpoint.core.database import Database
from standpoint.core.errors import AppError, UnauthenticatedError
from standpoint.core.rate_limits import RateLimiter
from standpoint.core.unhandled_errors import report_unhandled_error
from standpoint.messages import service
from standpoint.messages.push import PushService
from standpoint.messages.schemas import SocketMessageCreate, SocketThreadRead
from standpoint.messages.socket_payloads import Payload, encode_payload, get_socket_message
from standpoint.messages.socket_rooms import get_auth_session_room
from standpoint.users.models import User

HANDSHAKE_RATE_LIMIT = "60/minute"
EVENT_RATE_LIMIT = "300/minute"

EventAction = Callable[[AsyncSession, User, object], Awaitable[Payload]]


class Handshake(BaseModel):
    token: Annotated[str, StringConstraints(max_length=1000)]


def describe_error(error: Exception) -> Payload:
    """Return the `{code, message}` body that the HTTP API uses for the same failure."""
    if isinstance(error, ValidationError):
        message = "; ".join(f"{list(detail['loc'])}: {detail['msg']}" for detail in error.errors())
        return {"code": "invalid_input", "message": message}
    app_error = error if isinstance(error, AppError) else report_unhandled_error(error)
    return {"code": app_error.code, "message": app_error.message}


@dataclass(frozen=True)
class SocketHandlers:
    server: socketio.AsyncServer
    push_service: PushService
    database: Database
    rate_limiter: RateLimiter
    secret: SecretStr

    async def handle_connect(self, sid: str, _environ: object, auth: object) -> None:
        try:
            await self._admit_client(sid, auth)
        except Exception as error:
            body = describe_error(error)
            raise socketio.exceptions.ConnectionRefusedError(body["message"], body) from error

    async def handle_send(self, sid: str, payload: object = None, *_: object) -> Payload:
        return await self._acknowledge_event(sid, self._send_message, payload)

    async def handle_read(self, sid: str, payload: object = None, *_: object) -> Payload:
        return await self._acknowledge_event(sid, self._mark_thread_read, payload)

    async def _authenticate_token(self, token: str) -> Authentication:
        async with self.database.open_session() as session:
            return await authenticate_token(session, token, self.secret)

    async def _admit_client(self, sid: str, auth: object) -> None:
        try:
            token = Handshake.model_validate(auth).token
        except ValidationError as error:
            raise UnauthenticatedError("handshake auth must be {token}") from error
        authentication = await self._authenticate_token(token)
        user_id = authentication.user.id
        await self.rate_limiter.consume(HANDSHAKE_RATE_LIMIT, "handshakes", str(user_id))
        await self.server.enter_room(sid, get_auth_session_room(authentication.auth_session_id))
        # A revocation that committed before `sid` entered that room did not disconnect it.
        await self._authenticate_token(token)
        await self.server.save_session(sid, {"token": token, "user_id": str(user_id)})
        await self.push_service.register(user_id, sid)

    async def _acknowledge_event(self, sid: str, action: EventAction, payload: object) -> Payload:
        """Run `action` in one transaction; return `{data}` after its commit, or `{error}`."""
        client = await self.server.get_session(sid)
        try:
            await self.rate_limiter.consume(EVENT_RATE_LIMIT, "socket_events", client["user_id"])
            async with self.database.open_session() as session:
                authentication = await authenticate_token(session, client["token"], self.secret)
                data = await action(session, authentication.user, payload)
        except Exception as error:
            return {"error": describe_error(error)}
        return {"data": data}

    async def _send_message(self, session: AsyncSession, user: User, payload: object) -> Payload:
        body = SocketMessageCreate.model_validate(payload)
        await service.limit_message_rate(self.rate_limiter, user.id)
        await service.send_message(session, body.thread_id, user, body)
        return encode_payload(await get_socket_message(session, body.id, self.secret))

    async def _mark_thread_read(
        self, session: AsyncSession, user: User, payload: object
    ) -> Payload:
        body = SocketThreadRead.model_validate(payload)
        await service.mark_thread_read(session, body.thread_id, user.id, body.sequence)
        return {}
