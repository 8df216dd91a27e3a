from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import (
    AsyncConnection,
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from standpoint.core.events import EventBus

POOL_SIZE = 10


def create_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        pool_size=POOL_SIZE,
        pool_pre_ping=True,
        # Parameters hold users' text and must not reach the logs through an exception.
        hide_parameters=True,
        # JIT compilation costs more than any of this server's short queries.
        # The default page cost models a spinning disk, and prefers sorting to an ordered index.
        connect_args={"server_settings": {"jit": "off", "random_page_cost": "1.1"}},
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
