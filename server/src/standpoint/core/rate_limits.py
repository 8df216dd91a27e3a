import math
import time

import limits
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter

from standpoint.core.errors import RateLimitedError

# Past its default of 100, redis-py fails a command instead of waiting for a connection.
MAX_REDIS_CONNECTIONS = 2000


class RateLimiter:
    """Moving-window limits, shared between processes when `redis_url` is set."""

    def __init__(self, redis_url: str | None) -> None:
        storage = (
            RedisStorage(
                f"async+{redis_url}",
                implementation="redispy",
                max_connections=MAX_REDIS_CONNECTIONS,
            )
            if redis_url
            else MemoryStorage()
        )
        self._strategy = MovingWindowRateLimiter(storage)

    async def consume(self, limit: str, *key: str) -> None:
        """Count one use of `key`, or raise `RateLimitedError` past `limit` ("10/hour")."""
        rate = limits.parse(limit)
        if not await self._strategy.hit(rate, *key):
            window = await self._strategy.get_window_stats(rate, *key)
            raise RateLimitedError(max(1, math.ceil(window.reset_time - time.time())))
