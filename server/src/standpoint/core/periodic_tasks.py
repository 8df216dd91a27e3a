from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from datetime import timedelta
from typing import Generic, TypeVar

from standpoint.core.database import Database

Dependencies = TypeVar("Dependencies")


@dataclass(frozen=True)
class PeriodicTask(Generic[Dependencies]):
    """A function that Celery beat schedules.

    The PostgreSQL broker loses the task of a killed worker, so `run` finds its pending work in
    the project's own rows and is safe to repeat.
    """

    run: Callable[[Database, Dependencies], Coroutine[None, None, None]]
    interval: timedelta
