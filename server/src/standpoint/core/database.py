from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import (
    AsyncConnection,
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from standpoint.core.events import EventBus

POOL_SIZE = 10
# A request that waits longer for a new or a pooled connection gets a 503.
CONNECTION_TIMEOUT_SECONDS = 15
# JIT compilation costs more than any of this server's short queries.
# The default page cost models a spinning disk, and prefers sorting to an ordered index.
SERVER_SETTINGS = {"jit": "off", "random_page_cost": "1.1"}


def create_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        pool_size=POOL_SIZE,
        pool_timeout=CONNECTION_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Parameters hold users' text and must not reach the logs through an exception.
        hide_parameters=True,
        connect_args={
            # asyncpg parses the URL itself, since SQLAlchemy's parser breaks `?sslmode=`.
            "dsn": database_url,
            "timeout": CONNECTION_TIMEOUT_SECONDS,
            "server_settings": SERVER_SETTINGS,
        },
    )


class Database:
    def __init__(self, bind: AsyncEngine | AsyncConnection) -> None:
        self.events = EventBus()
        self._create_session = async_sessionmaker(
            bind, expire_on_commit=False, join_transaction_mode="create_savepoint"
        )

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[AsyncSession]:
        """Yield a session. On a normal exit, commit it and dispatch its recorded events."""
        async with self._create_session() as session:
            yield session
            await session.commit()
        await self.events.dispatch_recorded_events(session)
