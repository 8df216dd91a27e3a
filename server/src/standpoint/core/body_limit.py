"""Limits the size of a JSON request body.

FastAPI's `max_body_size` answers in plain text and without CORS headers. This middleware raises
from `receive` instead, so that the error handlers build the usual body.
"""

from collections.abc import Collection

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 1024 * 1024


def check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        raise HTTPException(413, f"request body must be at most {MAX_BODY_BYTES} bytes")


class BodyLimitMiddleware:
    """The routes at `exempt_paths` stream their body, and enforce a limit of their own."""

    def __init__(self, app: ASGIApp, exempt_paths: Collection[str]) -> None:
        self._app = app
        self._exempt_paths = exempt_paths

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or self._is_exempt(scope):
            await self._app(scope, receive, send)
            return

        declared_byte_count = int(Headers(scope=scope).get("Content-Length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_body_size(declared_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(received_byte_count)
            return message

        await self._app(scope, receive_within_limit, send)

    def _is_exempt(self, scope: Scope) -> bool:
        return scope["path"].removeprefix(scope.get("root_path", "")) in self._exempt_paths
