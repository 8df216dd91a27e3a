"""Attaches the Socket.IO server to the API."""

import socketio
from fastapi import FastAPI

from standpoint.auth.tokens import AuthSessionsRevoked
from standpoint.messages.events import MessageSent, ThreadWasRead
from standpoint.messages.push import SocketPushService
from standpoint.messages.socket_emitter import SocketEmitter
from standpoint.messages.socket_handlers import SocketHandlers
from standpoint.messages.socket_rooms import create_client_manager
from standpoint.notifications.service import NotificationCreated

# Fits the longest message with every character escaped as a JSON surrogate pair.
MAX_PACKET_LENGTH = 32_000


def mount_socket_server(api: FastAPI) -> None:
    settings, database = api.state.settings, api.state.database
    server = socketio.AsyncServer(
        async_mode="asgi",
        # Polling would need sticky sessions between processes.
        transports=["websocket"],
        client_manager=create_client_manager(settings.redis_url),
        # The handshake carries a token and no cookie, so another origin gains no access.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_PACKET_LENGTH,
        # Each connection's events run one at a time, in the order sent.
        async_handlers=False,
    )
    push_service = SocketPushService(server)

    handlers = SocketHandlers(
        server, push_service, database, api.state.rate_limiter, settings.jwt_secret
    )
    server.on("connect", handlers.handle_connect)
    server.on("message:send", handlers.handle_send)
    server.on("message:read", handlers.handle_read)

    emitter = SocketEmitter(server, push_service, database, settings.jwt_secret)
    database.events.subscribe(MessageSent, emitter.emit_message)
    database.events.subscribe(ThreadWasRead, emitter.emit_read_receipt)
    database.events.subscribe(NotificationCreated, emitter.emit_notification)
    database.events.subscribe(AuthSessionsRevoked, emitter.close_revoked_sockets)

    api.router.add_websocket_route("/socket.io/", socketio.ASGIApp(server, socketio_path=None))
