"""Limits the wrong codes and passwords that one address allows."""

import math
from datetime import timedelta
from typing import NoReturn

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.auth.models import AuthFailure
from standpoint.core.clock import get_current_time
from standpoint.core.errors import InvalidFieldError, RateLimitedError
from standpoint.core.locks import acquire_advisory_lock

MAX_FAILURES_PER_WINDOW = 10
FAILURE_WINDOW = timedelta(hours=1)


async def lock_addresses(session: AsyncSession, *emails: str) -> None:
    """Serialise attempts on `emails` until the transaction ends. Sorting prevents a deadlock."""
    for email in sorted(emails):
        await acquire_advisory_lock(session, email)


async def begin_attempt(session: AsyncSession, email: str) -> None:
    """Lock `email`, and raise `RateLimitedError` if its window holds too many failures."""
    await lock_addresses(session, email)
    window_start = get_current_time() - FAILURE_WINDOW
    limiting_failure_time = await session.scalar(
        select(AuthFailure.created_at)
        .where(AuthFailure.email == email, AuthFailure.created_at > window_start)
        .order_by(AuthFailure.created_at.desc())
        .offset(MAX_FAILURES_PER_WINDOW - 1)
        .limit(1)
    )
    if limiting_failure_time is not None:
        raise RateLimitedError(math.ceil((limiting_failure_time - window_start).total_seconds()))


async def fail_attempt(session: AsyncSession, email: str, error: InvalidFieldError) -> NoReturn:
    """Commit a failure for `email` and then raise `error`, which would roll it back."""
    session.add(AuthFailure(email=email))
    await session.commit()
    raise error
