"""Room names, and the client managers that keep the rooms."""

from uuid import UUID

import socketio


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_auth_session_room(auth_session_id: UUID) -> str:
    return f"auth-session:{auth_session_id}"


class DisconnectingManager(socketio.AsyncManager):  # type: ignore[misc] # socketio has no types.
    """Closing a room disconnects its clients, instead of only removing them from it."""

    async def close_room(self, room: str, namespace: str) -> None:
        for sid, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(sid, namespace, ignore_queue=True)


class DisconnectingRedisManager(socketio.AsyncRedisManager, DisconnectingManager):  # type: ignore[misc] # As above.
    """Relays `close_room` through Redis to the `DisconnectingManager` of every process."""


def create_client_manager(redis_url: str | None) -> DisconnectingManager:
    return DisconnectingRedisManager(redis_url) if redis_url else DisconnectingManager()
