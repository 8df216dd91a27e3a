"""Request-scoped dependencies that every router can use."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.database import Database
from standpoint.core.mail import Mailer
from standpoint.core.rate_limits import RateLimiter
from standpoint.core.settings import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


async def get_rate_limiter(request: Request) -> RateLimiter:
    rate_limiter: RateLimiter = request.app.state.rate_limiter
    return rate_limiter


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.providers.mailer
    return mailer


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


async def open_request_session(request: Request) -> AsyncIterator[AsyncSession]:
    database = await get_database(request)
    async with database.open_session() as session:
        yield session


AppSettings = Annotated[Settings, Depends(get_settings)]
AppDatabase = Annotated[Database, Depends(get_database)]
AppRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
AppMailer = Annotated[Mailer, Depends(get_mailer)]
ClientAddress = Annotated[str, Depends(get_client_address)]
# scope="function" commits before the response is sent, so an acknowledged write is durable.
Session = Annotated[AsyncSession, Depends(open_request_session, scope="function")]


async def limit_client_writes(request: Request) -> None:
    if request.method != "GET":
        settings = await get_settings(request)
        rate_limiter = await get_rate_limiter(request)
        limit = f"{settings.client_writes_per_minute}/minute"
        await rate_limiter.consume(limit, "writes", await get_client_address(request))
