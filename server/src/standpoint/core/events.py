"""In-process events, delivered only after the transaction that recorded them commits."""

from collections import defaultdict
from collections.abc import Awaitable, Callable
from typing import Any, TypeVar

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

Event = TypeVar("Event")

logger = structlog.get_logger()


def record_event(session: AsyncSession, event: object) -> None:
    session.info.setdefault("events", []).append(event)


class EventBus:
    def __init__(self) -> None:
        # Any: each list holds the handlers of the event type that is its key.
        self._handlers: dict[type, list[Callable[[Any], Awaitable[None]]]] = defaultdict(list)

    def subscribe(
        self, event_type: type[Event], handler: Callable[[Event], Awaitable[None]]
    ) -> None:
        self._handlers[event_type].append(handler)

    async def dispatch_recorded_events(self, session: AsyncSession) -> None:
        """Call the handlers. A handler's error is logged, because the write is committed."""
        for event in session.info.pop("events", []):
            for handler in self._handlers[type(event)]:
                try:
                    await handler(event)
                except Exception:
                    logger.exception("event_handler_failed", event_type=type(event).__name__)
