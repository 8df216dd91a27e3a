import asyncio
from collections.abc import Callable, Coroutine, Hashable
from typing import Generic, TypeVar

Result = TypeVar("Result")


class RequestCoalescer(Generic[Result]):
    """Lets the concurrent callers of one process share a single run for each key."""

    def __init__(self) -> None:
        self._tasks: dict[Hashable, asyncio.Task[Result]] = {}

    async def run_once(
        self, key: Hashable, operation: Callable[[], Coroutine[None, None, Result]]
    ) -> Result:
        if key not in self._tasks:
            self._tasks[key] = asyncio.create_task(operation())
            self._tasks[key].add_done_callback(lambda _: self._tasks.pop(key))
        # The shield keeps the run alive for the others when one caller is cancelled.
        return await asyncio.shield(self._tasks[key])
